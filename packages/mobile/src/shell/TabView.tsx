import {
  type NavigatorContentProps,
  unstable_useReconcileTabHistory as useReconcileTabHistory,
} from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { BottomNav } from "@/components/ui/bottom-nav/BottomNav";
import { BottomNavTab } from "@/components/ui/bottom-nav/BottomNavTab";
import { HideableView } from "@/components/ui/hideable-view/HideableView";

import { PendingTab } from "./PendingTab";
import { TABS } from "./tabs";

export type PreloadingProps = { isPreloadingPaused: boolean };

type TabActions = {
  focusTab: (routeName: string) => void;
  preloadTab: (routeName: string) => void;
};
type TabViewProps = NavigatorContentProps<
  object,
  Record<string, never>,
  PreloadingProps,
  TabActions
>;
type TabScreenProps = { descriptor: TabViewProps["descriptors"][string]; isHidden: boolean };

const PRELOAD_INTERVAL_MS = 100;

/** A component of its own, so that React Compiler skips the screen when only visibility changes. */
function TabScreen({ descriptor, isHidden }: TabScreenProps) {
  return (
    <HideableView isHidden={isHidden} style={StyleSheet.absoluteFill}>
      {descriptor.render()}
    </HideableView>
  );
}

export function TabView({
  state,
  descriptors,
  isPreloadingPaused,
  focusTab,
  preloadTab,
}: TabViewProps) {
  const { t } = useTranslation();
  const [pressedRouteName, setPressedRouteName] = useState<string | null>(null);
  const visibleRouteName = pressedRouteName ?? state.routes[state.index]!.name;
  const unmountedTabs = TABS.filter(
    (tab) => !state.routes.some(({ name }) => name === tab.routeName),
  );
  const pendingTab = unmountedTabs.find(({ routeName }) => routeName === visibleRouteName);
  useReconcileTabHistory();

  function selectTab(routeName: string): void {
    Keyboard.dismiss();
    // The tab is painted before the router's slower update. That update is not a transition,
    // because a navigation that overtook it would add its browser history entry twice.
    setPressedRouteName(routeName);
    requestAnimationFrame(() => {
      focusTab(routeName);
      setPressedRouteName((name) => (name === routeName ? null : name));
    });
  }

  // Tabs render in the background, one at a time. The temple is built only when it is opened.
  const nextPreloadName = unmountedTabs.find(({ screen }) => screen !== "temple")?.routeName;
  const preloadNextTab = useEffectEvent(() => nextPreloadName && preloadTab(nextPreloadName));

  useEffect(() => {
    if (isPreloadingPaused) return;
    const timeout = setTimeout(() => preloadNextTab(), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [nextPreloadName, isPreloadingPaused]);

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {state.routes.map(({ key, name }) => (
          <TabScreen
            key={key}
            descriptor={descriptors[key]!}
            isHidden={name !== visibleRouteName}
          />
        ))}
        {pendingTab && <PendingTab screen={pendingTab.screen} />}
      </View>
      <BottomNav>
        {TABS.map(({ routeName, screen, glyph }) => (
          <BottomNavTab
            key={routeName}
            value={routeName}
            label={t(`common.screens.${screen}`)}
            glyph={glyph}
            isSelected={routeName === visibleRouteName}
            onSelect={selectTab}
            testID={`tab-${screen}`}
          />
        ))}
      </BottomNav>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });
