import * as v from "valibot";

import type { PresenceClient } from "./presenceClient";

/** Shorter than the heartbeat interval, so responses cannot arrive out of order. */
const REQUEST_TIMEOUT_MS = 20_000;

const responseSchema = v.object({ liveCount: v.pipe(v.number(), v.integer(), v.minValue(0)) });

export function createHttpPresenceClient(
  serverUrl: string,
  getInstallId: () => Promise<string>,
): PresenceClient {
  const heartbeatUrl = `${serverUrl.trim().replace(/\/+$/, "")}/presence/heartbeat`;
  return {
    async heartbeat(zone) {
      const abortController = new AbortController();
      const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(heartbeatUrl, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify({ installId: await getInstallId(), zone }),
          // A cookie would outlive the daily id and link one day to the next.
          credentials: "omit",
          signal: abortController.signal,
        });
        if (!response.ok) throw new Error(`Heartbeat failed with status ${response.status}`);
        return v.parse(responseSchema, await response.json());
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
