import { describe, expect, test } from "vitest";

import { setUpDatabase } from "../test/setUpDatabase";
import { buildTestServer, sendHeartbeat } from "../test/testServer";

const ONE_REQUEST_LIMIT = { RATE_LIMIT_PER_MINUTE: "1" };
const WEB_ORIGIN = "http://localhost:8081";

const database = setUpDatabase();

function createForwardedRequest(clientAddress: string) {
  return { headers: { "x-forwarded-for": clientAddress } };
}

describe("rate limit", () => {
  test("admits 3,000 phones behind one address by default", async () => {
    const server = await buildTestServer(database.getUrl());
    const phoneCount = 3_000;
    const statusCodes = new Set<number>();
    for (let requestIndex = 0; requestIndex < 2 * phoneCount; requestIndex++) {
      const response = await sendHeartbeat(server, requestIndex % phoneCount);
      statusCodes.add(response.statusCode);
    }
    expect([...statusCodes]).toEqual([200]);
  });

  test("does not reveal how many requests an address has made", async () => {
    const server = await buildTestServer(database.getUrl());
    const response = await sendHeartbeat(server, 1);
    expect(response.headers).not.toHaveProperty("x-ratelimit-remaining");
  });

  test("returns 429 with Retry-After beyond the limit", async () => {
    const server = await buildTestServer(database.getUrl(), ONE_REQUEST_LIMIT);
    await sendHeartbeat(server, 1);
    const response = await sendHeartbeat(server, 2);
    expect(response.statusCode).toBe(429);
    expect(response.headers["retry-after"]).toMatch(/^\d+$/);
  });

  test("shares one counter across an IPv6 /64", async () => {
    const server = await buildTestServer(database.getUrl(), ONE_REQUEST_LIMIT);
    await sendHeartbeat(server, 1, { remoteAddress: "2001:db8::1" });
    const response = await sendHeartbeat(server, 2, { remoteAddress: "2001:db8::2" });
    expect(response.statusCode).toBe(429);
  });

  test("ignores X-Forwarded-For without TRUST_PROXY", async () => {
    const server = await buildTestServer(database.getUrl(), ONE_REQUEST_LIMIT);
    await sendHeartbeat(server, 1, createForwardedRequest("203.0.113.1"));
    const response = await sendHeartbeat(server, 2, createForwardedRequest("203.0.113.2"));
    expect(response.statusCode).toBe(429);
  });

  test("counts clients separately behind a trusted proxy", async () => {
    const server = await buildTestServer(database.getUrl(), {
      ...ONE_REQUEST_LIMIT,
      TRUST_PROXY: "loopback",
    });
    await sendHeartbeat(server, 1, createForwardedRequest("203.0.113.1"));
    // Two further clients, because either may hash to the first client's counter.
    const responses = [
      await sendHeartbeat(server, 2, createForwardedRequest("203.0.113.2")),
      await sendHeartbeat(server, 3, createForwardedRequest("203.0.113.3")),
    ];
    expect(responses.map((response) => response.statusCode)).toContain(200);
  });

  test.each(["unknown", "2001:db8::1%eth0", "::ffff:203.0.113.1"])(
    "accepts the forwarded address %s",
    async (address) => {
      const server = await buildTestServer(database.getUrl(), { TRUST_PROXY: "loopback" });
      const response = await sendHeartbeat(server, 1, createForwardedRequest(address));
      expect(response.statusCode).toBe(200);
    },
  );
});

describe("CORS", () => {
  test("allows a JSON POST in the preflight response", async () => {
    const server = await buildTestServer(database.getUrl());
    const response = await server.inject({
      method: "OPTIONS",
      url: "/presence/heartbeat",
      headers: {
        origin: WEB_ORIGIN,
        "access-control-request-method": "POST",
        "access-control-request-headers": "content-type",
      },
    });
    expect(response.statusCode).toBe(204);
    expect(response.headers).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-allow-methods": expect.stringContaining("POST"),
      "access-control-allow-headers": "content-type",
    });
  });

  test("lets another origin read the response", async () => {
    const server = await buildTestServer(database.getUrl());
    const response = await sendHeartbeat(server, 1, { headers: { origin: WEB_ORIGIN } });
    expect(response.headers["access-control-allow-origin"]).toBe("*");
  });
});

test("describes both routes in OpenAPI", async () => {
  const server = await buildTestServer(database.getUrl());
  const response = await server.inject("/openapi.json");
  expect(response.json().paths).toMatchObject({
    "/health": { get: { responses: { 200: {}, 503: {} } } },
    "/presence/heartbeat": {
      post: {
        requestBody: {
          content: { "application/json": { schema: { required: ["installId", "zone"] } } },
        },
        responses: { 200: {}, 400: {}, 413: {}, 429: {} },
      },
    },
  });
});
