import { expect, test } from "vitest";

import { getJoystickDeflection } from "./getJoystickDeflection";

test.each([
  ["inside the dead zone", 2, -2, { right: 0, forward: 0 }],
  ["halfway up", 0, -25, { right: 0, forward: 0.5 }],
  ["beyond the rim", -300, 400, { right: -0.6, forward: -0.8 }],
])("converts a drag %s", (_, dragX, dragY, expected) => {
  expect(getJoystickDeflection(dragX, dragY, 50)).toEqual(expected);
});
