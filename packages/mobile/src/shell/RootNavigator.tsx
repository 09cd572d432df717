import { LocaleProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { getDirection } from "@/i18n/scripts";
import { useLanguage } from "@/i18n/useLanguage";

import { ScreenStack } from "./ScreenStack";
import { SnackHost } from "./SnackHost";
import { StorageNotice } from "./StorageNotice";
import { useBrowserTabSync } from "./useBrowserTabSync";
import { useReloadOnTimeZoneChange } from "./useReloadOnTimeZoneChange";
import { useSpaceKeyActivation } from "./useSpaceKeyActivation";

export function RootNavigator() {
  const direction = getDirection(useLanguage());
  useSpaceKeyActivation();
  useBrowserTabSync();
  useReloadOnTimeZoneChange();
  useEffect(() => hideSplashScreen(), []);
  return (
    <LocaleProvider direction={direction}>
      <ScreenStack />
      <StorageNotice />
      <SnackHost />
    </LocaleProvider>
  );
}
