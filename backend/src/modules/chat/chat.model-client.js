import OpenAI from "openai";
import * as v from "valibot";
import { ApiError } from "../../common/api-error.js";
import { buildMessages, RESPONSE_FORMAT } from "./chat.prompt.js";

/** Bounds the cost of one message. A reasoning model spends part of it before the answer. */
const MAX_COMPLETION_TOKENS = 2000;

const contentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ answer: v.pipe(v.string(), v.trim()), citedArticleIds: v.array(v.string()) }),
);

function parseCompletion(completion) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === "content_filter") {
    throw new ApiError("no_answer");
  }
  if (choice?.finish_reason !== "stop") {
    throw new ApiError("model_failed", { logDetail: `finish_reason is ${choice?.finish_reason}` });
  }
  const result = v.safeParse(contentSchema, choice.message?.content);
  if (!result.success) {
    throw new ApiError("model_failed", { logDetail: "content is not {answer, citedArticleIds}" });
  }
  return result.output;
}

/** Omits the error's message, in which a model server can repeat the prompt or the API key. */
function describeRequestError(error) {
  return error.status ? `HTTP status ${error.status}` : error.constructor.name;
}

/** A client for any server that speaks the OpenAI-compatible chat-completions protocol. */
export function createModelClient({ baseUrl, apiKey, name }) {
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: "off" });

  /** Uses `signal` because the SDK's `timeout` option does not cover the response body. */
  async function requestAnswer(chatRequest, signal) {
    let completion;
    try {
      completion = await client.chat.completions.create(
        {
          model: name,
          messages: buildMessages(chatRequest),
          response_format: RESPONSE_FORMAT,
          max_completion_tokens: MAX_COMPLETION_TOKENS,
        },
        { signal },
      );
    } catch (error) {
      throw signal.aborted
        ? new ApiError("model_timeout", { logDetail: "no response within ANSWER_TIMEOUT_MS" })
        : new ApiError("model_failed", { logDetail: describeRequestError(error) });
    }
    return parseCompletion(completion);
  }

  return { requestAnswer };
}
