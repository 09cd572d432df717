import path from "node:path";

import { expect, test } from "vitest";

import { readTextItems, TEXTS_DIRECTORY } from "../../../../../scripts/texts/buildCatalogue";
import { transliteratePali } from "./transliteratePali";

const HOMAGE = "Namo tassa bhagavato arahato sammāsambuddhassa";
const REFUGE = "Buddhaṃ saraṇaṃ gacchāmi";

test.each([
  ["thai", HOMAGE, "นะโม ตัสสะ ภะคะวะโต อะระหะโต สัมมาสัมพุทธัสสะ"],
  ["thai", REFUGE, "พุทธัง สะระณัง คัจฉามิ"],
  ["thai", "Svākkhāto āhuneyyo ehipassiko", "สวากขาโต อาหุเนยโย เอหิปัสสิโก"],
  ["lao", HOMAGE, "ນະໂມ ຕັດສະ ພະຄະວະໂຕ ອະຣະຫະໂຕ ສັມມາສັມພຸດທັດສະ"],
  ["lao", REFUGE, "ພຸດທັງ ສະຣະນັງ ຄັດສາມິ"],
  ["khmer", HOMAGE, "នមោ តស្ស ភគវតោ អរហតោ សម្មាសម្ពុទ្ធស្ស"],
  ["khmer", REFUGE, "ពុទ្ធំ សរណំ គច្ឆាមិ"],
  ["myanmar", HOMAGE, "နမော တဿ ဘဂဝတော အရဟတော သမ္မာသမ္ဗုဒ္ဓဿ"],
  ["myanmar", "Saṅghaṃ saraṇaṃ gacchāmi", "သံဃံ သရဏံ ဂစ္ဆာမိ"],
  ["myanmar", "buddho bhagavā svākkhāto", "ဗုဒ္ဓေါ ဘဂဝါ သွာက္ခာတော"],
  ["myanmar", "saṅkhārā paññā brahma", "သင်္ခါရာ ပညာ ဗြဟ္မ"],
  ["sinhala", HOMAGE, "නමො තස්ස භගවතො අරහතො සම්මාසම්බුද්ධස්ස"],
  ["sinhala", REFUGE, "බුද්ධං සරණං ගච්ඡාමි"],
  ["sinhala", "brahma", "බ්\u200Dරහ්ම"],
  ["devanagari", HOMAGE, "नमो तस्स भगवतो अरहतो सम्मासम्बुद्धस्स"],
  ["devanagari", "Buddhaṁ saraṇaṁ gacchāmi", "बुद्धं सरणं गच्छामि"],
  ["latin", REFUGE, REFUGE],
] as const)("%s spells %s", (script, romanised, expected) => {
  expect(transliteratePali(romanised, script)).toBe(expected);
});

const bundledPali = readTextItems(path.join(TEXTS_DIRECTORY, "en"))
  .flatMap(({ body }) => body.flatMap(({ original }) => original?.pi ?? []))
  .join(" ");

test.each([
  ["thai", /\p{Script=Thai}/gu],
  ["lao", /\p{Script=Lao}/gu],
  ["khmer", /\p{Script=Khmer}/gu],
  ["myanmar", /\p{Script=Myanmar}/gu],
  ["sinhala", /\p{Script=Sinhala}/gu],
  ["devanagari", /\p{Script=Devanagari}/gu],
] as const)("every letter of the bundled chants converts to %s", (script, scriptPattern) => {
  expect(transliteratePali(bundledPali, script).replace(scriptPattern, "")).not.toMatch(/\p{L}/u);
});
