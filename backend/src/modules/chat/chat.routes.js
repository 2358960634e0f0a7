import { Router } from "express";
import { createIpRateLimiter } from "../../common/middleware/ip-rate-limit.js";
import { createJsonBodyParser } from "../../common/middleware/json-body.js";
import { chatRequestSchema } from "./chat.schema.js";

export function createChatRouter({ chatService, ipHourlyLimit }) {
  return Router().post(
    "/chat",
    createIpRateLimiter(ipHourlyLimit),
    createJsonBodyParser(chatRequestSchema),
    async (request, response) => {
      response.json(await chatService.answerQuestion(request.body));
    },
  );
}
