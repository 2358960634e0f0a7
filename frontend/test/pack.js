import path from "node:path";
import { openNodeDatabase } from "../../dev/openNodeDatabase.js";
import buildRecord from "../assets/content/build.json";

/** The real content pack, open for the duration of a test file. */
export const database = openNodeDatabase(
  path.join(__dirname, "../assets/content", buildRecord.databaseFileName),
);

afterAll(() => database.close());
