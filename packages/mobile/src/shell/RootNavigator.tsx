import { LocaleProvider, Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { getDirection } from "@/i18n/scripts";
import { useLanguage } from "@/i18n/useLanguage";
import { useTheme } from "@/theme/useTheme";

import { SnackHost } from "./SnackHost";
import { StorageNotice } from "./StorageNotice";
import { useBrowserTabSync } from "./useBrowserTabSync";
import { useReloadOnTimeZoneChange } from "./useReloadOnTimeZoneChange";
import { useSpaceKeyActivation } from "./useSpaceKeyActivation";

export function RootNavigator() {
  const { colors } = useTheme();
  const direction = getDirection(useLanguage());
  useSpaceKeyActivation();
  useBrowserTabSync();
  useReloadOnTimeZoneChange();
  useEffect(() => hideSplashScreen(), []);
  return (
    <LocaleProvider direction={direction}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
      <StorageNotice />
      <SnackHost />
    </LocaleProvider>
  );
}
