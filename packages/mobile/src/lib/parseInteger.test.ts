import { expect, test } from "vitest";

import { parseInteger, parseIntegerInRange } from "./parseInteger";

test.each(["108", " 108 ", "๑๐๘", "၁၀၈", "១០៨", "໑໐໘", "༡༠༨", "१०८", "১০৮", "١٠٨", "１０８"])(
  "parses %s as 108",
  (text) => {
    expect(parseInteger(text)).toBe(108);
  },
);

test.each(["100,000", "100.000", "100 000", "100\u202f000", "1,00,000", "١٠٠٬٠٠٠"])(
  "ignores the group separators in %s",
  (text) => {
    expect(parseInteger(text)).toBe(100_000);
  },
);

test.each(["", "1.5", "2,50", "-3", "1e3", "0x10", "ten"])("rejects %j", (text) => {
  expect(parseInteger(text)).toBeNull();
});

test.each([
  ["0", null],
  ["1", 1],
  ["240", 240],
  ["241", null],
])("checks %s against the range 1 to 240", (text, expected) => {
  expect(parseIntegerInRange(text, { min: 1, max: 240 })).toBe(expected);
});
