import { once } from "node:events";
import { createServer } from "node:http";

/** The app has abandoned any request that is older. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Resolves when listening. `close` lets the requests in progress finish. */
export async function startHttpServer(requestListener, { host, port }) {
  const server = createServer(requestListener);
  // server.close() ends only the keep-alive connections that are idle when it is called.
  server.on("request", (_request, response) => {
    response.on("close", () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen({ host, port }), "listening");

  async function close() {
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), "close");
    clearTimeout(shutdownTimer);
  }

  return { port: server.address().port, close };
}
