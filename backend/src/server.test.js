import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { test } from "node:test";
import { respondFromFirstArticle } from "../../dev/model-fake.js";
import { getOutcome, postChat } from "../test/chat-helpers.js";
import { createTestEnvironment } from "../test/test-backend.js";

// This directory has no .env file, so the process sees only the variables that a test passes.
const cwd = import.meta.dirname;
const SERVER_PATH = path.join(cwd, "server.js");

async function spawnServer(testContext) {
  const { env, model, close } = await createTestEnvironment();
  const serverProcess = spawn(process.execPath, [SERVER_PATH], { cwd, env });
  testContext.after(() => serverProcess.kill());
  testContext.after(close);
  const [output] = await once(serverProcess.stdout, "data");
  const [, port] = String(output).match(/port (\d+)/);
  return { serverProcess, model, url: `http://127.0.0.1:${port}` };
}

test("a missing setting stops the process with a message that names it", () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_PATH], { cwd, env: {} });
  assert.equal(status, 1);
  assert.match(String(stderr), /^Invalid settings: DATABASE_URL is required.*\n$/);
});

test("SIGTERM ends the process with exit code 0", async (t) => {
  const { serverProcess } = await spawnServer(t);
  serverProcess.kill("SIGTERM");
  assert.deepEqual(await once(serverProcess, "exit"), [0, null]);
});

test("a request in progress at SIGTERM is answered", async (t) => {
  const { serverProcess, model, url } = await spawnServer(t);
  model.setResponder(async (response, requestBody) => {
    serverProcess.kill("SIGTERM");
    await once(serverProcess.stdout, "data");
    respondFromFirstArticle(response, requestBody);
  });
  assert.equal(getOutcome(await postChat(url)), "200");
});
