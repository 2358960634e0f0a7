import { ApiError } from "../../common/api-error.js";

const REFUNDED_ERROR_CODES = ["model_failed", "model_timeout"];

function filterCitations(citedArticleIds, articles) {
  const sentIds = new Set(articles.map((article) => article.id));
  return [...new Set(citedArticleIds)].filter((id) => sentIds.has(id));
}

export function createChatService({ quotaStore, modelClient, answerTimeoutMs }) {
  async function answerQuestion(chatRequest) {
    // Started before the reservation, so that a slow database cannot extend the deadline.
    const signal = AbortSignal.timeout(answerTimeoutMs);
    const reservation = await quotaStore.reserveQuota(chatRequest.userId);

    let reply;
    try {
      reply = await modelClient.requestAnswer(chatRequest, signal);
    } catch (error) {
      if (REFUNDED_ERROR_CODES.includes(error.code)) await quotaStore.refundQuota(reservation);
      throw error;
    }

    const citedArticleIds = filterCitations(reply.citedArticleIds, chatRequest.articles);
    if (reply.answer === "" || citedArticleIds.length === 0) throw new ApiError("no_answer");
    return { answer: reply.answer, citedArticleIds };
  }

  return { answerQuestion };
}
