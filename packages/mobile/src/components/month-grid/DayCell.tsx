import { type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";

import type { Mark } from "../marks/mark";
import { MARKS_PADDING } from "../marks/WeekMarks";
import { AppText } from "../ui/app-text/AppText";
import { CellButton } from "./CellButton";

export type DayCellContent = {
  /** Drawn below the day number. */
  caption?: ReactNode;
  /** Drawn by the week, over the bottom of the cell. */
  marks: Mark[];
  /** Spoken after the date. */
  descriptions: string[];
  tint?: "brandWash" | "highlightWash";
};

type DayCellProps = {
  date: IsoDate;
  content: DayCellContent;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
  testID: string;
};

export function DayCell({ date, content, isToday, isSelected, onPress, testID }: DayCellProps) {
  const { t } = useTranslation();
  const { formatDate, formatDigits } = useFormatters();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const labelParts = [
    formatDate(date, "full"),
    ...(isToday ? [t("common.today")] : []),
    ...content.descriptions,
  ];
  return (
    <CellButton
      label={labelParts.join(", ")}
      onPress={() => onPress(date)}
      testID={testID}
      style={({ pressed }) => [
        styles.cell,
        !content.caption && styles.centred,
        content.tint && styles[content.tint],
        isSelected && styles.selected,
        isToday && styles.today,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant={isCompact ? "tinyBold" : "label"}
        color={isToday ? "brand" : "text"}
        align="center"
      >
        {formatDigits(parseIsoDate(date).day)}
      </AppText>
      {content.caption}
    </CellButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    minHeight: CONTROL_SIZE.regular,
    marginHorizontal: 1,
    paddingTop: SPACE.xs,
    paddingBottom: MARKS_PADDING,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: "transparent",
  },
  centred: { justifyContent: "center" },
  brandWash: { backgroundColor: colors.brandWash },
  highlightWash: { backgroundColor: colors.highlightWash },
  selected: { borderColor: colors.highlight },
  today: { borderColor: colors.brand },
  pressed: { backgroundColor: colors.rule },
}));
