import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Emblem } from "@/components/emblem/Emblem";
import { AppText } from "@/components/ui/app-text/AppText";
import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

import { useEntitlement } from "../hooks/useEntitlement";
import { useIsOnline } from "../hooks/useIsOnline";

export function Banner() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const entitlement = useEntitlement();
  const isFocused = useIsFocused();
  if (!isFocused || !isOnline || !entitlement || entitlement.adFree) return null;
  return (
    <View style={styles.banner} testID="banner">
      {!isCompact && <Emblem size={32} />}
      <AppText variant="caption" color="muted" style={styles.text}>
        {t("subscription.banner")}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1, minWidth: 0 },
}));
