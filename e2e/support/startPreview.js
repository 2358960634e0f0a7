import { once } from "node:events";
import path from "node:path";
import express from "express";
import { chromium } from "playwright-core";
import which from "which";
import { createStorageState } from "./createStorageState.js";

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, "../../dev/dist");
const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const BROWSER_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];
const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

async function startServer(packPath) {
  const server = express()
    .get(/\.db$/, (_request, response, next) => (packPath ? response.sendFile(packPath) : next()))
    .use(express.static(PREVIEW_DIRECTORY, { dotfiles: "allow" }))
    .use((_request, response) => response.sendFile("index.html", { root: PREVIEW_DIRECTORY }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return server;
}

/** Serves the exported preview on the loopback interface and starts Chromium. `packPath` replaces its database. */
export async function startPreview({ packPath } = {}) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: BROWSER_ARGUMENTS,
  });
  const server = await startServer(packPath);
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    origin,
    /** Opens `path` in a fresh profile. Returns the page and the warnings and errors that it logs. */
    async openApp({
      path: appPath = "/",
      account = "free",
      settings,
      stored,
      initScript,
      ...contextOptions
    } = {}) {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        storageState: await createStorageState(origin, { account, settings, stored }),
        ...contextOptions,
      });
      // A development bundle connects to Metro for reloads, and no Metro is running here.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      if (initScript) await page.addInitScript(initScript);
      const problems = [];
      page.on("pageerror", (error) => problems.push(error.message));
      page.on("console", (message) => {
        if (["warning", "error"].includes(message.type())) problems.push(message.text());
      });
      await page.goto(origin + appPath);
      await page.getByRole("button").first().waitFor();
      return { page, problems };
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
