import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useServices } from "./useRuntime";

/** Opens the route of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const router = useRouter();
  useEffect(() => notifier.subscribeToTaps((route) => router.navigate(route)), [notifier, router]);
}
