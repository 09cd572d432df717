/** On iOS and Android, a Pressable already calls `onPress` as the touch ends. */
export function useTouchPress(_onPress: () => void, _isDisabled?: boolean) {
  return {};
}
