// Each group has the current class names and those of older pages.
const NON_CONTENT_SELECTORS = {
  code: "script, style, link, meta, noscript, template, iframe, object, embed, svg, map",
  controls: "form, input, button, label, select, textarea, .mw-editsection, .editsection, .magnify",
  referenceMarks: ".reference, .mw-ref, .Inline-Template, .Template-Fact, a.autonumber, .error",
  referenceLists: ".references, .mw-references-wrap, .reflist, .refbegin",
  hatnotes: '.hatnote, .dablink, .rellink, .mainarticle, [role="note"], .shortdescription',
  notices: ".metadata, .ambox, .ombox, .tmbox, .asbox, .stub, .mbox-small, .side-box, .noprint",
  navigation: `.navbox, .navbar, [role="navigation"], .toc, #toc, .succession-box, .sistersitebox,
    .portal, .portalbox, .portal-bar, .authority-control, .printfooter, .catlinks`,
  coordinates: "#coordinates, .geo-nondefault, .geo-multi-punct",
  audio: ".ext-phonos, .haudio, .audiolinkinfo, .IPA .nowrap:has(a.internal)",
  interactiveGraphics: `.timeline-wrapper, .mw-graph, .mw-kartographer-container,
    .mw-kartographer-map, wiki-chart, .switcher-container, .locmap`,
  screenReaderText: ".sr-only, .visualhide, .sortkey, .mw-collapsible-toggle, .flagicon",
};

const SIDEBAR_SELECTOR = ".sidebar, .vertical-navbox";
const COLLAPSED_SELECTOR = "section, tr, .NavContent, .mw-collapsible-content";
const HATNOTE_PATTERN = /^\s*(Main articles?|See also|Further information):/;

/** Removes the elements that are hidden by a style. Collapsed content is not hidden. */
export function removeHiddenElements($, root) {
  root
    .find("[style]")
    .filter((_, element) => /display\s*:\s*none/i.test(element.attribs.style))
    .not(COLLAPSED_SELECTOR)
    .remove();
}

/** Removes everything in `content` that is not the article's own text, tables or pictures. */
export function removeNonContent($, content) {
  content.find(Object.values(NON_CONTENT_SELECTORS).join(", ")).remove();
  removeHiddenElements($, content);
  // Inside an infobox, the same template lays out a king's names.
  content
    .find(SIDEBAR_SELECTOR)
    .filter((_, sidebar) => $(sidebar).parents(".infobox").length === 0)
    .remove();
  // Editors also write hatnotes without a template, as an indented or italic line.
  content
    .find("dd, p:has(> i:only-child)")
    .filter((_, element) => HATNOTE_PATTERN.test($(element).text()))
    .remove();
}
