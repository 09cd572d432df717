import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { useDocument } from "@/hooks/useDocument";
import { SPACE } from "@/theme/tokens";

import { useVisitState } from "../hooks/useVisit";
import { HAS_WALKED_DOCUMENT } from "../store/walkingHint";

export function WalkingHint() {
  const { t } = useTranslation();
  const { value: hasWalked, isLoaded, update } = useDocument(HAS_WALKED_DOCUMENT);
  const isAtGate = useVisitState("zone") === "gate";

  useEffect(() => {
    if (!isAtGate && !hasWalked) void update(() => true);
  }, [isAtGate, hasWalked, update]);

  if (!isLoaded || hasWalked || !isAtGate) return null;
  return (
    <Panel style={styles.hint}>
      <AppText variant="caption">{t("temple.walkingHint")}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, alignSelf: "center", paddingVertical: SPACE.md, pointerEvents: "none" },
});
