import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";

export const useRowStyles = createThemedStyles(({ colors }) => ({
  // The negative margin lets the pressed fill extend past the text without indenting it.
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: CONTROL_SIZE.large,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
  },
  pressed: { backgroundColor: colors.well },
}));
