import type { NotificationSource, ScheduledNotification } from "./scheduledNotification";

/** "undetermined" means that a request can still show the system prompt. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

/** Returns false to suppress the banner and sound of a notification. */
export type ForegroundFilter = (notification: ScheduledNotification) => boolean;

/** Local notifications. Only the notification planner calls `schedule` and `cancel`. */
export type Notifier = {
  /** False in a browser, where notifications are timers of the open page. */
  canDeliverWhenClosed: boolean;
  schedule: (notification: ScheduledNotification) => Promise<void>;
  cancel: (ids: string[]) => Promise<void>;
  getPending: () => Promise<ScheduledNotification[]>;
  /** Removes the source's delivered notifications from the notification centre. */
  dismissDelivered: (source: NotificationSource) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** null in a browser, which does not let a page open its settings. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Without this permission Android may deliver minutes late. Always true elsewhere. */
  canScheduleExactAlarms: () => Promise<boolean>;
  requestExactAlarms: () => Promise<boolean>;
  /** Replaces the filter. A phone does not consult it while the app is in the background. */
  setForegroundFilter: (shouldPresent: ForegroundFilter) => void;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: (route: string) => void) => () => void;
};
