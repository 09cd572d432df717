import { isIP } from "node:net";

import * as v from "valibot";

const DATABASE_URL_MESSAGE =
  "must be a PostgreSQL URL, such as postgres://user:password@localhost:5432/pinegate";
const NAMED_ADDRESS_RANGES = ["loopback", "linklocal", "uniquelocal"];
// "debug" and "trace" are excluded: at those levels Fastify logs the raw bytes of malformed requests.
const LOG_LEVELS = ["info", "warn", "error", "silent"] as const;

function createIntegerSchema(minimum: number, maximum: number) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function isAddressRange(range: string): boolean {
  if (NAMED_ADDRESS_RANGES.includes(range)) return true;
  const [, address = "", prefixLength = "1"] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const addressRangesSchema = v.pipe(
  v.string(),
  v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  v.everyItem(
    isAddressRange,
    `must be a comma-separated list of IP addresses, CIDR ranges or ${NAMED_ADDRESS_RANGES.join(", ")}`,
  ),
);

const environmentSchema = v.object({
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE)),
    "",
  ),
  HOST: v.optional(v.string(), "127.0.0.1"),
  PORT: v.optional(createIntegerSchema(0, 65_535), "8787"),
  TRUST_PROXY: v.optional(addressRangesSchema, ""),
  // Carrier-grade NAT puts many phones behind one address. At 2 requests a minute, 3,000 fit.
  RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 1_000_000_000), "6000"),
  MAX_VISITORS: v.optional(createIntegerSchema(1, 2_000_000), "500000"),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`), "info"),
});

export type Config = ReturnType<typeof parseConfig>;

/** Throws one error that names every invalid variable. A blank variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>) {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = v.safeParse(environmentSchema, variables, { abortPipeEarly: true });
  if (!result.success) {
    const messages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(messages.join("; "));
  }
  return {
    databaseUrl: result.output.DATABASE_URL,
    host: result.output.HOST,
    port: result.output.PORT,
    trustedProxies: result.output.TRUST_PROXY,
    rateLimitPerMinute: result.output.RATE_LIMIT_PER_MINUTE,
    maxVisitors: result.output.MAX_VISITORS,
    logLevel: result.output.LOG_LEVEL,
  };
}
