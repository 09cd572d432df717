import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip/ChipGroup";
import { Section } from "@/components/ui/section/Section";
import { useUpdateSettings } from "@/hooks/useSetting";
import type { TextItem } from "@/lib/texts/textItem";

import { useScriptOptions } from "../../hooks/useScriptOptions";

const PALI_SCRIPT_OPTIONS = [
  { value: "thai", label: "ไทย", language: "th" },
  { value: "lao", label: "ລາວ", language: "lo" },
  { value: "khmer", label: "ខ្មែរ", language: "km" },
  { value: "myanmar", label: "မြန်မာ", language: "my" },
  { value: "sinhala", label: "සිංහල", language: "si" },
  { value: "devanagari", label: "देवनागरी", language: "hi" },
] as const;

const READING_OPTIONS = [
  { value: "zh", label: "中文", language: "zh-Hant" },
  { value: "ko", label: "한국어", language: "ko" },
  { value: "ja", label: "日本語", language: "ja" },
  { value: "vi", label: "Tiếng Việt", language: "vi" },
] as const;

/** Offers only the choices that apply to the traditional words of `text`. */
export function ScriptPickers({ text }: { text: TextItem }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const options = useScriptOptions(text.collectionId);
  const hasOriginal = (tag: string) => text.body.some(({ original }) => original?.[tag]);
  return (
    <>
      {hasOriginal("pi") && (
        <Section title={t("texts.options.paliScript")}>
          <ChipGroup
            label={t("texts.options.paliScript")}
            options={[
              { value: "latin" as const, label: t("texts.options.latinScript") },
              ...PALI_SCRIPT_OPTIONS,
            ]}
            value={options.paliScript}
            onChange={(paliScript) => updateSettings({ paliScript })}
            testIDPrefix="pali-script"
          />
        </Section>
      )}
      {hasOriginal("zh-Hant") && (
        <Section title={t("texts.options.pronunciation")}>
          <ChipGroup
            label={t("texts.options.pronunciation")}
            options={[...READING_OPTIONS, { value: "none" as const, label: t("common.off") }]}
            value={options.chineseReading}
            onChange={(chineseReading) => updateSettings({ chineseReading })}
            testIDPrefix="chinese-reading"
          />
        </Section>
      )}
    </>
  );
}
