import { afterEach, expect, test, vi } from "vitest";

import { createHttpPresenceClient } from "./createHttpPresenceClient";

const INSTALL_ID = "0b9f6d0e-5c1a-4f0b-9d55-3f1f0c7a2e11";

function createClient(respond: typeof fetch, serverUrl = "https://presence.test") {
  const fetchMock = vi.fn(respond);
  vi.stubGlobal("fetch", fetchMock);
  return { client: createHttpPresenceClient(serverUrl, async () => INSTALL_ID), fetchMock };
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test("resolves to the server's count", async () => {
  const { client } = createClient(async () => Response.json({ liveCount: 4 }));

  expect(await client.heartbeat("bench")).toEqual({ liveCount: 4 });
});

test("sends only the install id and the zone", async () => {
  const { client, fetchMock } = createClient(async () => Response.json({ liveCount: 4 }));

  await client.heartbeat("bench");

  expect(fetchMock.mock.lastCall?.[1]).toMatchObject({
    body: JSON.stringify({ installId: INSTALL_ID, zone: "bench" }),
    credentials: "omit",
  });
});

test("accepts a server URL with a trailing slash", async () => {
  const { client, fetchMock } = createClient(
    async () => Response.json({ liveCount: 0 }),
    "https://presence.test/api/",
  );
  await client.heartbeat("gate");
  expect(fetchMock.mock.lastCall?.[0]).toBe("https://presence.test/api/presence/heartbeat");
});

test.each([
  ["status 429", Response.json({ liveCount: 1 }, { status: 429 })],
  ["status 503", Response.json({ liveCount: 1 }, { status: 503 })],
  ["a captive portal's page", new Response("<html></html>")],
  ["a negative count", Response.json({ liveCount: -1 })],
])("rejects on %s", async (_, response) => {
  const { client } = createClient(async () => response);
  await expect(client.heartbeat("gate")).rejects.toThrow();
});

test("aborts a stalled request before the next heartbeat is due", async () => {
  vi.useFakeTimers();
  const { client, fetchMock } = createClient(() => new Promise(() => {}));

  void client.heartbeat("gate");
  await vi.advanceTimersByTimeAsync(29_999);

  expect(fetchMock.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
});
