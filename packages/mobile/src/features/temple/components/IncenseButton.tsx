import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";

import { useVisit, useVisitState } from "../hooks/useVisit";

export function IncenseButton() {
  const { t } = useTranslation();
  const { offerIncense } = useVisit();
  const isLit = useVisitState("isIncenseLit");
  return (
    <View style={styles.container}>
      {isLit ? (
        <StatusPill tone="highlight" label={t("temple.incenseBurning")} testID="incense-burning" />
      ) : (
        <PillButton
          variant="floating"
          glyph="flame"
          label={t("temple.offerIncense")}
          onPress={() => offerIncense(Date.now())}
          testID="offer-incense"
        />
      )}
      <Announcement text={isLit ? t("temple.incenseBurning") : ""} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
