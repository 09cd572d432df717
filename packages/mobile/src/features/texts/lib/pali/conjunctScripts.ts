import { CONSONANT_SOURCE, mapConsonants, VOWEL_SOURCE, VOWELS } from "./letters";

/** A script in which a consonant has an inherent `a`, and a virama joins a cluster. */
type ConjunctScript = {
  consonants: string;
  independentVowels: string[];
  vowelSigns: string[];
  virama: string;
  anusvara: string;
  /** Spelling rules, applied in order to the result. */
  replacements: [pattern: RegExp, replacement: string][];
};

export const CONJUNCT_SCRIPTS = {
  devanagari: {
    consonants: "कखगघङचछजझञटठडढणतथदधनपफबभमयरलवसहळ",
    independentVowels: ["अ", "आ", "इ", "ई", "उ", "ऊ", "ए", "ओ"],
    vowelSigns: ["", "ा", "ि", "ी", "ु", "ू", "े", "ो"],
    virama: "्",
    anusvara: "ं",
    replacements: [],
  },
  sinhala: {
    consonants: "කඛගඝඞචඡජඣඤටඨඩඪණතථදධනපඵබභමයරලවසහළ",
    independentVowels: ["අ", "ආ", "ඉ", "ඊ", "උ", "ඌ", "එ", "ඔ"],
    vowelSigns: ["", "ා", "ි", "ී", "ු", "ූ", "ෙ", "ො"],
    virama: "\u0DCA",
    anusvara: "ං",
    // A zero-width joiner selects the reduced forms of y and r.
    replacements: [[/\u0DCA(?=[යර])/g, "\u0DCA\u200D"]],
  },
  khmer: {
    consonants: "កខគឃងចឆជឈញដឋឌឍណតថទធនបផពភមយរលវសហឡ",
    independentVowels: ["អ", "អា", "ឥ", "ឦ", "ឧ", "ឩ", "ឯ", "ឱ"],
    vowelSigns: ["", "ា", "ិ", "ី", "ុ", "ូ", "េ", "ោ"],
    virama: "\u17D2",
    anusvara: "ំ",
    // iṃ has a sign of its own.
    replacements: [[/\u17B7\u17C6/g, "\u17B9"]],
  },
  myanmar: {
    consonants: "ကခဂဃငစဆဇဈဉဋဌဍဎဏတထဒဓနပဖဗဘမယရလဝသဟဠ",
    independentVowels: ["အ", "အာ", "ဣ", "ဤ", "ဥ", "ဦ", "ဧ", "ဩ"],
    vowelSigns: ["", "ာ", "ိ", "ီ", "ု", "ူ", "ေ", "ော"],
    virama: "\u1039",
    anusvara: "ံ",
    replacements: [
      // y, r, v and h have medial forms after another consonant.
      [/\u1039ယ/g, "ျ"],
      [/\u1039ရ/g, "ြ"],
      [/\u1039ဝ/g, "ွ"],
      [/\u1039ဟ/g, "ှ"],
      // ss and ññ have letters of their own.
      [/သ\u1039သ/g, "ဿ"],
      [/ဉ\u1039ဉ/g, "ည"],
      // ṅ is an anusvara in saṅgha, and otherwise a kinzi above the next consonant.
      [/သင\u1039ဃ/g, "သံဃ"],
      [/င\u1039/g, "င\u103A\u1039"],
      // These consonants take the tall ā, unless they are stacked below another.
      [/(?<![^\u103A]\u1039)([ခဂငဒပဝ](?:\u1039.)?\u103D?\u1031?)\u102C/g, "$1\u102B"],
    ],
  },
} satisfies Record<string, ConjunctScript>;

const SYLLABLE_PATTERN = new RegExp(`(${CONSONANT_SOURCE}*)(${VOWEL_SOURCE})(ṃ?)`, "g");

export function spellWithConjuncts(pali: string, script: ConjunctScript): string {
  const spelling = pali.replace(
    SYLLABLE_PATTERN,
    (_, onset: string, vowel: string, nasal: string) => {
      const cluster = mapConsonants(onset, script.consonants).join(script.virama);
      const vowels = onset ? script.vowelSigns : script.independentVowels;
      return `${cluster}${vowels[VOWELS.indexOf(vowel)]}${nasal ? script.anusvara : ""}`;
    },
  );
  return script.replacements.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    spelling,
  );
}
