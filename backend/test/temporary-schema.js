import { randomUUID } from "node:crypto";
import pg from "pg";
import { describeDatabaseError } from "../src/config/database.js";

/** Connects to DATABASE_URL, or throws a one-line error. */
export async function connectToTestDatabase() {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new Error("DATABASE_URL is not set; the backend tests need a PostgreSQL database.");
  }
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(`PostgreSQL at DATABASE_URL is unreachable: ${describeDatabaseError(error)}`);
  }
}

/** Creates an empty schema. Both `databaseUrl` and `queryRows` have it as their search path. */
export async function createTemporarySchema() {
  const client = await connectToTestDatabase();
  const schemaName = `test_${randomUUID().replaceAll("-", "")}`;
  await client.query(`CREATE SCHEMA ${schemaName}; SET search_path TO ${schemaName}`);

  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set("options", `--search_path=${schemaName}`);

  async function queryRows(sql, values) {
    return (await client.query(sql, values)).rows;
  }

  async function drop() {
    await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await client.end();
  }

  return { databaseUrl: url.href, queryRows, drop };
}
