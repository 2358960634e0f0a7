import { after, afterEach, before } from "node:test";
import { startPreview } from "./startPreview.js";

/** Runs the preview for one test file, and closes each test's pages after it. */
export function setUpPreview() {
  let preview;
  const pages = [];
  before(async () => {
    preview = await startPreview();
  });
  afterEach(() => Promise.all(pages.splice(0).map((page) => page.context().close())));
  after(() => preview?.close());

  return {
    getOrigin: () => preview.origin,
    async openApp(options) {
      const app = await preview.openApp(options);
      pages.push(app.page);
      return app;
    },
  };
}
