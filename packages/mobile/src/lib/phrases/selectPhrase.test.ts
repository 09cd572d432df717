import { expect, it } from "vitest";

import { listPhrases } from "./listPhrases";
import { NO_PHRASE_ID, selectPhrase } from "./selectPhrase";

const phrases = listPhrases("tibet", [
  { id: "custom", text: "Gate gate", isDeleted: false },
  { id: "deleted", text: "Peace", isDeleted: true },
]);

it.each([
  [null, "mani"],
  ["custom", "custom"],
  ["buddho", "buddho"],
  ["deleted", "mani"],
  ["unknown", "mani"],
  [NO_PHRASE_ID, undefined],
])("resolves the setting %s to the phrase %s", (malaPhraseId, expectedId) => {
  expect(selectPhrase(phrases, malaPhraseId)?.id).toBe(expectedId);
});
