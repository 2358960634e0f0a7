import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/*.test.{js,jsx}", "{frontend,backend}/test/**"];
const SHARED_LAYERS = ["components", "data", "services", "store", "theme"].map(
  (layer) => `./frontend/src/${layer}`,
);

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "frontend/assets/", "dev/public/", "content/.cache/"]),
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // The generated assets do not exist before content:build, and the resolver lacks "exports" support.
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["{backend,benchmarks,content,e2e}/**", "dev/scripts/**", "**/*.cjs", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["frontend/**/*.test.{js,jsx}", "frontend/test/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["frontend/**", "backend/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ["./frontend", "./backend"], from: "./dev" },
            { target: "./frontend/src/features", from: "./frontend/app" },
            { target: SHARED_LAYERS, from: ["./frontend/app", "./frontend/src/features"] },
          ],
        },
      ],
    },
  },
]);
