import { MS_PER_DAY } from "@/lib/timeUnits";
import type { Entitlement } from "@/services/billing/billingService";

const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** A cached subscription stays active for three days past `expiresAt`, in case it renewed. */
export function applyGracePeriod(cached: Entitlement, nowMs: number): Entitlement {
  if (cached.status !== "active" || cached.expiresAt === null) return cached;
  const hasLapsed = nowMs > Date.parse(cached.expiresAt) + GRACE_PERIOD_MS;
  return hasLapsed ? { ...cached, status: "expired", adFree: false } : cached;
}
