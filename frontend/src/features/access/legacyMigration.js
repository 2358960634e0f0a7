import * as v from "valibot";
import { accessMerged, DEFAULT_ALLOWANCE, selectAllowance } from "./accessSlice.js";

/** The earlier app's AsyncStorage keys. They must match that release, and are never deleted. */
export const LEGACY_KEYS = {
  allowance: "legacy.freeAllowance",
  unlockedArticleIds: "legacy.unlockedArticleIds",
};

const totalSchema = v.pipe(v.string(), v.parseJson(), v.number(), v.safeInteger());
const articleIdsSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

/** Resolves to `defaultValue` if the key is absent, and to null if it is unreadable or invalid. */
async function readLegacyValue(storage, key, schema, defaultValue) {
  try {
    const text = await storage.getItem(key);
    return text === null ? defaultValue : v.parse(schema, text);
  } catch {
    return null;
  }
}

/** Takes over the earlier app's allowance and Unlocks. It runs at each launch until both are read. */
export const migrateLegacyAllowance =
  () =>
  async (dispatch, getState, { services: { storage } }) => {
    if (selectAllowance(getState()).migratedLegacy) return;

    const [total, articleIds] = await Promise.all([
      readLegacyValue(storage, LEGACY_KEYS.allowance, totalSchema, DEFAULT_ALLOWANCE),
      readLegacyValue(storage, LEGACY_KEYS.unlockedArticleIds, articleIdsSchema, []),
    ]);
    const migratedLegacy = total !== null && articleIds !== null;
    const unlockedAt = new Date().toISOString();
    dispatch(
      accessMerged({
        unlocks: (articleIds ?? []).map((articleId) => ({
          articleId,
          unlockedAt,
          source: "legacy",
        })),
        allowance: { total: migratedLegacy ? total : DEFAULT_ALLOWANCE, migratedLegacy },
      }),
    );
  };
