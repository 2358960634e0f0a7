import { randomUUID } from "expo-crypto";
import { retrieveArticles } from "../../data/retrieval/retrieveArticles.js";
import { runWithTimeout, TimeoutError } from "../../services/runWithTimeout.js";
import { answerAdded, questionAdded, questionUpdated, selectThread } from "./chatSlice.js";
import { createThreadBinding } from "./threadStorage.js";
import { getUserId } from "./userSlice.js";

export const MAX_QUESTION_LENGTH = 1000;
export const CHAT_TIMEOUT_MS = 30_000;
const MAX_HISTORY_COUNT = 4;
const MAX_HISTORY_TEXT_LENGTH = 2000;
const MAX_ANSWER_LENGTH = 6000;

const FAILURE_REASONS_BY_CODE = {
  daily_limit: "dailyLimit",
  ip_limit: "busy",
  server_limit: "busy",
  no_answer: "refused",
  model_timeout: "timeout",
};

function getFailureReason(error) {
  if (error instanceof TimeoutError) return "timeout";
  return FAILURE_REASONS_BY_CODE[error.code] ?? (error.status ? "serverError" : "unreachable");
}

function createMessage(fields) {
  return { id: randomUUID(), citedArticleIds: [], createdAt: new Date().toISOString(), ...fields };
}

/** Sends a question that is already in its thread, so a retry cannot duplicate it. */
export const requestAnswer =
  (question) =>
  async (dispatch, getState, { services, database }) => {
    const update = (changes) => dispatch(questionUpdated({ question, changes }));
    const { messages } = selectThread(getState(), question.threadId);
    const questionIndex = messages.findIndex(({ id }) => id === question.id);
    const earlierMessages = messages
      .slice(0, questionIndex)
      .filter(({ status }) => status === "done");

    const articles = retrieveArticles(database, question.text, {
      previousSubjectId: earlierMessages.findLast(({ subjectId }) => subjectId)?.subjectId,
      pinnedArticleId: question.pinnedArticleId,
    });
    if (articles.length === 0) {
      update({ status: "failed", failureReason: "noMatch" });
      return;
    }
    update({ status: "sending", failureReason: undefined, subjectId: articles[0].id });

    const history = earlierMessages
      .slice(-MAX_HISTORY_COUNT)
      .map(({ role, text }) => ({ role, text: text.slice(0, MAX_HISTORY_TEXT_LENGTH) }));
    try {
      const request = {
        userId: await dispatch(getUserId()),
        question: question.text,
        articles,
        history,
      };
      const reply = await runWithTimeout(
        (signal) => services.chat.ask(request, signal),
        CHAT_TIMEOUT_MS,
      );
      const answer = createMessage({
        threadId: question.threadId,
        role: "assistant",
        status: "done",
        text: reply.answer.slice(0, MAX_ANSWER_LENGTH),
        citedArticleIds: articles
          .map(({ id }) => id)
          .filter((id) => reply.citedArticleIds.includes(id)),
      });
      dispatch(answerAdded({ question, answer }));
    } catch (error) {
      update({ status: "failed", failureReason: getFailureReason(error) });
    }
  };

/** Adds a question to a thread, which it creates if need be, and sends it. */
export const askQuestion =
  ({ threadId, text, pinnedArticleId }) =>
  (dispatch, _getState, { persistence }) => {
    const question = createMessage({
      threadId,
      role: "user",
      status: "sending",
      text,
      pinnedArticleId,
    });
    persistence.bind(createThreadBinding(threadId));
    dispatch(questionAdded(question));
    return dispatch(requestAnswer(question));
  };
