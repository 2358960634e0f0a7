import express from "express";
import * as v from "valibot";
import { ApiError } from "../api-error.js";

const expressJsonParser = express.json({ limit: "256kb" });

/** The parser's own messages quote the body, so they are replaced. */
function translateParserError(error) {
  return error.type === "entity.too.large"
    ? new ApiError("body_too_large")
    : new ApiError("invalid_request", { message: "The request body is not valid JSON." });
}

function parseBody(request, response, next) {
  expressJsonParser(request, response, (error) => next(error && translateParserError(error)));
}

/** Returns the middleware that replaces `request.body` with the output of `schema`. */
export function createJsonBodyParser(schema) {
  function validateBody(request, _response, next) {
    const result = v.safeParse(schema, request.body, {
      abortEarly: true,
      message: (issue) => `is missing or invalid (expected ${issue.expected ?? issue.type})`,
    });
    if (!result.success) {
      const [issue] = result.issues;
      const message = `${v.getDotPath(issue) ?? "The application/json body"} ${issue.message}.`;
      throw new ApiError("invalid_request", { message });
    }
    request.body = result.output;
    next();
  }

  return [parseBody, validateBody];
}
