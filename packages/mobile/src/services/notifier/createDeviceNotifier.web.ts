import type { ForegroundFilter, Notifier, PermissionStatus } from "./notifier";
import type { ScheduledNotification } from "./scheduledNotification";

/** A long timeout overflows after 24 days and stalls while the device sleeps. */
const MAX_TIMEOUT_MS = 30_000;
/** After a long sleep, a reminder about "tomorrow" would name the wrong day. */
const MAX_LATENESS_MS = 3_600_000;

async function getPermission(): Promise<PermissionStatus> {
  // Safari on iOS has no Notification API outside an installed web app.
  if (!("Notification" in window)) return "denied";
  const { state } = await navigator.permissions.query({ name: "notifications" });
  return state === "prompt" ? "undetermined" : state;
}

async function requestPermission(): Promise<PermissionStatus> {
  const status = await getPermission();
  if (status !== "undetermined") return status;
  const answer = await Notification.requestPermission();
  return answer === "default" ? "undetermined" : answer;
}

/** Browsers cannot schedule notifications, so the open page shows each one when it is due. */
export function createDeviceNotifier(): Notifier {
  const pendingById = new Map<string, ScheduledNotification>();
  const delivered = new Map<Notification, ScheduledNotification>();
  const tapListeners = new Set<(route: string) => void>();
  let shouldPresent: ForegroundFilter = () => true;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function emitTap(route: string): void {
    for (const onTap of tapListeners) onTap(route);
  }

  navigator.serviceWorker?.addEventListener("message", ({ data: route }) => emitTap(route));

  async function showNotification(notification: ScheduledNotification): Promise<void> {
    // The tag merges the copies that several open tabs would show.
    const options = { body: notification.body, tag: notification.id, icon: "/icon-192.png" };
    try {
      const banner = new Notification(notification.title, options);
      delivered.set(banner, notification);
      banner.addEventListener("close", () => delivered.delete(banner));
      banner.addEventListener("click", () => {
        window.focus();
        banner.close();
        emitTap(notification.route);
      });
    } catch {
      // Mobile browsers reject the constructor and require the service worker.
      const registration = await navigator.serviceWorker.ready;
      await registration.showNotification(notification.title, {
        ...options,
        data: notification.route,
      });
    }
  }

  function deliverDueNotifications(): void {
    for (const notification of pendingById.values()) {
      const latenessMs = Date.now() - notification.fireAtMs;
      if (latenessMs < 0) continue;
      pendingById.delete(notification.id);
      if (latenessMs > MAX_LATENESS_MS) continue;
      if (shouldPresent(notification)) void showNotification(notification);
    }
    restartTimeout();
  }

  function restartTimeout(): void {
    clearTimeout(timeout);
    if (pendingById.size === 0) return;
    const delaysMs = [...pendingById.values()].map(({ fireAtMs }) => fireAtMs - Date.now());
    timeout = setTimeout(deliverDueNotifications, Math.min(...delaysMs, MAX_TIMEOUT_MS));
  }

  return {
    canDeliverWhenClosed: false,
    schedule: async (notification) => {
      pendingById.set(notification.id, notification);
      restartTimeout();
    },
    cancel: async (ids) => {
      for (const id of ids) pendingById.delete(id);
      restartTimeout();
    },
    getPending: async () => [...pendingById.values()],
    dismissDelivered: async (source) => {
      for (const [banner, notification] of delivered) {
        if (notification.source === source) banner.close();
      }
    },
    getPermission,
    requestPermission,
    openSystemSettings: null,
    canScheduleExactAlarms: async () => true,
    requestExactAlarms: async () => true,
    setForegroundFilter: (filter) => {
      shouldPresent = filter;
    },
    subscribeToTaps: (onTap) => {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
