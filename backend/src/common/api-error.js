const ERRORS_BY_CODE = {
  invalid_request: { status: 400, message: "The request is invalid." },
  not_found: { status: 404, message: "No such endpoint." },
  body_too_large: { status: 413, message: "The request body exceeds 256 kB." },
  no_answer: { status: 422, message: "The model gave no answer from the supplied articles." },
  daily_limit: { status: 429, message: "This user has reached the daily message limit." },
  ip_limit: { status: 429, message: "This IP address has reached the hourly request limit." },
  server_limit: { status: 429, message: "The server has reached its daily message limit." },
  internal_error: { status: 500, message: "The server failed unexpectedly." },
  model_failed: { status: 502, message: "The model request failed." },
  database_unavailable: { status: 503, message: "The database is unavailable." },
  model_timeout: { status: 504, message: "The model request timed out." },
};

/**
 * An error with an HTTP response. `message` goes to the client and `logDetail` to the log, so
 * neither may contain a question, article text or the API key.
 */
export class ApiError extends Error {
  constructor(code, { message, logDetail, retryAfterSeconds } = {}) {
    super(message ?? ERRORS_BY_CODE[code].message);
    this.code = code;
    this.status = ERRORS_BY_CODE[code].status;
    this.logDetail = logDetail;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
