import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Emblem } from "@/components/emblem/Emblem";
import { AppText } from "@/components/ui/app-text/AppText";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

/** Takes the scene's place while it loads, and when it cannot be drawn. */
export function SceneNotice({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View style={styles.notice}>
      {!isCompact && <Emblem size={140} />}
      {isLoading ? (
        <Spinner />
      ) : (
        <AppText color="muted" align="center" testID="temple-unavailable">
          {t("temple.sceneUnavailable")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", gap: SPACE.sm, margin: "auto", maxWidth: 280 },
});
