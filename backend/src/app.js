import cors from "cors";
import express from "express";
import helmet from "helmet";
import { createErrorHandler, rejectUnknownRoute } from "./common/middleware/error-handler.js";
import { createChatRouter } from "./modules/chat/chat.routes.js";
import { createHealthRouter } from "./modules/health/health.routes.js";

export function createApp({ config, pool, chatService, logger }) {
  const app = express();
  app.set("trust proxy", config.proxyHopCount);
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ["Retry-After"] }));
  app.use(createHealthRouter(pool));
  app.use(createChatRouter({ chatService, ipHourlyLimit: config.ipHourlyLimit }));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
