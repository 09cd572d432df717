import type { ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import { getFirstDate, type IsoMonth } from "@/lib/isoMonth";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";

import { ChangeAnnouncement } from "../change-announcement/ChangeAnnouncement";
import { AppPressable } from "../ui/app-pressable/AppPressable";
import { AppText } from "../ui/app-text/AppText";
import { Glyph } from "../ui/glyph/Glyph";

type MonthTitleProps = {
  month: IsoMonth;
  subtitle: ReactNode;
  onPress?: () => void;
  testID: string;
};

export function MonthTitle({ month, subtitle, onPress, testID }: MonthTitleProps) {
  const { formatDate } = useFormatters();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const title = formatDate(getFirstDate(month), "monthYear");
  const content = (
    <>
      <View style={styles.row}>
        <AppText
          role="heading"
          aria-level={2}
          variant={isCompact ? "captionBold" : "subheading"}
          align="center"
          style={styles.text}
          testID={testID}
        >
          {title}
        </AppText>
        {onPress && <Glyph name="chevron-down" size={16} color="muted" />}
      </View>
      {subtitle}
    </>
  );

  return (
    <>
      {onPress ? (
        <AppPressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.title}>{content}</View>
      )}
      <ChangeAnnouncement value={month} text={title} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: {
    flex: 1,
    justifyContent: "center",
    minHeight: CONTROL_SIZE.regular,
    borderRadius: RADIUS.field,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.xs },
  text: { flexShrink: 1, minWidth: 0 },
  pressed: { backgroundColor: colors.well },
}));
