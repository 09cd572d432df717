import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { subscribeToClock } from "@/hooks/subscribeToClock";
import { useDocument } from "@/hooks/useDocument";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useRuntime";
import { MS_PER_MINUTE } from "@/lib/timeUnits";
import type { Entitlement } from "@/services/billing/billingService";

import { applyGracePeriod } from "../lib/applyGracePeriod";
import { ENTITLEMENT_DOCUMENT } from "../store/entitlementDocument";
import { useIsOnline } from "./useIsOnline";

const skipSubscription = () => () => {};

/** Returns the cached entitlement, or null while it loads, and refreshes it from the store. */
export function useEntitlement(): Entitlement | null {
  const { billing } = useServices();
  const { value: cached, isLoaded, update } = useDocument(ENTITLEMENT_DOCUMENT);
  const isFocused = useIsFocused();
  const nowMinute = useSyncExternalStore(isFocused ? subscribeToClock : skipSubscription, () =>
    Math.floor(Date.now() / MS_PER_MINUTE),
  );
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldRefresh = isOnline && isFocused && isForeground;

  useEffect(() => {
    if (!shouldRefresh) return;
    // A failed refresh keeps the cached value.
    billing?.getEntitlement().then(
      (entitlement) => update(() => entitlement),
      () => undefined,
    );
  }, [billing, shouldRefresh, update]);

  return isLoaded ? applyGracePeriod(cached, nowMinute * MS_PER_MINUTE) : null;
}
