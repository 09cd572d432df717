// Covers only the characters in this package's Chinese names and dates, matched by index.
const SIMPLIFIED = "农历闰节弥萨圣诞释观贤准结药蓝韦驮势兰龙树灯师达华严斋卫国";
const TRADITIONAL = "農曆閏節彌薩聖誕釋觀賢準結藥藍韋馱勢蘭龍樹燈師達華嚴齋衛國";

export function toTraditionalCharacters(text: string): string {
  return Array.from(
    text,
    (character) => TRADITIONAL[SIMPLIFIED.indexOf(character)] ?? character,
  ).join("");
}
