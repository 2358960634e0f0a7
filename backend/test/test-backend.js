import { startFakeModel } from "../../dev/model-fake.js";
import { startBackend } from "../src/backend.js";
import { parseConfig } from "../src/config/env.js";
import { createTemporarySchema } from "./temporary-schema.js";

/**
 * A temporary schema and a fake model, shared by any number of backend instances.
 * `env` holds the settings that point to them, and `close` also stops every instance.
 */
export async function createTestEnvironment() {
  const schema = await createTemporarySchema();
  const model = await startFakeModel();
  const env = { ...model.env, DATABASE_URL: schema.databaseUrl, HOST: "127.0.0.1", PORT: "0" };
  const logLines = [];
  const logger = { error: (line) => logLines.push(line) };
  const instances = [];

  /** Resolves to the URL of the new instance. */
  async function startInstance(envOverrides) {
    const instance = await startBackend(parseConfig({ ...env, ...envOverrides }), logger);
    instances.push(instance);
    return `http://127.0.0.1:${instance.port}`;
  }

  async function close() {
    await model.close();
    await Promise.all(instances.map((instance) => instance.close()));
    await schema.drop();
  }

  return { env, schema, model, logLines, startInstance, close };
}

/**
 * Starts the real backend on a loopback port, with a temporary schema and the fake model.
 * `env` overrides settings. Resolves to `url` and the members of `createTestEnvironment`.
 */
export async function startTestBackend({ env } = {}) {
  const environment = await createTestEnvironment();
  try {
    return { ...environment, url: await environment.startInstance(env) };
  } catch (error) {
    await environment.close();
    throw error;
  }
}
