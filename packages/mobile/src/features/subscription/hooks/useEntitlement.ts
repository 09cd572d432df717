import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useShallow } from "zustand/shallow";

import { subscribeToClock } from "@/hooks/subscribeToClock";
import { useDocument } from "@/hooks/useDocument";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useRuntime";
import type { Entitlement } from "@/services/billing/billingService";

import { applyGracePeriod } from "../lib/applyGracePeriod";
import { ENTITLEMENT_DOCUMENT } from "../store/entitlementDocument";
import { useIsOnline } from "./useIsOnline";

/** Returns the cached entitlement, or null while it loads, and refreshes it from the store. */
export function useEntitlement(): Entitlement | null {
  const { billing } = useServices();
  const { value: cached, isLoaded, update } = useDocument(ENTITLEMENT_DOCUMENT);
  const getEntitlement = useShallow<void, Entitlement>(() => applyGracePeriod(cached, Date.now()));
  const currentEntitlement = useSyncExternalStore(subscribeToClock, getEntitlement);
  const isFocused = useIsFocused();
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

  return isLoaded ? currentEntitlement : null;
}
