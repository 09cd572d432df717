import type { FastifyInstance } from "fastify";

import { getErrorMessage } from "../getErrorMessage";
import type { PresenceService } from "./service";

// A heartbeat reaches another instance within two intervals: one to write it and one to read it.
const SYNC_INTERVAL_MS = 1_000;

/** Syncs `service` before the first request, at every interval, and after the last request. */
export function registerSyncLoop(server: FastifyInstance, service: PresenceService) {
  let timer: NodeJS.Timeout | undefined;
  let activeSync: Promise<void> | undefined;
  let hasLastSyncFailed = false;

  async function runSync(): Promise<void> {
    try {
      await service.syncWithDatabase();
      if (hasLastSyncFailed) server.log.info("Database sync recovered");
      hasLastSyncFailed = false;
    } catch (error) {
      if (!hasLastSyncFailed) server.log.error(`Database sync failed: ${getErrorMessage(error)}`);
      hasLastSyncFailed = true;
    } finally {
      activeSync = undefined;
    }
  }

  server.addHook("onReady", async () => {
    await service.syncWithDatabase();
    timer = setInterval(() => {
      service.evictExpiredVisitors();
      activeSync ??= runSync();
    }, SYNC_INTERVAL_MS);
  });

  server.addHook("onClose", async () => {
    clearInterval(timer);
    await activeSync;
    await runSync();
  });
}
