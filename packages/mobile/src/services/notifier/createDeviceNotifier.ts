import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import * as v from "valibot";

import type { ForegroundFilter, Notifier, PermissionStatus } from "./notifier";
import {
  scheduledNotificationSchema,
  type NotificationSource,
  type ScheduledNotification,
} from "./scheduledNotification";
import { scheduleNativeNotification } from "./scheduleNativeNotification";

// The platforms report triggers in different shapes, so `data` carries the whole notification.
function parseRequest(request: Notifications.NotificationRequest): ScheduledNotification | null {
  const { json } = request.content.data ?? {};
  if (typeof json !== "string") return null;
  const result = v.safeParse(scheduledNotificationSchema, JSON.parse(json));
  return result.success ? result.output : null;
}

function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  // On Android, `granted` is only the runtime permission; `status` also covers the app's switch.
  if (response.granted) return response.status === "granted" ? "granted" : "denied";
  // Android reports the status "denied" before the first request, so `canAskAgain` decides.
  return response.canAskAgain ? "undetermined" : "denied";
}

async function cancel(ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

async function getPending(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => parseRequest(request) ?? []);
}

async function dismissDelivered(source: NotificationSource): Promise<void> {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    delivered
      .filter(({ request }) => parseRequest(request)?.source === source)
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

function setForegroundFilter(shouldPresent: ForegroundFilter): void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const notification = parseRequest(request);
      const isPresented = notification === null || shouldPresent(notification);
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });
}

function subscribeToTaps(onTap: (route: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise a JavaScript reload would open the same route again.
    Notifications.clearLastNotificationResponse();
    const notification = parseRequest(response.notification.request);
    if (notification) onTap(notification.route);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  return {
    canDeliverWhenClosed: true,
    schedule: scheduleNativeNotification,
    cancel,
    getPending,
    dismissDelivered,
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await Notifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    canScheduleExactAlarms: async () =>
      (await Notifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarms: async () =>
      (await Notifications.requestExactAlarmPermissionsAsync()).granted,
    setForegroundFilter,
    subscribeToTaps,
  };
}
