import { expect, test } from "vitest";

import { parseConfig } from "./config";

const DATABASE_URL = "postgres://localhost/pinegate";

test("defaults to loopback port 8787 with no trusted proxy", () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    host: "127.0.0.1",
    port: 8787,
    trustedProxies: [],
  });
});

test("treats a blank variable as unset", () => {
  expect(parseConfig({ DATABASE_URL, HOST: "", PORT: " " })).toEqual(parseConfig({ DATABASE_URL }));
});

test("splits TRUST_PROXY into address ranges", () => {
  const config = parseConfig({ DATABASE_URL, TRUST_PROXY: " loopback, 10.0.0.0/8,fd00::1 " });
  expect(config.trustedProxies).toEqual(["loopback", "10.0.0.0/8", "fd00::1"]);
});

test("names every invalid variable in one error", () => {
  expect(() => parseConfig({ PORT: "http" })).toThrow(/^DATABASE_URL must be .*; PORT must be/);
});

test("does not repeat an invalid DATABASE_URL, which may hold a password", () => {
  expect(() => parseConfig({ DATABASE_URL: "mysql://user:secret@localhost/pinegate" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});

test.each([
  ["DATABASE_URL", "localhost:5432"],
  ["PORT", "65536"],
  ["PORT", "80.5"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "1"],
  ["TRUST_PROXY", "10.0.0.0/33"],
  ["TRUST_PROXY", "0.0.0.0/0"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["MAX_VISITORS", "-1"],
  ["LOG_LEVEL", "trace"],
])("rejects %s=%s", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
});
