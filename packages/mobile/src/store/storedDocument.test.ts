import * as v from "valibot";
import { expect, test } from "vitest";

import { createFakeStorage } from "../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../test/fakes/testRuntime";

const NAMES_DOCUMENT = { keyPrefix: "names/v1", schema: v.array(v.string()), defaultValue: [] };
const KEY = "names/v1/0";

function openDocument(storage) {
  const runtime = createTestRuntime({ storage });
  const document = runtime.getDocument(NAMES_DOCUMENT);
  return {
    document,
    appendName: (name) => document.update((names) => [...names, name]),
    retryFailures: runtime.storageHealth.retryFailures,
    getFailureKind: () =>
      runtime.storageHealth.store.getState().failures.find(({ key }) => key === KEY)?.kind,
  };
}

function createStorageWith(json) {
  return createFakeStorage(new Map([[KEY, json]]));
}

test("an update made before loading is applied to the stored value", async () => {
  const storage = createStorageWith('["a"]');
  await openDocument(storage).appendName("b");
  expect(storage.entries.get(KEY)).toBe('["a","b"]');
});

test("concurrent updates are each applied once", async () => {
  const storage = createFakeStorage();
  await Promise.all(["a", "b", "c"].map(openDocument(storage).appendName));
  expect(storage.entries.get(KEY)).toBe('["a","b","c"]');
});

test("an update keeps what another browser tab stored", async () => {
  const storage = createFakeStorage();
  const firstTab = openDocument(storage);
  await firstTab.appendName("a");
  await openDocument(storage).appendName("b");
  await firstTab.appendName("c");
  expect(firstTab.document.getValue()).toEqual(["a", "b", "c"]);
});

test("an unreadable value is reported", async () => {
  const storage = createStorageWith('["a"]');
  storage.interceptors.beforeRead = () => Promise.reject(new Error("I/O error"));
  const { appendName, getFailureKind } = openDocument(storage);
  expect(await appendName("b")).toBe(false);
  expect(getFailureKind()).toBe("unreadable");
});

test("an unreadable value is not overwritten", async () => {
  const storage = createStorageWith('["a"]');
  storage.interceptors.beforeRead = () => Promise.reject(new Error("I/O error"));
  await openDocument(storage).appendName("b");
  expect(storage.entries.get(KEY)).toBe('["a"]');
});

test.each(["beforeRead", "beforeWrite"])(
  "a retry stores the update after %s failed",
  async (interceptor) => {
    const storage = createStorageWith('["a"]');
    storage.interceptors[interceptor] = () => Promise.reject(new Error("I/O error"));
    const { appendName, retryFailures, getFailureKind } = openDocument(storage);
    await appendName("b");
    storage.interceptors[interceptor] = () => undefined;
    await retryFailures();
    expect(storage.entries.get(KEY)).toBe('["a","b"]');
    expect(getFailureKind()).toBeUndefined();
  },
);

test("a corrupt value is kept, and updates go to the next generation", async () => {
  const storage = createStorageWith('["a"');
  await openDocument(storage).appendName("b");
  expect(Object.fromEntries(storage.entries)).toEqual({ [KEY]: '["a"', "names/v1/1": '["b"]' });
});

test("a quota error is reported as full storage", async () => {
  const storage = createFakeStorage();
  storage.interceptors.beforeWrite = () =>
    Promise.reject(new DOMException("", "QuotaExceededError"));
  const { appendName, getFailureKind } = openDocument(storage);
  await appendName("a");
  expect(getFailureKind()).toBe("full");
});

test("one invalid setting does not reset the others", async () => {
  const storage = createFakeStorage(new Map([["settings/v1/0", '{"bowGoal":5,"theme":"dark"}']]));
  const { settings } = createTestRuntime({ storage });
  await settings.synchronize();
  expect(settings.getValue()).toMatchObject({ bowGoal: 108, theme: "dark" });
});
