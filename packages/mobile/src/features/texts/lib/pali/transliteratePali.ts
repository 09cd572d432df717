import type { PALI_SCRIPTS } from "@/store/settings";

import { CONJUNCT_SCRIPTS, spellWithConjuncts } from "./conjunctScripts";
import { PHONETIC_SCRIPTS, spellPhonetically } from "./phoneticScripts";

export type PaliScript = (typeof PALI_SCRIPTS)[number];

/** The language whose font, line height and screen-reader voice suit each script. */
export const PALI_SCRIPT_LANGUAGES: Record<PaliScript, string> = {
  latin: "pi",
  thai: "th",
  lao: "lo",
  khmer: "km",
  myanmar: "my",
  sinhala: "si",
  devanagari: "hi",
};

export function transliteratePali(romanised: string, script: PaliScript): string {
  if (script === "latin") return romanised;
  const pali = romanised.normalize("NFC").toLowerCase().replace(/ṁ/g, "ṃ");
  return script === "thai" || script === "lao"
    ? spellPhonetically(pali, PHONETIC_SCRIPTS[script])
    : spellWithConjuncts(pali, CONJUNCT_SCRIPTS[script]);
}
