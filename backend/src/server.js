import dotenv from "dotenv";
import { startBackend } from "./backend.js";
import { parseConfig } from "./config/env.js";

function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve);
    process.on("SIGINT", resolve);
  });
}

dotenv.config({ quiet: true });

try {
  const backend = await startBackend(parseConfig(process.env));
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Listening on port ${backend.port}`);
  console.log(`Received ${await shutdownSignal}; finishing the requests in progress`);
  await backend.close();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
