import {
  chooseArticle,
  createAccessRecord,
  findButton,
  findReader,
  findText,
  FIVE_UNLOCKS,
  pressButtons,
  scrollToFraction,
  searchFor,
  sendQuestion,
} from "../support/actions.js";

const RECORDED_AT = "2027-01-10T09:00:00.000Z";
const READ_IDS = ["hatshepsut", "anubis", "great-pyramid-of-giza"];

const RETURNING_READER = {
  access: createAccessRecord(READ_IDS),
  reading: READ_IDS.map((articleId) => ({
    articleId,
    scrollFraction: 0.6,
    lastOpenedAt: RECORDED_AT,
  })),
  saved: ["anubis", "abu-simbel", "rosetta-stone"].map((articleId) => ({
    articleId,
    savedAt: RECORDED_AT,
  })),
  searchHistory: ["Cheops", "valley of the kings"].map((query) => ({ query, at: RECORDED_AT })),
};
const FIRST_LAUNCH = { settings: { isOnboarded: false } };
const READER = { account: "owner", path: "/article/hatshepsut" };
const CHAT = { account: "premium", path: "/chat", settings: { hasChatConsent: true } };
const QUESTION = "Why were organs kept in canopic jars?";

const press =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const search = (query, expectedText) => async (page) => {
  await searchFor(page, query);
  await findText(page, expectedText).waitFor();
};
const ask =
  (...names) =>
  async (page) => {
    await sendQuestion(page, QUESTION);
    await pressButtons(page, ...names);
  };
const scrollTo = (name) => (page) => findButton(page, name).scrollIntoViewIfNeeded();

/**
 * Every screen and state: the options of openApp, and `prepare(page)` to reach the state.
 * `isMain` marks those that are also captured at other sizes.
 */
