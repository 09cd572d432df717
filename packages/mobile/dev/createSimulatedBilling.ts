import AsyncStorage from "@react-native-async-storage/async-storage";

import { MS_PER_DAY } from "@/lib/timeUnits";
import {
  type BillingService,
  type Entitlement,
  NO_ENTITLEMENT,
} from "@/services/billing/billingService";
import type { NetworkMonitor } from "@/services/network/networkMonitor";

export const PURCHASE_OUTCOMES = ["active", "pending", "expired", "cancelled"] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const STORAGE_KEY = "simulated-billing";
const PERIOD_MS = 30 * MS_PER_DAY;

export function createSimulatedBilling(
  network: NetworkMonitor,
  chooseOutcome: () => Promise<PurchaseOutcome>,
): BillingService {
  let isOnline = true;
  network.subscribe((state) => (isOnline = state));

  function assertOnline(): void {
    if (!isOnline)
      throw new Error("The simulated store is unreachable while the device is offline");
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertOnline();
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    const stored: Entitlement = json ? JSON.parse(json) : NO_ENTITLEMENT;
    const now = new Date().toISOString();
    const status = stored.expiresAt && stored.expiresAt <= now ? "expired" : stored.status;
    return { status, adFree: status === "active", expiresAt: stored.expiresAt, lastCheckedAt: now };
  }

  async function purchase(): Promise<Entitlement | "cancelled"> {
    assertOnline();
    const status = await chooseOutcome();
    if (status === "cancelled") return status;
    const periodEnd = new Date(Date.now() + (status === "active" ? PERIOD_MS : 0));
    const expiresAt = status === "pending" ? null : periodEnd.toISOString();
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ status, expiresAt }));
    return getEntitlement();
  }

  async function getProducts() {
    assertOnline();
    return [{ id: "monthly", price: "$0.99 (simulated)" }];
  }

  return { getProducts, purchase, restore: getEntitlement, getEntitlement };
}
