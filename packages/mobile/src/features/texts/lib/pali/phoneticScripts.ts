import { CONSONANT_SOURCE, mapConsonants, VOWEL_SOURCE, VOWELS } from "./letters";

/**
 * Thai and Lao chanting books write every vowel and use no virama. The scholarly spelling is harder
 * to read aloud, and its Lao letters are missing from older fonts.
 */
type PhoneticScript = {
  initialConsonants: string;
  finalConsonants: string;
  vowelCarrier: string;
  /** `-` marks the position of the initial consonants. */
  vowelTemplates: string[];
  /** The template of `a` before a final consonant. */
  closedATemplate: string;
};

const THAI_CONSONANTS = "กขคฆงจฉชฌญฏฐฑฒณตถทธนปผพภมยรลวสหฬ";

export const PHONETIC_SCRIPTS = {
  thai: {
    initialConsonants: THAI_CONSONANTS,
    finalConsonants: THAI_CONSONANTS,
    vowelCarrier: "อ",
    vowelTemplates: ["-ะ", "-า", "-ิ", "-ี", "-ุ", "-ู", "เ-", "โ-"],
    closedATemplate: "-ั",
  },
  lao: {
    initialConsonants: "ກຂຄຄງຈສຊຊຍຕຖທທນຕຖທທນປຜພພມຍຣລວສຫລ",
    finalConsonants: "ກກກກງດດດດນດດດດນດດດດນບບບບມຍນນວດຫນ",
    vowelCarrier: "ອ",
    vowelTemplates: ["-ະ", "-າ", "-ິ", "-ີ", "-ຸ", "-ູ", "ເ-", "ໂ-"],
    closedATemplate: "-ັ",
  },
} satisfies Record<string, PhoneticScript>;

// A consonant closes the syllable unless a vowel follows it.
const SYLLABLE_PATTERN = new RegExp(
  `(${CONSONANT_SOURCE}*)(${VOWEL_SOURCE})(${CONSONANT_SOURCE}(?!${VOWEL_SOURCE})|ṃ|)`,
  "g",
);

export function spellPhonetically(pali: string, script: PhoneticScript): string {
  return pali.replace(SYLLABLE_PATTERN, (_, onset: string, vowel: string, coda: string) => {
    const initial = mapConsonants(onset, script.initialConsonants).join("") || script.vowelCarrier;
    const final = mapConsonants(coda === "ṃ" ? "ṅ" : coda, script.finalConsonants).join("");
    const template =
      vowel === "a" && coda ? script.closedATemplate : script.vowelTemplates[VOWELS.indexOf(vowel)];
    return `${template}${final}`.replace("-", initial);
  });
}
