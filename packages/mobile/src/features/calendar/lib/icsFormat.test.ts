import ICAL from "ical.js";
import { describe, expect, test } from "vitest";

import { escapeIcsText, formatIcsDate, joinIcsLines } from "./icsFormat";

describe.each([
  ["separators", "alms, flowers; a \\n that is text\nEND:VEVENT"],
  ["three-octet characters", "วันวิสาขบูชา ".repeat(20)],
  ["four-octet characters", "𑀥𑀫𑁆𑀫".repeat(20)],
])("text with %s", (_name, text) => {
  const ics = joinIcsLines(["BEGIN:VEVENT", `SUMMARY:${escapeIcsText(text)}.`, "END:VEVENT"]);

  test("survives UTF-8 encoding and parsing", () => {
    const event = ICAL.Component.fromString(Buffer.from(ics).toString());
    expect(event.getFirstPropertyValue("summary")).toBe(`${text}.`);
  });

  test("has no line over 75 octets", () => {
    expect(ics.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });
});

test("an instant loses its separators and fractional seconds", () => {
  expect(formatIcsDate("2027-01-08T10:20:30.456Z")).toBe("20270108T102030Z");
});
