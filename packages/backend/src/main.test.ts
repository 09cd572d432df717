import { once } from "node:events";
import { request } from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { createInstallId } from "../test/createInstallId";
import { setUpDatabase } from "../test/setUpDatabase";
import { spawnServer } from "../test/spawnServer";

const INSTALL_ID = createInstallId(1);
const HEARTBEAT_BODY = JSON.stringify({ installId: INSTALL_ID, zone: "gate" });
const JSON_HEADERS = { "content-type": "application/json" };

const database = setUpDatabase();

async function startServer() {
  const server = await spawnServer({ DATABASE_URL: database.getUrl() });
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}

function postJson(url: string, body: string) {
  return fetch(url, { method: "POST", headers: JSON_HEADERS, body });
}

test("logs nothing about requests, valid or not", async () => {
  const server = await startServer();
  await postJson(`${server.url}/presence/heartbeat`, HEARTBEAT_BODY);
  await postJson(`${server.url}/presence/heartbeat`, "{");
  await postJson(`${server.url}/presence/heartbeat`, HEARTBEAT_BODY.padEnd(2_000));
  await postJson(`${server.url}/unknown`, HEARTBEAT_BODY);
  await postJson(`${server.url}/%zz`, HEARTBEAT_BODY);
  await server.stop();

  const logLines = server
    .getOutput()
    .split("\n")
    .filter((line) => line.startsWith("{"));
  expect(logLines.map((line) => JSON.parse(line).msg)).toEqual([
    `Server listening at ${server.url}`,
    "Received SIGTERM, shutting down",
  ]);
});

test("exits with code 0 on SIGTERM although a client has stalled mid-request", async () => {
  const server = await startServer();
  const stalledRequest = request(`${server.url}/presence/heartbeat`, {
    method: "POST",
    headers: { ...JSON_HEADERS, expect: "100-continue" },
  });
  const connectionReset = once(stalledRequest, "error");
  await once(stalledRequest, "continue");

  const [exitCode] = await Promise.all([server.stop(), connectionReset]);

  expect(exitCode).toBe(0);
});

test("stores pending heartbeats before it exits on SIGTERM", async () => {
  const server = await startServer();
  await postJson(`${server.url}/presence/heartbeat`, HEARTBEAT_BODY);

  await server.stop();

  expect(await database.selectInstallIds()).toEqual([INSTALL_ID]);
});

test("exits with code 1 and names DATABASE_URL when the database does not exist", async () => {
  const missingDatabaseUrl = new URL(database.getUrl());
  missingDatabaseUrl.pathname += "_missing";
  await expect(spawnServer({ DATABASE_URL: missingDatabaseUrl.href })).rejects.toThrow(
    /code 1: .*DATABASE_URL: .*_missing/s,
  );
});
