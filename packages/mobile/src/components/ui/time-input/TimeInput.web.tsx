import { useState } from "react";

import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";
import { getFontStyle } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import type { TimeInputProps } from "./timeInputProps";

// datetimepicker renders nothing in browsers.
export function TimeInput({ label, value, onChange, testID }: TimeInputProps) {
  const { colors, scheme } = useTheme();
  // The input reports "" while its hour or minute is blank.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange(time: string): void {
    setIsIncomplete(time === "");
    if (time !== "") onChange(time);
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={isIncomplete ? "" : value}
      onChange={(event) => handleChange(event.currentTarget.value)}
      onBlur={() => setIsIncomplete(false)}
      data-testid={testID}
      style={{
        ...getFontStyle("label", "en"),
        boxSizing: "border-box",
        minHeight: CONTROL_SIZE.regular,
        maxWidth: "100%",
        paddingInline: SPACE.lg,
        border: "none",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.brandWash,
        color: colors.brand,
        colorScheme: scheme,
        fontSize: "1rem",
      }}
    />
  );
}
