/** The nearest of Festival's English phones for each romanised Korean letter that differs. */
const PHONE_NAMES: Record<string, string> = {
  a: "aa",
  ae: "eh",
  e: "eh",
  eo: "ah",
  eu: "uh",
  h: "hh",
  i: "iy",
  j: "jh",
  o: "ow",
  r: "l",
  u: "uw",
  ui: "iy",
};
const SEMITONES_BY_MARK: Record<string, number> = { "^": 2, _: -2 };
const SYLLABLE_PATTERN = /^(ch|[bdghjlmnprst])?([wy])?(ae|eo|eu|ui|[aeiou])(ng|[klmnp])?([_^])?$/;

export type Syllable = { onset: string[]; vowel: string; coda: string[]; semitones: number };

function toPhoneName(letter: string): string {
  return PHONE_NAMES[letter] ?? letter;
}

function parseSyllable(text: string): Syllable {
  const [, initial, glide, vowel, final, mark = ""] = SYLLABLE_PATTERN.exec(text) ?? [];
  if (!vowel) throw new Error(`text "${text}" is not a romanised Korean syllable`);
  // The voice has no h-y diphone, and Korean weakens that h between voiced sounds.
  const onset = initial === "h" && glide === "y" ? [glide] : [initial, glide];
  return {
    onset: onset.filter((letter) => letter !== undefined).map(toPhoneName),
    vowel: toPhoneName(vowel),
    coda: final ? [toPhoneName(final)] : [],
    semitones: SEMITONES_BY_MARK[mark] ?? 0,
  };
}

export function parseLine(text: string): Syllable[] {
  return text.split(" ").map(parseSyllable);
}
