import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useLanguage } from "@/i18n/useLanguage";
import type { CatalogueEntry } from "@/lib/texts/textItem";

/** Appears when any of `entries` has no translation in the app's language. */
export function FallbackLabel({ entries }: { entries: CatalogueEntry[] }) {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  if (entries.every(({ language }) => language === appLanguage)) return null;
  return (
    <View style={styles.label}>
      <StatusPill tone="highlight" label={t("texts.shownInEnglish")} testID="texts-fallback" />
    </View>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: "100%" } });
