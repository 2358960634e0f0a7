import { spawn } from "node:child_process";
import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

const DEV_DIRECTORY = path.resolve(import.meta.dirname, "..");

function copySqliteFiles() {
  const sourceDirectory = path.dirname(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"));
  const publicDirectory = path.join(DEV_DIRECTORY, "public");
  mkdirSync(publicDirectory, { recursive: true });
  for (const fileName of ["sqlite3.js", "sqlite3.wasm"]) {
    copyFileSync(path.join(sourceDirectory, fileName), path.join(publicDirectory, fileName));
  }
}

/** Runs the Expo CLI on the dev project, without the network. Returns the child process. */
export function runExpo(commandArguments, env = {}) {
  copySqliteFiles();
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Headless mode skips the DevTools download, but also the QR code that a terminal should show.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
      ...process.env,
      ...env,
    },
  });
}
