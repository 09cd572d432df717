import cors from "@fastify/cors";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import type { Pool } from "pg";

import type { Clock } from "./clock";
import type { Config } from "./config";
import { registerHealthRoutes } from "./health/routes";
import { applyConnectionLimits } from "./http/connectionLimits";
import { handleError } from "./http/errors";
import { registerOpenApi } from "./http/openApi";
import { registerRateLimit } from "./http/rateLimit";
import { registerPresenceRoutes } from "./presence/routes";
import { createPresenceService } from "./presence/service";
import { registerSyncLoop } from "./presence/syncLoop";

const BODY_LIMIT_BYTES = 1_024;
const PREFLIGHT_MAX_AGE_SEC = 86_400;

type ServerOptions = { config: Config; pool: Pool; clock: Clock };

export async function buildServer({
  config,
  pool,
  clock,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: config.trustedProxies.length > 0 ? config.trustedProxies : false,
    ajv: { customOptions: { coerceTypes: false } },
    logger: { level: config.logLevel },
    // Request logs contain client addresses, and using this app reveals a religion.
    logController: new LogController({ disableRequestLogging: true }),
    // Without request logs, a child logger for each request is wasted work.
    childLoggerFactory: (logger) => logger,
  });
  server.setErrorHandler(handleError);
  applyConnectionLimits(server);
  // The API is anonymous and uses no cookies, so any origin may call it.
  await server.register(cors, { origin: "*", maxAge: PREFLIGHT_MAX_AGE_SEC });
  await registerRateLimit(server, config.rateLimitPerMinute);
  await registerOpenApi(server);

  const presenceService = createPresenceService({ pool, clock, maxVisitors: config.maxVisitors });
  registerSyncLoop(server, presenceService);
  registerPresenceRoutes(server, presenceService);
  registerHealthRoutes(server, pool);
  return server;
}
