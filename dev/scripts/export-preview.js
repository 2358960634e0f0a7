import { once } from "node:events";
import { runExpo } from "./expo.js";

// Writes dev/dist, the browser preview that the browser tests, screenshots and benchmark open.
const [exitCode] = await once(
  runExpo(["export", "--platform", "web", ...process.argv.slice(2)]),
  "exit",
);
process.exitCode = exitCode;
