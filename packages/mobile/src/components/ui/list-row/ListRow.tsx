import type { ReactNode } from "react";

import { useLayout } from "@/hooks/useLayout";

import { AppPressable } from "../app-pressable/AppPressable";
import { Glyph } from "../glyph/Glyph";
import { RowContent, type RowContentProps } from "./RowContent";
import { useRowStyles } from "./useRowStyles";

type ListRowProps = RowContentProps & {
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** When set, the row is a radio option with a check mark instead of a chevron. */
  isSelected?: boolean;
  testID?: string;
};

export function ListRow({
  onPress,
  leading,
  trailing,
  isSelected,
  testID,
  ...content
}: ListRowProps) {
  const styles = useRowStyles();
  const { isCompact } = useLayout();
  const isOption = isSelected !== undefined;
  return (
    <AppPressable
      role={isOption ? "radio" : "button"}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <RowContent {...content} />
      {trailing}
      {isSelected && <Glyph name="check" color="brand" />}
      {!isOption && !isCompact && <Glyph name="chevron-right" size={18} color="outline" />}
    </AppPressable>
  );
}
