import { createSelector, createSlice } from "@reduxjs/toolkit";

// Android gives AsyncStorage 6 MB in all.
export const MAX_THREAD_COUNT = 20;
export const MAX_MESSAGE_COUNT = 40;

function findMessage(state, { threadId, id }) {
  return state.threads[threadId]?.messages.find((message) => message.id === id);
}

function sortThreads(threads) {
  const getTime = (thread) => thread.messages.at(-1)?.createdAt ?? thread.createdAt;
  return Object.values(threads).sort((a, b) => getTime(b).localeCompare(getTime(a)));
}

function insertMessage(thread, index, message) {
  thread.messages.splice(index, 0, message);
  thread.messages = thread.messages.slice(-MAX_MESSAGE_COUNT);
}

/** A thread is `{ id, title, createdAt, messages }`. A question carries the status of its request. */
export const chatSlice = createSlice({
  name: "chat",
  initialState: { threads: {} },
  reducers: {
    /** No request outlives the app, so a stored question that was still being sent has failed. */
    threadLoaded(state, { payload: thread }) {
      const messages = thread.messages.map((message) =>
        message.status === "sending"
          ? { ...message, status: "failed", failureReason: "interrupted" }
          : message,
      );
      state.threads[thread.id] ??= { ...thread, messages };
    },
    questionAdded(state, { payload: message }) {
      const { threadId: id, text: title, createdAt } = message;
      state.threads[id] ??= { id, title, createdAt, messages: [] };
      insertMessage(state.threads[id], state.threads[id].messages.length, message);
      for (const thread of sortThreads(state.threads).slice(MAX_THREAD_COUNT)) {
        delete state.threads[thread.id];
      }
    },
    questionUpdated(state, { payload: { question, changes } }) {
      const message = findMessage(state, question);
      if (message) Object.assign(message, changes);
    },
    answerAdded(state, { payload: { question, answer } }) {
      const message = findMessage(state, question);
      if (!message) return;
      message.status = "done";
      const thread = state.threads[question.threadId];
      insertMessage(thread, thread.messages.indexOf(message) + 1, answer);
    },
    threadDeleted(state, { payload: threadId }) {
      delete state.threads[threadId];
    },
  },
  selectors: {
    selectThread: (state, threadId) => state.threads[threadId],
    /** The most recently used first. */
    selectThreads: createSelector([(state) => state.threads], sortThreads),
  },
});

export const { threadLoaded, questionAdded, questionUpdated, answerAdded, threadDeleted } =
  chatSlice.actions;
export const { selectThread, selectThreads } = chatSlice.selectors;
