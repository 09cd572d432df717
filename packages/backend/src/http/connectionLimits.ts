import type { FastifyInstance } from "fastify";

const MAX_CONNECTIONS = 10_000;
const REQUEST_TIMEOUT_MS = 10_000;
const SHUTDOWN_GRACE_MS = 2_000;

/** Bounds the memory that slow or idle clients can hold, and how long they can delay a shutdown. */
export function applyConnectionLimits(server: FastifyInstance) {
  const httpServer = server.server;
  httpServer.maxConnections = MAX_CONNECTIONS;
  httpServer.headersTimeout = REQUEST_TIMEOUT_MS;
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  server.addHook("preClose", async () => {
    setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
}
