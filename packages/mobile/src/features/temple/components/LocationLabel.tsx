import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { AppText } from "@/components/ui/app-text/AppText";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";

import { useVisitState } from "../hooks/useVisit";

export function LocationLabel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoneName = t(`temple.zones.${useVisitState("zone")}`);
  const isTravelling = useVisitState("destination") !== null;
  return (
    <View style={styles.pill}>
      <Glyph name={isTravelling ? "footprints" : "map-pin"} size={18} color="brand" />
      <AppText
        role="heading"
        aria-level={1}
        variant="label"
        style={styles.name}
        testID="temple-location"
      >
        {zoneName}
      </AppText>
      <Announcement text={isTravelling ? "" : zoneName} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: CONTROL_SIZE.regular,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  name: { flexShrink: 1, minWidth: 0 },
}));
