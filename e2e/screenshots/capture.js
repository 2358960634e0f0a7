import path from "node:path";
import { TEXT_SCALES } from "../../frontend/src/theme/typography.js";
import { startPreview } from "../support/startPreview.js";
import { openScene, SCENES } from "./scenes.js";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../screenshots");

const VARIANTS = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  small: { isMainOnly: true, viewport: { width: 320, height: 568 } },
  tablet: { isMainOnly: true, viewport: { width: 820, height: 1180 } },
  "large-text": { isMainOnly: true, settings: { textScale: TEXT_SCALES.at(-1) } },
};

// An optional regular expression selects among names such as "dark/reader".
const namePattern = new RegExp(process.argv[2] ?? "");
const preview = await startPreview();
try {
  for (const [variantName, { isMainOnly, ...options }] of Object.entries(VARIANTS)) {
    for (const [sceneName, scene] of Object.entries(SCENES)) {
      const name = `${variantName}/${sceneName}`;
      if ((isMainOnly && !scene.isMain) || !namePattern.test(name)) continue;
      const { page } = await openScene(preview, scene, { ...options, deviceScaleFactor: 2 });
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
      await page.context().close();
      console.log(`screenshots/${name}.png`);
    }
  }
} finally {
  await preview.close();
}
