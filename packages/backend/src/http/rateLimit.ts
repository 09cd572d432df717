import { hash, randomUUID } from "node:crypto";

import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";

const WINDOW_MS = 60_000;
const BUCKET_HEX_DIGITS = 4;
const BUCKET_COUNT = 16 ** BUCKET_HEX_DIGITS;

/**
 * Limits requests per IPv4 address or IPv6 /64. Counters are keyed by 16 bits of a salted hash, so
 * their number is bounded and no address can be recovered from them.
 */
export async function registerRateLimit(server: FastifyInstance, requestsPerMinute: number) {
  const salt = randomUUID();
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: WINDOW_MS,
    cache: BUCKET_COUNT,
    // These headers would tell a caller how many others on its network use the app.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    keyGenerator: (request) => {
      // request.ip is undefined when the client has already disconnected.
      const address = normalizeIP(request.ip ?? "");
      return hash("sha256", salt + address).slice(0, BUCKET_HEX_DIGITS);
    },
  });
}
