import { once } from "node:events";
import { startBackend } from "../../backend/src/backend.js";
import { parseConfig } from "../../backend/src/config/env.js";
import { startFakeModel } from "../model-fake.js";
import { runExpo } from "./expo.js";

const expoArguments = process.argv.slice(2);
const portIndex = expoArguments.indexOf("--port");
const previewPort = portIndex === -1 ? 8081 : expoArguments[portIndex + 1];

/** Resolves to the backend's port, a description of chat, and everything that must be closed. */
async function startChatServers() {
  if (!process.env.DATABASE_URL) {
    return { servers: [], description: "stand-in (set DATABASE_URL to run the real backend)" };
  }
  const fakeModel = process.env.MODEL_BASE_URL ? null : await startFakeModel();
  const backend = await startBackend(
    parseConfig({
      CORS_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
      ...process.env,
      ...fakeModel?.env,
    }),
  );
  return {
    port: backend.port,
    servers: [backend, fakeModel].filter(Boolean),
    description: `real backend on port ${backend.port}, ${fakeModel ? "stand-in" : "real"} model`,
  };
}

const chat = await startChatServers();
console.log(`
Billing: stand-in
Chat: ${chat.description}
In the browser only: stand-ins for secure storage, notifications and the time picker
Browser preview: http://localhost:${previewPort}/?account=free (or legacy, owner, premium)
`);

const expo = runExpo(["start", "--go", ...expoArguments], {
  EXPO_PUBLIC_DEV_BACKEND_PORT: String(chat.port ?? ""),
});
process.on("SIGINT", () => expo.kill("SIGINT"));
process.on("SIGTERM", () => expo.kill("SIGTERM"));
const [exitCode] = await once(expo, "exit");
await Promise.all(chat.servers.map((server) => server.close()));
process.exitCode = exitCode ?? 0;
