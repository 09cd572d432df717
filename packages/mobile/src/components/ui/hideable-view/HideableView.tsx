import { StyleSheet, View } from "react-native";

import type { HideableViewProps } from "./hideableViewProps";

export function HideableView({ isHidden, style, children }: HideableViewProps) {
  return (
    // Flattening a visible view would reparent its children, which destroys a GL context on Android.
    <View collapsable={false} aria-hidden={isHidden} style={[style, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
