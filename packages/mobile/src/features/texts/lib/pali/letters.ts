/** The consonants in the traditional order, which every script's table follows. */
const CONSONANTS =
  "k kh g gh ṅ c ch j jh ñ ṭ ṭh ḍ ḍh ṇ t th d dh n p ph b bh m y r l v s h ḷ".split(" ");
export const VOWELS = ["a", "ā", "i", "ī", "u", "ū", "e", "o"];

/** The source of a regular expression for one consonant. An aspirate such as `kh` is one. */
export const CONSONANT_SOURCE = "(?:[kgcjṭḍtdpb](?:h|(?!h))|[ṅñṇnmyrlvshḷ])";
export const VOWEL_SOURCE = `[${VOWELS.join("")}]`;

const CONSONANT_PATTERN = new RegExp(CONSONANT_SOURCE, "g");

/** Replaces each consonant of `cluster` with the letter at its index in `letters`. */
export function mapConsonants(cluster: string, letters: string): string[] {
  const consonants = cluster.match(CONSONANT_PATTERN) ?? [];
  return consonants.map((consonant) => letters.charAt(CONSONANTS.indexOf(consonant)));
}
