import { ApiError } from "../api-error.js";

export function rejectUnknownRoute() {
  throw new ApiError("not_found");
}

/** Omits the error's message, which can quote request data. */
function describeUnexpectedError(error) {
  const stackFrames = error.stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  return [error.name, ...stackFrames].join("\n");
}

export function createErrorHandler(logger) {
  return function handleError(error, _request, response, _next) {
    const { status, code, message, logDetail, retryAfterSeconds } =
      error instanceof ApiError
        ? error
        : new ApiError("internal_error", { logDetail: describeUnexpectedError(error) });

    if (logDetail) logger.error(`${status} ${code}: ${logDetail}`);
    if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
    response.status(status).json({ error: { code, message } });
  };
}
