import type { ForegroundFilter, Notifier, PermissionStatus } from "@/services/notifier/notifier";
import type { ScheduledNotification } from "@/services/notifier/scheduledNotification";

const IOS_PENDING_LIMIT = 64;

type DeviceState = {
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  canScheduleExactAlarms: boolean;
  isForeground: boolean;
};

export type FakeNotifier = ReturnType<typeof createFakeNotifier>;

/** Models the OS and reads `Date.now()`. Passing it to a new runtime simulates a restart. */
export function createFakeNotifier(initialState: Partial<DeviceState> = {}) {
  const device: DeviceState = {
    permission: "granted",
    promptAnswer: "granted",
    canScheduleExactAlarms: true,
    isForeground: false,
    ...initialState,
  };
  const pendingById = new Map<string, ScheduledNotification>();
  const notificationCentre = new Set<ScheduledNotification>();
  let shouldPresent: ForegroundFilter = () => true;

  function listPending(): ScheduledNotification[] {
    return [...pendingById.values()].sort((a, b) => a.fireAtMs - b.fireAtMs);
  }

  /** Fires everything that is due and returns the notifications that were shown and sounded. */
  function deliverDue(): ScheduledNotification[] {
    const due = listPending().filter(({ fireAtMs }) => fireAtMs <= Date.now());
    for (const { id } of due) pendingById.delete(id);
    if (device.permission !== "granted") return [];
    const presented = device.isForeground ? due.filter(shouldPresent) : due;
    for (const notification of presented) notificationCentre.add(notification);
    return presented;
  }

  const notifier: Notifier = {
    canDeliverWhenClosed: true,
    schedule: async (notification) => {
      if (notification.fireAtMs <= Date.now()) {
        throw new RangeError(`fireAtMs must be in the future, received ${notification.fireAtMs}`);
      }
      pendingById.delete(notification.id);
      pendingById.set(notification.id, { ...notification });
      // iOS silently keeps the most recently added.
      for (const id of [...pendingById.keys()].slice(0, -IOS_PENDING_LIMIT)) pendingById.delete(id);
    },
    cancel: async (ids) => {
      for (const id of ids) pendingById.delete(id);
    },
    getPending: async () => listPending(),
    dismissDelivered: async (source) => {
      for (const notification of notificationCentre) {
        if (notification.source === source) notificationCentre.delete(notification);
      }
    },
    getPermission: async () => device.permission,
    requestPermission: async () => {
      if (device.permission === "undetermined") device.permission = device.promptAnswer;
      return device.permission;
    },
    openSystemSettings: async () => {},
    canScheduleExactAlarms: async () => device.canScheduleExactAlarms,
    requestExactAlarms: async () => device.canScheduleExactAlarms,
    setForegroundFilter: (filter) => {
      shouldPresent = filter;
    },
    subscribeToTaps: () => () => {},
  };

  return {
    ...notifier,
    device,
    listPending,
    listDelivered: () => [...notificationCentre],
    deliverDue,
  };
}
