import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";
import { NotoSans_800ExtraBold } from "@expo-google-fonts/noto-sans/800ExtraBold";
import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { Uchen_400Regular } from "@expo-google-fonts/uchen/400Regular";

export const FONT_FILES = {
  NotoSans_400Regular,
  NotoSans_700Bold,
  NotoSans_800ExtraBold,
  NotoSerif_400Regular,
  Uchen_400Regular,
};
