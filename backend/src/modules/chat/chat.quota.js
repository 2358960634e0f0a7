import { ApiError } from "../../common/api-error.js";
import { describeDatabaseError } from "../../config/database.js";

const USER_DAILY_LIMIT = 50;
const SECONDS_PER_DAY = 24 * 60 * 60;

const ERROR_CODES_BY_CONSTRAINT = {
  within_user_limit: "daily_limit",
  within_server_limit: "server_limit",
};

// Both statements run in one implicit transaction. The lock serialises instances that start
// together, because concurrent CREATE TABLE IF NOT EXISTS statements can fail.
// counter_key is a user id, or 'server' for the total of all users.
const CREATE_TABLE_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('chat_daily_counters'));
  CREATE TABLE IF NOT EXISTS chat_daily_counters (
    utc_date date NOT NULL,
    counter_key text NOT NULL,
    message_count integer NOT NULL,
    message_limit integer NOT NULL,
    PRIMARY KEY (utc_date, counter_key),
    CONSTRAINT within_user_limit CHECK (counter_key = 'server' OR message_count <= message_limit),
    CONSTRAINT within_server_limit CHECK (counter_key <> 'server' OR message_count <= message_limit)
  )`;

// Exceeding either limit violates a constraint, which rolls back both increments.
const RESERVE_SQL = `
  INSERT INTO chat_daily_counters AS counter (utc_date, counter_key, message_count, message_limit)
  VALUES ($1, $2, 1, $3), ($1, 'server', 1, $4)
  ON CONFLICT (utc_date, counter_key) DO UPDATE
  SET message_count = counter.message_count + 1, message_limit = excluded.message_limit`;

// Locks the user's row before the server's, as RESERVE_SQL does, so the two cannot deadlock.
const REFUND_SQL = `
  WITH refunded_user AS (
    UPDATE chat_daily_counters SET message_count = message_count - 1
    WHERE utc_date = $1 AND counter_key = $2
    RETURNING 1
  )
  UPDATE chat_daily_counters SET message_count = message_count - 1
  WHERE utc_date = $1 AND counter_key = 'server' AND EXISTS (SELECT FROM refunded_user)`;

const DELETE_EXPIRED_SQL = "DELETE FROM chat_daily_counters WHERE utc_date < $1";

function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}

function getSecondsUntilUtcMidnight() {
  return SECONDS_PER_DAY - (Math.floor(Date.now() / 1000) % SECONDS_PER_DAY);
}

export function createQuotaStore({ pool, serverDailyLimit, logger }) {
  async function createTable() {
    await pool.query(CREATE_TABLE_SQL);
  }

  /** Counts one message for the user and the server. Returns the argument of `refundQuota`. */
  async function reserveQuota(userId) {
    const utcDate = getUtcDate();
    try {
      await pool.query(RESERVE_SQL, [utcDate, userId, USER_DAILY_LIMIT, serverDailyLimit]);
    } catch (error) {
      const limitCode = ERROR_CODES_BY_CONSTRAINT[error.constraint];
      throw limitCode
        ? new ApiError(limitCode, { retryAfterSeconds: getSecondsUntilUtcMidnight() })
        : new ApiError("database_unavailable", { logDetail: describeDatabaseError(error) });
    }
    return { utcDate, userId };
  }

  /** Logs a failure instead of throwing, so the client still receives the model's error. */
  async function refundQuota({ utcDate, userId }) {
    try {
      await pool.query(REFUND_SQL, [utcDate, userId]);
    } catch (error) {
      logger.error(`Quota refund failed: ${describeDatabaseError(error)}`);
    }
  }

  /** Logs a failure instead of throwing: the next call deletes the same rows. */
  async function deleteExpiredCounters() {
    try {
      await pool.query(DELETE_EXPIRED_SQL, [getUtcDate()]);
    } catch (error) {
      logger.error(`Deletion of expired counters failed: ${describeDatabaseError(error)}`);
    }
  }

  return { createTable, reserveQuota, refundQuota, deleteExpiredCounters };
}
