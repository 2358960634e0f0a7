import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A loopback TCP proxy to PostgreSQL, with which a test interrupts the connection. */
export async function startDatabaseProxy(targetDatabaseUrl) {
  const target = new URL(targetDatabaseUrl);
  const clientSockets = new Set();
  let isAvailable = true;

  const server = createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const databaseSocket = connect(Number(target.port || 5432), target.hostname);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  /** Drops the open connections and refuses new ones, until `restore` is called. */
  function disconnect() {
    isAvailable = false;
    for (const socket of clientSockets) socket.destroy();
  }

  /** Stops forwarding on the open connections without closing them. */
  function stall() {
    for (const socket of clientSockets) socket.unpipe();
  }

  function restore() {
    isAvailable = true;
  }

  async function close() {
    disconnect();
    await once(server.close(), "close");
  }

  const proxyUrl = new URL(target);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return { databaseUrl: proxyUrl.href, disconnect, stall, restore, close };
}
