import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { RowContent, type RowContentProps } from "./RowContent";
import { useRowStyles } from "./useRowStyles";

type ToggleRowProps = RowContentProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
};

export function ToggleRow({ isOn, onChange, testID, ...content }: ToggleRowProps) {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      testID={testID}
      style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 44, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.panel },
}));
