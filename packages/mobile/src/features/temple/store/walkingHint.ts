import * as v from "valibot";

import type { DocumentDefinition } from "@/store/storedDocument";

/** True once the user has left the gate, and so no longer needs the instructions. */
export const HAS_WALKED_DOCUMENT: DocumentDefinition<boolean> = {
  keyPrefix: "has-walked/v1",
  schema: v.boolean(),
  defaultValue: false,
};
