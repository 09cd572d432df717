import { createStandardRouterNavigator, Redirect, TabRouter } from "expo-router";
import { useStore } from "zustand";

import { useRuntime } from "@/hooks/useRuntime";

import { TABS } from "./tabs";
import { type PreloadingProps, TabView } from "./TabView";

const Tabs = createStandardRouterNavigator(TabView, TabRouter, {
  createProps: ({ state, dispatchSync }) => ({
    // `dispatch` would queue the action for a later render, and the previous tab would flash.
    focusTab: (name: string) =>
      dispatchSync({ type: "NAVIGATE", payload: { name }, target: state.key }),
    preloadTab: (name: string) => dispatchSync({ type: "PRELOAD", payload: { name } }),
  }),
});

export function TabNavigator({ isPreloadingPaused }: PreloadingProps) {
  // Unreadable settings are not a first launch, so they do not restart onboarding.
  const needsOnboarding = useStore(
    useRuntime().settings.store,
    ({ isLoaded, value }) => isLoaded && !value.hasOnboarded,
  );

  if (needsOnboarding) return <Redirect href="/onboarding" />;
  return (
    <Tabs isPreloadingPaused={isPreloadingPaused}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
