import { expect, onTestFinished, test } from "vitest";

import { setUpDatabase } from "../../test/setUpDatabase";
import { startDatabaseProxy } from "../../test/startDatabaseProxy";
import { buildTestServer, sendHeartbeat } from "../../test/testServer";

const database = setUpDatabase();

test("follows the database through an outage", async () => {
  const proxy = await startDatabaseProxy(database.getUrl());
  onTestFinished(proxy.stop);
  const server = await buildTestServer(proxy.url);
  async function fetchHealth() {
    const response = await server.inject("/health");
    return [response.statusCode, response.json().status];
  }

  expect(await fetchHealth()).toEqual([200, "ok"]);
  await proxy.stop();
  expect(await fetchHealth()).toEqual([503, "database-unavailable"]);
  await proxy.restart();
  expect(await fetchHealth()).toEqual([200, "ok"]);
});

test("is exempt from the rate limit", async () => {
  const server = await buildTestServer(database.getUrl(), { RATE_LIMIT_PER_MINUTE: "1" });
  await sendHeartbeat(server, 1);
  const response = await server.inject("/health");
  expect(response.statusCode).toBe(200);
});
