import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { createParsoidPage } from "./importer/fixtures/wikipedia.js";
import { createWorkspace } from "./importer/fixtures/workspace.js";

const SCRIPT_PATH = path.join(import.meta.dirname, "import.js");

/** Runs the command as npm does for a user in `userDirectory`. */
function runCommand(userDirectory, args) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...args, "--content", "content"], {
    env: { ...process.env, INIT_CWD: userDirectory },
    encoding: "utf8",
  });
}

test("paths are relative to the directory in which npm was run", (t) => {
  const page = createParsoidPage("Khufu", "<p>Their text.</p>");
  const { root, readArticle } = createWorkspace(t, { "pages/Khufu.html": page });
  assert.equal(runCommand(root, ["input"]).status, 0);
  assert.equal(readArticle("khufu").bodyMarkdown, "Their text.");
});

for (const [args, expectedMessage] of [
  [[], /Expected one DIRECTORY/],
  [["absent"], /absent is not a directory/],
  [["input", "--only", "paris"], /unknown ids: paris/],
  [["input", "--max-photos", "few"], /--max-photos must be/],
  [["input", "--base-url", "wiki"], /--base-url must be/],
]) {
  test(`the arguments [${args}] stop the command with a message`, (t) => {
    const { status, stderr } = runCommand(createWorkspace(t).root, args);
    assert.equal(status, 1);
    assert.match(stderr, expectedMessage);
  });
}
