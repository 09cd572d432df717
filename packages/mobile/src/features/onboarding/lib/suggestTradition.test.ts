import { expect, test } from "vitest";

import { suggestTradition } from "./suggestTradition";

test.each([
  ["th", "TH", "thailand"],
  ["en", "LK", "sri-lanka"],
  ["vi", "US", "vietnam"],
  ["bo", "CN", "tibet"],
  ["my", "TH", "myanmar"],
  ["zh-Hant", "HK", "hong-kong-macau"],
  ["zh-Hans", "SG", "singapore-malaysia"],
  ["zh-Hant", "CA", "taiwan"],
  ["de", null, "korea"],
])("suggests for language %s in region %s: %s", (language, regionCode, expected) => {
  expect(suggestTradition(language, regionCode)).toBe(expected);
});
