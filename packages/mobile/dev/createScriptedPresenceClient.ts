import type { PresenceClient } from "@/services/presence/presenceClient";

/** One entry for each heartbeat, repeating. A null count fails the request. */
const SCRIPT = [
  { liveCount: 3, delayMs: 200 },
  { liveCount: 7, delayMs: 5000 },
  { liveCount: null, delayMs: 200 },
  { liveCount: 20, delayMs: 200 },
];

export function createScriptedPresenceClient(): PresenceClient {
  let heartbeatCount = 0;
  return {
    async heartbeat() {
      const { liveCount, delayMs } = SCRIPT[heartbeatCount % SCRIPT.length]!;
      heartbeatCount += 1;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (liveCount === null) throw new Error("Scripted presence failure");
      return { liveCount };
    },
  };
}
