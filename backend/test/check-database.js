// Runs before the tests, so that a missing database is one line instead of one failure a test.
import { connectToTestDatabase } from "./temporary-schema.js";

try {
  const client = await connectToTestDatabase();
  await client.end();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
