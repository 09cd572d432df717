import { expect, test } from "vitest";

import { createInstallId } from "../../test/createInstallId";
import { setUpDatabase } from "../../test/setUpDatabase";
import { buildTestServer, sendHeartbeat } from "../../test/testServer";

const installId = createInstallId(1);
const zone = "gate";

const database = setUpDatabase();

async function postBody(payload: string, contentType = "application/json") {
  const server = await buildTestServer(database.getUrl());
  return sendHeartbeat(server, 1, { payload, headers: { "content-type": contentType } });
}

test.each([
  ["a zone of the app", { installId, zone: "forest-pavilion" }],
  ["a zone from a newer app", { installId, zone: "tea-house-2" }],
  ["a property from a newer app", { installId, zone, posture: "seated" }],
  ["an upper-case id", { installId: installId.toUpperCase(), zone }],
])("accepts %s", async (_description, body) => {
  const response = await postBody(JSON.stringify(body));
  expect(response.statusCode).toBe(200);
  expect(response.json()).toEqual({ liveCount: 0 });
});

test.each([
  ["installId", "is missing", { zone }],
  ["installId", "has a urn:uuid: prefix", { installId: `urn:uuid:${installId}`, zone }],
  ["installId", "ends in a newline", { installId: `${installId}\n`, zone }],
  ["installId", "is an array", { installId: [installId], zone }],
  ["zone", "is missing", { installId }],
  ["zone", "is empty", { installId, zone: "" }],
  ["zone", "is a number", { installId, zone: 7 }],
  ["zone", "contains NUL", { installId, zone: "gate\u0000" }],
  ["zone", "has 33 characters", { installId, zone: "z".repeat(33) }],
  ["body", "is null", null],
])("returns 400 naming %s when it %s", async (field, _description, body) => {
  const response = await postBody(JSON.stringify(body));
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({ field, message: expect.stringContaining(field) });
});

test.each(["", '{"installId":', '{"__proto__":{}}'])(
  "returns 400 for the body %j",
  async (payload) => {
    const response = await postBody(payload);
    expect(response.statusCode).toBe(400);
    expect(response.json().field).toBe("body");
  },
);

test.each([
  { byteCount: 1_024, expectedStatus: 200 },
  { byteCount: 1_025, expectedStatus: 413 },
])("returns $expectedStatus for $byteCount bytes", async ({ byteCount, expectedStatus }) => {
  const response = await postBody(JSON.stringify({ installId, zone }).padEnd(byteCount));
  expect(response.statusCode).toBe(expectedStatus);
});

test("returns 415 for a form body", async () => {
  const response = await postBody("zone=gate", "application/x-www-form-urlencoded");
  expect(response.statusCode).toBe(415);
});

test("stores neither the address nor the zone", async () => {
  const server = await buildTestServer(database.getUrl());
  await sendHeartbeat(server, 1);
  await server.close();

  const { rows } = await database.getPool().query("SELECT * FROM presence");
  expect(rows).toEqual([
    {
      install_id: installId,
      last_seen_at: expect.any(Date),
      transaction_id: expect.stringMatching(/^\d+$/),
    },
  ]);
});
