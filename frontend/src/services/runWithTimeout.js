export class TimeoutError extends Error {
  constructor(timeoutMs) {
    super(`No answer within ${timeoutMs} ms`);
    this.name = "TimeoutError";
  }
}

/** Runs `operation(signal)`. After `timeoutMs` it aborts the signal and rejects with TimeoutError. */
export async function runWithTimeout(operation, timeoutMs) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
