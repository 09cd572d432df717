import { Redirect } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useStore } from "zustand";

import { BottomNav } from "@/components/ui/bottom-nav/BottomNav";
import { useRuntime } from "@/hooks/useRuntime";

// In a browser, inactive tabs would otherwise stay painted and reachable by keyboard.
enableScreens();

const TABS = [
  { routeName: "index", screen: "temple", glyph: "temple" },
  { routeName: "calendar", screen: "calendar", glyph: "calendar-days" },
  { routeName: "practice", screen: "practice", glyph: "lotus" },
  { routeName: "texts", screen: "texts", glyph: "book-open" },
  { routeName: "more", screen: "more", glyph: "ellipsis" },
] as const;

// These render in the background once start-up is over. Texts would parse a file, so it stays lazy.
const PRELOADED_ROUTE_NAMES = ["calendar", "practice", "more"];
const PRELOAD_DELAY_MS = 3000;

function TabNavigatorBar({ state, navigateToTab }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = TABS.flatMap(({ routeName, screen, glyph }) => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return [];
    return {
      label: t(`common.screens.${screen}`),
      glyph,
      isSelected: route === state.routes[state.index],
      onPress: () => navigateToTab(route.key),
      testID: `tab-${screen}`,
    };
  });
  return <BottomNav tabs={tabs} />;
}

export function TabNavigator() {
  // Unreadable settings are not a first launch, so they do not restart onboarding.
  const needsOnboarding = useStore(
    useRuntime().settings.store,
    ({ isLoaded, value }) => isLoaded && !value.hasOnboarded,
  );
  const [preloadedRouteNames, setPreloadedRouteNames] = useState<string[]>([]);

  useEffect(() => {
    const preloadRoutes = () =>
      startTransition(() => setPreloadedRouteNames(PRELOADED_ROUTE_NAMES));
    const timeout = setTimeout(preloadRoutes, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (needsOnboarding) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      // Detaching a view on Android destroys the temple's GL context.
      detachInactiveScreens={Platform.OS !== "android"}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabNavigatorBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{ lazy: !preloadedRouteNames.includes(routeName) }}
        />
      ))}
    </Tabs>
  );
}
