import assert from "node:assert/strict";
import { test } from "node:test";
import { getDatabasePath } from "../content/src/pack/packFiles.js";
import { findUniqueBodyWord } from "../dev/findUniqueBodyWord.js";
import { openNodeDatabase } from "../dev/openNodeDatabase.js";
import {
  chooseArticle,
  findButton,
  findReader,
  findText,
  FIVE_UNLOCKS,
  getScrollFraction,
  pressButtons,
  scrollToFraction,
  searchFor,
  sendQuestion,
} from "./support/actions.js";
import { setUpPreview } from "./support/setUpPreview.js";

const { openApp, getOrigin } = setUpPreview();

const readCounter = (page) => findText(page, /free articles? left/).textContent();

test("acceptance check 1: from a fresh install, choosing an article opens it and leaves 4", async () => {
  const { page } = await openApp({ settings: { isOnboarded: false } });

  await pressButtons(page, "Surprise me");
  await chooseArticle(page);

  await findReader(page).waitFor();
  await pressButtons(page, "Back");
  assert.equal(await readCounter(page), "4 free articles left");
});

test("acceptance check 2: reopening an unlocked article keeps 4 choices left", async () => {
  const { page } = await openApp({ path: "/article/khufu" });
  await chooseArticle(page);
  await findReader(page).waitFor();
  await pressButtons(page, "Back");

  for (let count = 0; count < 3; count += 1) {
    await pressButtons(page, /^Continue reading/);
    await findReader(page).waitFor();
    await pressButtons(page, "Back");
  }

  assert.equal(await readCounter(page), "4 free articles left");
});

test("acceptance check 3: with five unlocks used, a locked article offers only Upgrade", async () => {
  const { page } = await openApp({ path: "/article/khufu", stored: { access: FIVE_UNLOCKS } });

  await findButton(page, "Upgrade to read").waitFor();
  assert.equal(await findButton(page, /free choice|Unlock all/).count(), 0);
});

test("acceptance check 4: a legacy allowance of 10 with 3 unlocked shows 7 left", async () => {
  const { page } = await openApp({ account: "legacy" });

  assert.equal(await readCounter(page), "7 free articles left");
});

test("acceptance check 5: an owner in airplane mode gets the full text and pictures", async () => {
  const { page } = await openApp({ account: "owner", path: "/?network=offline&entitlement=fail" });
  // The preview's own files stand for the app bundle. Nothing else can be reached.
  await page.route(
    (url) => url.origin !== getOrigin(),
    (route) => route.abort(),
  );

  await pressButtons(page, /^Pharaohs \d+ articles/, /^Narmer,/);

  await findText(page, "Related articles").waitFor();
  const cover = findReader(page).locator("img").first();
  assert.ok((await cover.evaluate((image) => image.decode().then(() => image.naturalWidth))) > 0);
});

test("acceptance check 6: a word in one article's body lists it with the word highlighted", async () => {
  const database = openNodeDatabase(getDatabasePath());
  const { word, title } = findUniqueBodyWord(database);
  database.close();
  const { page } = await openApp({ path: "/search" });

  await searchFor(page, word);

  const highlight = page.getByRole("button", { name: title }).getByTestId("search-highlight");
  assert.equal((await highlight.first().textContent()).toLowerCase(), word);
});

test("acceptance check 7: after a kill, the continue card reopens the article at 60%", async () => {
  const { page } = await openApp({ account: "owner", path: "/article/khufu" });
  await scrollToFraction(findReader(page), 0.6);
  await page.waitForFunction(() => /"scrollFraction":0\.[56]/.test(localStorage["seshat.reading"]));

  await page.goto(getOrigin());
  await pressButtons(page, /^Continue reading Khufu 60%/);

  await findReader(page).waitFor();
  await page.waitForFunction(
    () => document.querySelector("[data-testid=article-scroll]").scrollTop,
  );
  assert.equal((await getScrollFraction(findReader(page))).toFixed(2), "0.60");
});

test("acceptance check 8: without prices, Upgrade offers Retry and a Restore that works", async () => {
  const { page } = await openApp({ path: "/upgrade?products=fail" });
  await findText(page, "Prices unavailable").waitFor();
  assert.ok(await findButton(page, "Retry").isEnabled());

  await pressButtons(page, "Restore");

  assert.match(await findText(page, /restored/).textContent(), /library purchase is restored/);
});

test("acceptance check 9: Restore in Settings brings back ownership after a reinstall", async () => {
  const { page } = await openApp({ path: "/settings" });

  await pressButtons(page, "Restore Purchases");

  await findText(page, "Library owner").waitFor();
  await page.goto(`${getOrigin()}/article/khufu`);
  assert.match(await findReader(page).textContent(), /Related articles/);
});

test("acceptance check 10: offline, chat disables its input and says that it needs internet", async () => {
  const { page } = await openApp({ account: "premium", path: "/chat" });

  await page.context().setOffline(true);

  await findText(page, "Chat needs internet").waitFor();
  assert.equal(await page.getByRole("textbox", { name: "Your question" }).isEditable(), false);
});

test("acceptance check 11: an answer has the warning and a citation that opens its article", async () => {
  const { page } = await openApp({ account: "premium", path: "/chat" });

  await sendQuestion(page, "Who was Khufu?");
  await pressButtons(page, "Agree and continue");

  assert.ok(await findText(page, "AI answers can be wrong").isVisible());
  await pressButtons(page, "Source: Khufu");
  assert.equal(await findReader(page).getByRole("heading").first().textContent(), "Khufu");
});

test("acceptance check 12: a denied permission reverts the toggle and links to Settings", async () => {
  const { page } = await openApp({ path: "/settings?notifications=denied" });
  const toggle = page.getByRole("switch", { name: "Reading reminders" });

  await toggle.click();

  await page.getByRole("link", { name: "Open Settings" }).waitFor();
  assert.equal(await toggle.isChecked(), false);
});
