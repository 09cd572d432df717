import { createStore } from "zustand/vanilla";

import type { ZoneId } from "@/lib/zones";
import type { PresenceClient } from "@/services/presence/presenceClient";
import { defineRuntimeSingleton } from "@/store/appRuntime";

const HEARTBEAT_INTERVAL_MS = 30_000;
const COUNT_TTL_MS = 90_000;

export function createPresenceMonitor() {
  /** `liveCount` is null until a heartbeat succeeds, and again after 90 s without a success. */
  const store = createStore<{ liveCount: number | null }>(() => ({ liveCount: null }));
  let lastSentAtMs = -Infinity;
  let lastSuccessAtMs = -Infinity;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function expireCount(): void {
    store.setState({ liveCount: null });
  }

  async function sendHeartbeat(client: PresenceClient, zone: ZoneId): Promise<void> {
    lastSentAtMs = Date.now();
    try {
      store.setState(await client.heartbeat(zone));
      lastSuccessAtMs = Date.now();
      clearTimeout(expiryTimeout);
      expiryTimeout = setTimeout(expireCount, COUNT_TTL_MS);
    } catch {
      // The last count stays until it expires, and the next heartbeat is the retry.
    }
  }

  /** Returns a function that stops the heartbeats. A restart keeps the 30 s cadence. */
  function startHeartbeats(client: PresenceClient, zone: ZoneId): () => void {
    // Timers are suspended in the background, so expiry is also checked against the clock.
    if (Date.now() - lastSuccessAtMs >= COUNT_TTL_MS) expireCount();

    function runHeartbeatCycle(): void {
      timeout = setTimeout(runHeartbeatCycle, HEARTBEAT_INTERVAL_MS);
      void sendHeartbeat(client, zone);
    }

    const elapsedMs = Math.abs(Date.now() - lastSentAtMs);
    let timeout = setTimeout(runHeartbeatCycle, Math.max(HEARTBEAT_INTERVAL_MS - elapsedMs, 0));
    return () => clearTimeout(timeout);
  }

  return { store, startHeartbeats };
}

export const getPresenceMonitor = defineRuntimeSingleton(createPresenceMonitor);
