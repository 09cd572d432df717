const SCRIPTS_BY_LANGUAGE = {
  ar: "arabic",
  bn: "indic",
  bo: "tibetan",
  dz: "tibetan",
  he: "hebrew",
  hi: "indic",
  ja: "cjk",
  km: "khmer",
  ko: "cjk",
  lo: "lao",
  mr: "indic",
  my: "myanmar",
  ne: "indic",
  si: "sinhala",
  ta: "indic",
  th: "thai",
  zh: "cjk",
} as const;

type NonLatinLanguage = keyof typeof SCRIPTS_BY_LANGUAGE;

/** `latin` includes Cyrillic, which the same fonts cover. */
export type Script = (typeof SCRIPTS_BY_LANGUAGE)[NonLatinLanguage] | "latin";

export function getScript(languageTag: string): Script {
  if (languageTag.endsWith("-Latn")) return "latin";
  return SCRIPTS_BY_LANGUAGE[languageTag.split("-")[0] as NonLatinLanguage] ?? "latin";
}

export function getDirection(languageTag: string): "ltr" | "rtl" {
  const script = getScript(languageTag);
  return script === "arabic" || script === "hebrew" ? "rtl" : "ltr";
}
