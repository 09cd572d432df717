import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { Client } from "pg";

const LOOPBACK_HOST = "127.0.0.1";

function connectToDatabase(databaseUrl: string): Socket {
  const { host, port } = new Client({ connectionString: databaseUrl });
  return host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** A loopback TCP proxy to `databaseUrl`. Stopping it simulates an outage for its clients only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const clientSockets = new Set<Socket>();
  const proxy = createServer((clientSocket) => {
    clientSockets.add(clientSocket);
    pipeline(clientSocket, connectToDatabase(databaseUrl), clientSocket, () => {
      clientSockets.delete(clientSocket);
    });
  });
  await once(proxy.listen(0, LOOPBACK_HOST), "listening");

  const { port } = proxy.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${port}`;
  proxyUrl.searchParams.delete("host");
  proxyUrl.searchParams.delete("port");

  return {
    url: proxyUrl.href,
    async stop() {
      for (const clientSocket of clientSockets) clientSocket.destroy();
      await once(proxy.close(), "close");
    },
    async restart() {
      await once(proxy.listen(port, LOOPBACK_HOST), "listening");
    },
  };
}
