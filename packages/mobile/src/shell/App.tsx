import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RuntimeContext } from "@/hooks/useRuntime";
import type { AppRuntime } from "@/store/appRuntime";
import { FONT_FILES } from "@/theme/fontFiles";

import { ColorSchemeProvider } from "./ColorSchemeProvider";
import { LanguageProvider } from "./LanguageProvider";

const routeContext = require.context("../../app");

void preventAutoHideAsync();

/**
 * `runtime` must outlive this component. Android remounts it with each new activity, while the
 * process and a running sit's audio continue.
 */
export function App({ runtime }: { runtime: AppRuntime }) {
  const [hasReadSettings, setHasReadSettings] = useState(false);
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void runtime.settings.load().then(() => setHasReadSettings(true));
    void runtime.recorder.recoverDrafts();
  }, [runtime]);

  if (!hasReadSettings || !(hasLoadedFonts || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <ColorSchemeProvider>
          <LanguageProvider>
            <ExpoRoot context={routeContext} />
          </LanguageProvider>
        </ColorSchemeProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
