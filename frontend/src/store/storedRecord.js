import * as v from "valibot";

const FORMAT_VERSION = 1;

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

/** One key of `storage`, which holds `{ version, data }` as JSON, where `data` matches `schema`. */
export function createStoredRecord(storage, key, schema) {
  const backupKey = `${key}.backup`;

  return {
    /**
     * Resolves to the data, or to undefined if there is none. An unparsable value is moved to the
     * backup key. Rejects if storage fails or a newer app wrote the value, which must then be kept.
     */
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return undefined;

      const envelope = v.safeParse(envelopeSchema, text);
      if (envelope.success && envelope.output.version > FORMAT_VERSION) {
        throw new Error(`${key} has format version ${envelope.output.version}`);
      }
      const data = envelope.success ? v.safeParse(schema, envelope.output.data) : envelope;
      if (data.success) return data.output;

      await storage.setItem(backupKey, text);
      await storage.removeItem(key);
      return undefined;
    },

    write(data) {
      if (data === undefined) return storage.removeItem(key);
      return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
    },

    async erase() {
      await storage.removeItem(key);
      await storage.removeItem(backupKey);
    },
  };
}
