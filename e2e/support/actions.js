/** Screens beneath the top one stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await findButton(page, name).click();
}

export function findReader(page) {
  return page.getByTestId("article-scroll").filter({ visible: true });
}

export function getScrollFraction(locator) {
  return locator.evaluate((view) => view.scrollTop / (view.scrollHeight - view.clientHeight));
}

export async function scrollToFraction(locator, fraction) {
  // The reader ignores scrolling until it has restored its position, a frame after its layout.
  await locator.page().waitForTimeout(300);
  await locator.evaluate((view, target) => {
    view.scrollTop = target * (view.scrollHeight - view.clientHeight);
  }, fraction);
}

export function chooseArticle(page) {
  return pressButtons(page, /^Use a free choice/, "Unlock and read");
}

export function searchFor(page, query) {
  return page.getByRole("textbox", { name: "Search the library" }).fill(query);
}

export async function sendQuestion(page, question) {
  await page.getByRole("textbox", { name: "Your question" }).fill(question);
  await pressButtons(page, "Send");
}

/** The stored access record of a reader who has spent a choice on each of `articleIds`. */
export function createAccessRecord(articleIds) {
  const unlockedAt = new Date().toISOString();
  return {
    unlocks: articleIds.map((articleId) => ({ articleId, unlockedAt, source: "free_choice" })),
    allowance: { total: 5, migratedLegacy: true },
  };
}

export const FIVE_UNLOCKS = createAccessRecord(["djer", "djet", "den", "huni", "khaba"]);
