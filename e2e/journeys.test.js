import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestBackend } from "../backend/test/test-backend.js";
import {
  findButton,
  findReader,
  findText,
  getScrollFraction,
  pressButtons,
  scrollToFraction,
  searchFor,
  sendQuestion,
} from "./support/actions.js";
import { setUpPreview } from "./support/setUpPreview.js";

const { openApp, getOrigin } = setUpPreview();

test("a question goes through the real backend and PostgreSQL to a citation chip", async (t) => {
  const backend = await startTestBackend({ env: { CORS_ORIGINS: getOrigin() } });
  t.after(() => backend.close());
  const { page } = await openApp({
    account: "premium",
    path: `/chat?chatUrl=${encodeURIComponent(backend.url)}`,
    settings: { hasChatConsent: true },
  });

  await sendQuestion(page, "Who was Khufu?");
  await findButton(page, "Source: Khufu").waitFor();
  await sendQuestion(page, "Who was his father?");
  await page.getByRole("button", { name: "Source: Khufu" }).nth(1).waitFor();

  assert.equal(backend.model.requests.length, 2);
});

test("Back from a link returns to the same paragraph", async () => {
  const { page } = await openApp({ account: "owner", path: "/article/hatshepsut" });
  const link = findReader(page).getByTestId("article-block").getByRole("link").last();
  await scrollToFraction(findReader(page), 0.5);
  await link.scrollIntoViewIfNeeded();
  const { y } = await link.boundingBox();

  await link.click();
  await page.waitForURL((url) => !url.pathname.endsWith("hatshepsut"));
  await pressButtons(page, "Back");

  await page.waitForURL(/hatshepsut/);
  assert.equal(Math.round((await link.boundingBox()).y), Math.round(y));
});

test("Back from a search result returns to the same offset", async () => {
  const { page } = await openApp({ path: "/search" });
  await searchFor(page, "pyramid");
  await findButton(page, /^Pyramid of/).waitFor();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 900);
  await page.waitForTimeout(500);
  const readRowAtCentre = () =>
    page.evaluate(() => document.elementFromPoint(200, 500).closest("[aria-label]").ariaLabel);
  const rowLabel = await readRowAtCentre();

  await page.mouse.click(200, 500);
  await pressButtons(page, "Back");

  await page.waitForURL(/search/);
  assert.equal(await readRowAtCentre(), rowLabel);
});

test("a body match opens with the match in view", async () => {
  const { page } = await openApp({ account: "owner", path: "/article/hatshepsut?find=KV60" });

  await findText(page, /^1 of \d+$/).waitFor();
  await page.waitForFunction(
    () => document.querySelector("[data-testid=article-scroll]").scrollTop,
  );

  const { y } = await findReader(page).getByText("KV60", { exact: true }).last().boundingBox();
  assert.ok(y > 64 && y < 760, `the match is at y = ${y}`);
});

test("a larger text size keeps the position", async () => {
  const { page } = await openApp({ account: "owner", path: "/article/hatshepsut" });
  await scrollToFraction(findReader(page), 0.5);

  await pressButtons(page, "Text size and theme", "Larger text", "Larger text", "Close");

  const fraction = await getScrollFraction(findReader(page));
  assert.ok(Math.abs(fraction - 0.5) < 0.06, `the scroll fraction is ${fraction}`);
});

test("swiping a saved article away offers Undo", async () => {
  const saved = [{ articleId: "khufu", savedAt: new Date().toISOString() }];
  const { page } = await openApp({ path: "/saved", stored: { saved } });
  const { y, height } = await findButton(page, /^Khufu,/).boundingBox();

  await page.mouse.move(330, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await findText(page, "Nothing saved yet").waitFor();
  assert.ok(await findButton(page, "Undo").isVisible());
});
