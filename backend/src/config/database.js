import pg from "pg";

const DATABASE_TIMEOUT_MS = 5000;

/** A refused connection to a host with several addresses has a code and an empty message. */
export function describeDatabaseError(error) {
  return error.message || error.code;
}

/** The pool discards a broken connection and opens a new one for the next query. */
export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, the loss of an idle connection would terminate the process.
  pool.on("error", (error) => {
    logger.error(`Idle database connection lost: ${describeDatabaseError(error)}`);
  });
  return pool;
}
