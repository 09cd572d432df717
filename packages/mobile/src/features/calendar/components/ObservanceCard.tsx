import { getNativeLanguageTag, type Observance } from "@pinegate/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { InfoNote } from "@/components/ui/info-note/InfoNote";
import { Panel } from "@/components/ui/panel/Panel";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useLanguage } from "@/i18n/useLanguage";
import { SPACE } from "@/theme/tokens";

import { KIND_STYLES } from "../data/kindStyles";
import { listDateNotes } from "../lib/listDateNotes";
import { ObservanceBadge } from "./ObservanceBadge";

export function ObservanceCard({ observance }: { observance: Observance }) {
  const { t } = useTranslation();
  const { id, traditionId, kind, nameKey, aboutKey, nativeName, provisional } = observance;
  const name = t(nameKey);
  const nativeLanguage = getNativeLanguageTag(traditionId);
  const isTranslated = useLanguage() !== nativeLanguage;
  return (
    <Panel testID={`observance-${id}`}>
      <View style={styles.header}>
        <ObservanceBadge kind={kind} />
        <View style={styles.names}>
          <AppText role="heading" aria-level={2} variant="subheading" style={styles.name}>
            {name}
          </AppText>
          {isTranslated && nativeName !== null && nativeName !== name && (
            <AppText color="muted" language={nativeLanguage} style={styles.name}>
              {nativeName}
            </AppText>
          )}
        </View>
      </View>
      <AppText>{t(aboutKey)}</AppText>
      <View style={styles.pills}>
        <StatusPill tone={KIND_STYLES[kind].tone} label={t(`calendar.kinds.${kind}`)} />
        {provisional && <StatusPill tone="neutral" label={t("calendar.calculated")} />}
      </View>
      {listDateNotes(observance, t).map((note) => (
        <InfoNote key={note} text={note} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  names: { flex: 1, alignItems: "flex-start" },
  name: { maxWidth: "100%" },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
