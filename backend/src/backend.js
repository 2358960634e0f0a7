import { createApp } from "./app.js";
import { startHttpServer } from "./common/http-server.js";
import { createPool, describeDatabaseError } from "./config/database.js";
import { createModelClient } from "./modules/chat/chat.model-client.js";
import { createQuotaStore } from "./modules/chat/chat.quota.js";
import { createChatService } from "./modules/chat/chat.service.js";

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

async function prepareDatabase(quotaStore) {
  try {
    await quotaStore.createTable();
  } catch (error) {
    throw new Error(`Cannot prepare the database at DATABASE_URL: ${describeDatabaseError(error)}`);
  }
  await quotaStore.deleteExpiredCounters();
}

/** Starts one instance with the result of `parseConfig`. Resolves to `{ port, close }`. */
export async function startBackend(config, logger = console) {
  const pool = createPool(config.databaseUrl, logger);
  const quotaStore = createQuotaStore({ pool, serverDailyLimit: config.serverDailyLimit, logger });
  const chatService = createChatService({
    quotaStore,
    modelClient: createModelClient(config.model),
    answerTimeoutMs: config.answerTimeoutMs,
  });

  let httpServer;
  try {
    await prepareDatabase(quotaStore);
    httpServer = await startHttpServer(createApp({ config, pool, chatService, logger }), config);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const cleanupTimer = setInterval(quotaStore.deleteExpiredCounters, CLEANUP_INTERVAL_MS);

  async function close() {
    clearInterval(cleanupTimer);
    await httpServer.close();
    await pool.end();
  }

  return { port: httpServer.port, close };
}
