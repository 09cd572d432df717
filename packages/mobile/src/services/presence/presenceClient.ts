import type { ZoneId } from "@/lib/zones";

export type PresenceClient = {
  /** Resolves to the number of other visitors. Rejects when the server is unreachable or refuses. */
  heartbeat: (zone: ZoneId) => Promise<{ liveCount: number }>;
};
