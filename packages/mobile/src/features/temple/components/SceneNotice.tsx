import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Emblem } from "@/components/emblem/Emblem";
import { AppText } from "@/components/ui/app-text/AppText";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

const MIN_HEIGHT_FOR_EMBLEM = 260;

/** Takes the scene's place while it loads, and when it cannot be drawn. */
export function SceneNotice({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [height, setHeight] = useState(MIN_HEIGHT_FOR_EMBLEM);
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.notice}
    >
      {!isCompact && height >= MIN_HEIGHT_FOR_EMBLEM && <Emblem size={140} />}
      {isLoading ? (
        <Spinner />
      ) : (
        <AppText color="muted" align="center" testID="temple-unavailable">
          {t("temple.sceneUnavailable")}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: 280,
  },
});
