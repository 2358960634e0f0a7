import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import axe from "axe-core";
import { openScene, SCENES } from "./screenshots/scenes.js";
import { startPreview } from "./support/startPreview.js";

const MIN_TARGET_SIZE = 44;
// A link inside a sentence is exempt from the target size, as in WCAG.
const CONTROL_SELECTOR = `button, input, textarea, div[role=link],
  [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]`;

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview?.close());

for (const [name, scene] of Object.entries(SCENES)) {
  describe(name, () => {
    let app;
    before(async () => {
      app = await openScene(preview, scene);
    });
    after(() => app?.page.context().close());

    test("logs no warning", () => {
      assert.deepEqual(app.problems, []);
    });

    test("has no serious accessibility violation", async () => {
      assert.deepEqual(await findSeriousViolations(app.page), []);
    });

    test("has no control under 44 points", async () => {
      assert.deepEqual(await findSmallControls(app.page), []);
    });
  });
}
