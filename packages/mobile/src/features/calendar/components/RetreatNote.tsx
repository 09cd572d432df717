import type { Retreat } from "@pinegate/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Glyph } from "@/components/ui/glyph/Glyph";
import { RowContent } from "@/components/ui/list-row/RowContent";
import { useFormatters } from "@/i18n/useFormatters";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

export function RetreatNote({ retreat }: { retreat: Retreat }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const dateRange = t("calendar.dateRange", {
    from: formatDate(retreat.from, "dayMonth"),
    to: formatDate(retreat.to, "dayMonth"),
  });
  return (
    <View style={styles.note} testID="retreat">
      <Glyph name="temple" size={24} color="brand" />
      <RowContent
        title={t(retreat.nameKey)}
        detail={retreat.provisional ? `${dateRange} · ${t("calendar.calculated")}` : dateRange}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
}));