export const SCENES = {
  onboarding: { ...FIRST_LAUNCH, isMain: true },
  "onboarding-topics": { ...FIRST_LAUNCH, prepare: press("Pick a starting topic") },
  "home-empty": {},
  home: { stored: RETURNING_READER, isMain: true },
  "home-categories": { stored: RETURNING_READER, prepare: scrollTo(/^Rediscovery/) },
  "home-owner": { account: "owner", stored: RETURNING_READER },
  "storage-error": {
    path: "/article/khufu",
    async prepare(page) {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error("Storage is full");
        };
      });
      await chooseArticle(page);
    },
  },
  explore: { path: "/explore", isMain: true },
  featured: { path: "/featured" },
  category: { path: "/category/pharaohs", stored: RETURNING_READER, isMain: true },
  "category-empty": {
    path: "/category/art",
    prepare: (page) => page.getByRole("checkbox").click(),
  },
  preview: { path: "/article/tutankhamun", isMain: true },
  "preview-confirm": { path: "/article/tutankhamun", prepare: press(/^Use a free choice/) },
  "preview-no-choices": { path: "/article/abu-simbel", stored: { access: FIVE_UNLOCKS } },
  reader: { ...READER, isMain: true },
  "reader-text": {
    ...READER,
    isMain: true,
    prepare: (page) => scrollToFraction(findReader(page), 0.12),
  },
  "reader-end": { ...READER, prepare: scrollTo("Ask about this article") },
  "reader-table": {
    ...READER,
    path: "/article/eighteenth-dynasty",
    prepare: (page) => findText(page, "1550–1525").scrollIntoViewIfNeeded(),
  },
  "reader-figure": {
    ...READER,
    path: "/article/red-pyramid",
    prepare: (page) =>
      page
        .getByRole("button", { name: /^View picture/ })
        .nth(1)
        .scrollIntoViewIfNeeded(),
  },
  "reader-contents": { ...READER, prepare: press("Contents") },
  "reader-find": { ...READER, path: `${READER.path}?find=Punt` },
  "reader-appearance": { ...READER, prepare: press("Text size and theme") },
  "picture-viewer": {
    ...READER,
    prepare: (page) =>
      page
        .getByLabel(/^View picture/)
        .first()
        .click(),
  },
  credits: { path: "/credits/hatshepsut" },
  "not-found": { path: "/article/unknown" },
  map: { path: "/map", isMain: true },
  "map-article": { path: "/map?articleId=hatshepsut" },
  "map-cluster": { path: "/map", prepare: press(/^Thebes, \d+ places/) },
  "map-list": { path: "/map", prepare: press("Show as a list") },
  "map-close": { path: "/map?articleId=seked" },
  "map-empty": { path: "/map?articleId=egyptian-fractions" },
  timeline: { path: "/timeline?articleId=hatshepsut", isMain: true },
  "timeline-start": { path: "/timeline" },
  "timeline-rediscovery": { path: "/timeline?articleId=jean-francois-champollion" },
  "timeline-list": { path: "/timeline", prepare: press("Show as a list") },
  "timeline-empty": { path: "/timeline?articleId=seked" },
  graph: { path: "/graph/hatshepsut", isMain: true },
  "graph-list": { path: "/graph/hatshepsut", prepare: press("Show as a list") },
  "search-recent": { path: "/search", stored: RETURNING_READER },
  search: { path: "/search", isMain: true, prepare: search("Cheops", "Also known as") },
  "search-text": { path: "/search", prepare: search("ostrich egg", /^ostrich$/i) },
  "search-corrected": { path: "/search", prepare: search("Tutankamun", "Showing results") },
  "search-no-results": { path: "/search", prepare: search("qqqzzz", "No results") },
  saved: { path: "/saved", stored: RETURNING_READER, isMain: true },
  "saved-empty": { path: "/saved" },
  "chat-upgrade": { path: "/chat" },
  "chat-empty": CHAT,
  "chat-consent": { ...CHAT, settings: {}, prepare: ask() },
  chat: { ...CHAT, isMain: true, prepare: ask() },
  "chat-sending": { ...CHAT, path: "/chat?chat=delay", prepare: ask() },
  "chat-failed": { ...CHAT, path: "/chat?chat=limit", prepare: ask() },
  "chat-offline": { ...CHAT, path: "/chat?network=offline" },
  "chat-threads": { ...CHAT, prepare: ask("Conversations") },
  "chat-threads-empty": { ...CHAT, prepare: press("Conversations") },
  "chat-article": { ...CHAT, path: "/ask/hatshepsut" },
  upgrade: { path: "/upgrade", isMain: true },
  "upgrade-loading": { path: "/upgrade?products=hang" },
  "upgrade-unavailable": { path: "/upgrade?products=fail" },
  "upgrade-purchasing": { path: "/upgrade?purchase=hang", prepare: press(/^Start 3-day/) },
  "upgrade-pending": { path: "/upgrade?purchase=pending", prepare: press(/^Start 3-day/) },
  "upgrade-failed": { path: "/upgrade?purchase=fail", prepare: press(/^Start 3-day/) },
  "upgrade-succeeded": { path: "/article/anubis", prepare: press("Unlock all", /^Start 3-day/) },
  "upgrade-owner": { path: "/upgrade", account: "owner" },
  "upgrade-trial": { path: "/upgrade", account: "trial" },
  "upgrade-subscribed": { path: "/upgrade", account: "premium" },
  settings: { path: "/settings", isMain: true },
  "settings-reminders": {
    path: "/settings",
    settings: { reminder: { enabled: true, timeOfDay: "19:00", weekdays: [1, 3, 5] } },
    prepare: scrollTo("Delete local data"),
  },
  "settings-denied": {
    path: "/settings?notifications=denied",
    async prepare(page) {
      await page.getByRole("switch").first().click();
      await scrollTo("Delete local data")(page);
    },
  },
  "settings-restored": { path: "/settings", prepare: press("Restore Purchases") },
  "settings-delete": { path: "/settings", prepare: press("Delete local data") },
  licences: { path: "/settings/licences" },
  terms: { path: "/settings/terms" },
  privacy: { path: "/settings/privacy" },
};

const SETTLE_TIME_MS = 600;

/** Opens the app in the state of `scene`, with `options` of openApp applied over it. */
export async function openScene(preview, { prepare, isMain: _isMain, ...scene }, options = {}) {
  const settings = { ...scene.settings, ...options.settings };
  const app = await preview.openApp({ ...scene, ...options, settings });
  await prepare?.(app.page);
  await app.page.waitForTimeout(SETTLE_TIME_MS);
  return app;
}
