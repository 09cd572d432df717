import { afterEach, beforeEach, expect, test, vi } from "vitest";

import type { PresenceClient } from "@/services/presence/presenceClient";

import { createPresenceMonitor } from "./presenceMonitor";

async function startMonitor() {
  const heartbeat = vi.fn<PresenceClient["heartbeat"]>().mockResolvedValue({ liveCount: 5 });
  const monitor = createPresenceMonitor();
  const stopHeartbeats = monitor.startHeartbeats({ heartbeat }, "gate");
  await vi.advanceTimersByTimeAsync(0);
  return { monitor, heartbeat, stopHeartbeats };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("sends a heartbeat immediately and then every 30 s", async () => {
  const { heartbeat } = await startMonitor();
  await vi.advanceTimersByTimeAsync(89_999);
  expect(heartbeat).toHaveBeenCalledTimes(3);
});

test("sends nothing after it is stopped", async () => {
  const { heartbeat, stopHeartbeats } = await startMonitor();
  stopHeartbeats();
  await vi.advanceTimersByTimeAsync(300_000);
  expect(heartbeat).toHaveBeenCalledTimes(1);
});

test("reports a new zone on the next scheduled heartbeat", async () => {
  const { monitor, heartbeat, stopHeartbeats } = await startMonitor();
  await vi.advanceTimersByTimeAsync(10_000);
  stopHeartbeats();
  monitor.startHeartbeats({ heartbeat }, "bench");

  await vi.advanceTimersByTimeAsync(19_999);
  expect(heartbeat.mock.calls).toEqual([["gate"]]);
  await vi.advanceTimersByTimeAsync(1);
  expect(heartbeat.mock.calls).toEqual([["gate"], ["bench"]]);
});

test.each([
  ["fail", () => Promise.reject(new Error("Unreachable"))],
  ["stall", () => new Promise<never>(() => {})],
])("keeps the last count for 90 s while heartbeats %s", async (_, respond) => {
  const { monitor, heartbeat } = await startMonitor();
  heartbeat.mockImplementation(respond);

  await vi.advanceTimersByTimeAsync(89_999);
  expect(monitor.store.getState().liveCount).toBe(5);
  await vi.advanceTimersByTimeAsync(1);
  expect(monitor.store.getState().liveCount).toBeNull();
});

test("recovers on the heartbeat after a failure", async () => {
  const { monitor, heartbeat } = await startMonitor();
  heartbeat.mockRejectedValueOnce(new Error("Unreachable")).mockResolvedValue({ liveCount: 2 });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(monitor.store.getState().liveCount).toBe(2);
});

test("discards a count that expired while timers were suspended", async () => {
  const { monitor, heartbeat, stopHeartbeats } = await startMonitor();
  stopHeartbeats();
  vi.setSystemTime(Date.now() + 3_600_000);
  monitor.startHeartbeats({ heartbeat }, "gate");
  expect(monitor.store.getState().liveCount).toBeNull();
});
