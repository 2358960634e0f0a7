import { router } from "expo-router";

/** A screen that a link opened may have nothing beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Returns to the tab at `href` from any depth. */
export function openTab(href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** The one way into an article. The route decides between the reader and the preview. */
export function openArticle(articleId, parameters = {}) {
  router.push({ pathname: "/article/[id]", params: { id: articleId, ...parameters } });
}
