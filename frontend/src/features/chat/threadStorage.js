import * as v from "valibot";
import { timestampSchema } from "../../store/storedRecord.js";
import { selectThread, threadDeleted, threadLoaded } from "./chatSlice.js";

const KEY_PREFIX = "seshat.chatThread.";

const threadSchema = v.object({
  id: v.string(),
  title: v.string(),
  createdAt: timestampSchema,
  messages: v.array(
    v.object({
      id: v.string(),
      threadId: v.string(),
      role: v.picklist(["user", "assistant"]),
      text: v.string(),
      citedArticleIds: v.array(v.string()),
      createdAt: timestampSchema,
      status: v.picklist(["sending", "done", "failed"]),
      failureReason: v.optional(v.string()),
      subjectId: v.optional(v.string()),
      pinnedArticleId: v.optional(v.string()),
    }),
  ),
});

export function createThreadBinding(threadId) {
  return {
    key: KEY_PREFIX + threadId,
    schema: threadSchema,
    select: (state) => selectThread(state, threadId),
    hydrate: threadLoaded,
  };
}

/** Includes the threads of which only a backup key remains. */
async function listStoredThreadIds(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(keys.map((key) => key.slice(KEY_PREFIX.length).split(".")[0]))];
}

/** If the keys cannot be listed, the threads stay in storage for the next launch. */
export const loadThreads =
  () =>
  async (_dispatch, _getState, { services, persistence }) => {
    const threadIds = await listStoredThreadIds(services.storage).catch(() => []);
    await Promise.all(threadIds.map(createThreadBinding).map(persistence.bind));
  };

export const eraseThreads =
  () =>
  async (_dispatch, getState, { services, persistence }) => {
    const storedIds = await listStoredThreadIds(services.storage);
    for (const threadId of new Set([...storedIds, ...Object.keys(getState().chat.threads)])) {
      const binding = createThreadBinding(threadId);
      await persistence.bind(binding);
      await persistence.erase(binding, threadDeleted(threadId));
    }
  };
