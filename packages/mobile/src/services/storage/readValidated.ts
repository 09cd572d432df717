import * as v from "valibot";

import type { KeyValueStorage } from "./keyValueStorage";

/** `unreadable` is an I/O error that a retry may clear. `corrupt` content never validates. */
export type ReadResult<Value> =
  | { status: "valid"; value: Value }
  | { status: "missing" }
  | { status: "unreadable" }
  | { status: "corrupt" };

export async function readValidated<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<ReadResult<Value>> {
  let json: string | null;
  try {
    json = await storage.getItem(key);
  } catch {
    return { status: "unreadable" };
  }
  if (json === null) return { status: "missing" };

  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? { status: "valid", value: result.output } : { status: "corrupt" };
}
