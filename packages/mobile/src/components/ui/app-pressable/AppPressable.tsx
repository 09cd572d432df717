import { Pressable, type PressableProps } from "react-native";

import { usePressHandlers } from "./usePressHandlers";

export type AppPressableProps = Omit<PressableProps, "onPress" | "disabled"> & {
  onPress: () => void;
  disabled?: boolean;
};

/** A Pressable that ignores the second half of a double tap that began on another one. */
export function AppPressable({ onPress, disabled = false, ...props }: AppPressableProps) {
  const pressHandlers = usePressHandlers(onPress, disabled);
  // oxlint-disable-next-line react/forbid-elements -- This is the wrapper that the rule names.
  return <Pressable {...props} {...pressHandlers} />;
}
