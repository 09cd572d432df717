import { expect, onTestFinished, test, vi } from "vitest";

import { createInstallId } from "../../test/createInstallId";
import { setUpDatabase } from "../../test/setUpDatabase";
import { startDatabaseProxy } from "../../test/startDatabaseProxy";
import {
  buildTestServer,
  fetchLiveCount,
  sendHeartbeat,
  SYNC_POLL_OPTIONS,
} from "../../test/testServer";

const database = setUpDatabase();

async function buildServerInOutage() {
  const proxy = await startDatabaseProxy(database.getUrl());
  onTestFinished(proxy.stop);
  const clock = { now: vi.fn(() => 0) };
  const server = await buildTestServer(proxy.url, {}, clock);
  await proxy.stop();
  return { server, proxy, clock };
}

test("two running servers count each other's visitors", async () => {
  const firstServer = await buildTestServer(database.getUrl());
  const secondServer = await buildTestServer(database.getUrl());
  await expect
    .poll(
      () => Promise.all([fetchLiveCount(firstServer, 1), fetchLiveCount(secondServer, 2)]),
      SYNC_POLL_OPTIONS,
    )
    .toEqual([1, 1]);
});

test("a restarted server counts earlier visitors in its first response", async () => {
  const stoppedServer = await buildTestServer(database.getUrl());
  await sendHeartbeat(stoppedServer, 1);
  await stoppedServer.close();

  const restartedServer = await buildTestServer(database.getUrl());
  expect(await fetchLiveCount(restartedServer, 2)).toBe(1);
});

test("counts visitors during a database outage", async () => {
  const { server } = await buildServerInOutage();
  await sendHeartbeat(server, 1);
  expect(await fetchLiveCount(server, 2)).toBe(1);
});

test("expires visitors during a database outage", async () => {
  const { server, clock } = await buildServerInOutage();
  await sendHeartbeat(server, 1);
  clock.now.mockReturnValue(90_000);
  await expect.poll(() => fetchLiveCount(server, 2), SYNC_POLL_OPTIONS).toBe(0);
});

test("retries a failed write when the database returns", async () => {
  const { server, proxy } = await buildServerInOutage();
  const logError = vi.spyOn(server.log, "error");
  await sendHeartbeat(server, 1);
  await vi.waitUntil(() => logError.mock.calls.length > 0, SYNC_POLL_OPTIONS);

  await proxy.restart();
  await expect.poll(database.selectInstallIds, SYNC_POLL_OPTIONS).toEqual([createInstallId(1)]);
});

test("closes without an error during a database outage", async () => {
  const { server } = await buildServerInOutage();
  await sendHeartbeat(server, 1);
  await expect(server.close()).resolves.toBeUndefined();
});
