import { type Href, useNavigation, useRouter } from "expo-router";

/** `fallback` opens when there is no history, as after a deep link. */
export function useGoBack(fallback: Href): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // The second press of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  };
}
