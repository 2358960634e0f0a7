import { rateLimit } from "express-rate-limit";
import { ApiError } from "../api-error.js";

const HOUR_MS = 60 * 60 * 1000;

/** Counts in this instance's memory, so no IP address is stored. Sets `Retry-After`. */
export function createIpRateLimiter(hourlyLimit) {
  return rateLimit({
    windowMs: HOUR_MS,
    limit: hourlyLimit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError("ip_limit")),
  });
}
