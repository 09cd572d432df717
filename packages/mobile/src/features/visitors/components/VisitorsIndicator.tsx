import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useServices } from "@/hooks/useRuntime";
import { useSetting } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { useLiveCount } from "../hooks/useLiveVisitors";
import { LiveVisitorsRow } from "./LiveVisitorsRow";
import { ResidentVisitorsRow } from "./ResidentVisitorsRow";

const GLYPH_SIZE = CONTROL_SIZE.regular / 2;

export function VisitorsIndicator() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { presence } = useServices();
  const isEnabled = useSetting("liveVisitors");
  const liveCount = useLiveCount();
  const countLabel = liveCount === null ? null : t("visitors.liveCount", { total: liveCount });

  return (
    <View>
      <AppPressable
        role="button"
        aria-label={countLabel ?? t("visitors.title")}
        onPress={() => setIsSheetOpen(true)}
        testID="temple-visitors"
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Glyph name="users" size={GLYPH_SIZE} color={countLabel ? "highlightText" : "text"} />
        {liveCount !== null && (
          <AppText variant="label" color="highlightText" style={styles.count}>
            {formatNumber(liveCount)}
          </AppText>
        )}
      </AppPressable>
      <Sheet isOpen={isSheetOpen} title={t("visitors.title")} onClose={() => setIsSheetOpen(false)}>
        <View>
          {presence && isEnabled && (
            <StatusPill
              label={countLabel ?? t("visitors.notConnected")}
              tone={countLabel ? "highlight" : "neutral"}
            />
          )}
          <LiveVisitorsRow />
          <ResidentVisitorsRow />
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: CONTROL_SIZE.regular,
    paddingHorizontal: (CONTROL_SIZE.regular - GLYPH_SIZE) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  pressed: { backgroundColor: colors.rule, transform: PRESSED_TRANSFORM },
  count: { paddingStart: SPACE.sm, paddingEnd: SPACE.xs },
}));
