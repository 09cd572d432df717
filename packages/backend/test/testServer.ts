import type { FastifyInstance, InjectOptions } from "fastify";
import { onTestFinished } from "vitest";

import { buildServer } from "../src/app";
import type { Clock } from "../src/clock";
import { parseConfig } from "../src/config";
import { createPool } from "../src/database/createPool";
import { createInstallId } from "./createInstallId";

/** Options for `expect.poll` on a value that the sync loop changes. */
export const SYNC_POLL_OPTIONS = { timeout: 30_000 };

/** Builds an in-process server that closes when the current test finishes. */
export async function buildTestServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  clock: Clock = performance,
): Promise<FastifyInstance> {
  const config = parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: "silent", ...environment });
  const pool = createPool(databaseUrl);
  const server = await buildServer({ config, pool, clock });
  onTestFinished(async () => {
    await server.close();
    await pool.end();
  });
  await server.ready();
  return server;
}

export function sendHeartbeat(
  server: FastifyInstance,
  visitorIndex: number,
  overrides: InjectOptions = {},
) {
  return server.inject({
    method: "POST",
    url: "/presence/heartbeat",
    payload: { installId: createInstallId(visitorIndex), zone: "gate" },
    ...overrides,
  });
}

export async function fetchLiveCount(
  server: FastifyInstance,
  visitorIndex: number,
): Promise<number> {
  const response = await sendHeartbeat(server, visitorIndex);
  return response.json().liveCount;
}
