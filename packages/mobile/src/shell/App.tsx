import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RuntimeContext } from "@/hooks/useRuntime";
import type { Services } from "@/services/services";
import { createAppRuntime } from "@/store/appRuntime";
import { FONT_FILES } from "@/theme/fontFiles";

import { ColorSchemeProvider } from "./ColorSchemeProvider";
import { LanguageProvider } from "./LanguageProvider";

const routeContext = require.context("../../app");

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createAppRuntime(services));
  const [hasReadSettings, setHasReadSettings] = useState(false);
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void runtime.settings.synchronize().then(() => setHasReadSettings(true));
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
