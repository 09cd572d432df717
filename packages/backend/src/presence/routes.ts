import type { FastifyInstance } from "fastify";

import { type Heartbeat, heartbeatSchema } from "./schema";
import type { PresenceService } from "./service";

export function registerPresenceRoutes(server: FastifyInstance, service: PresenceService) {
  server.post<{ Body: Heartbeat }>(
    "/presence/heartbeat",
    { schema: heartbeatSchema },
    (request) => ({
      liveCount: service.recordHeartbeat(request.body.installId),
    }),
  );
}
