import { useVisitState } from "@/features/temple/hooks/useVisit";
import { TabNavigator } from "@/shell/TabNavigator";

export default function TabsLayout() {
  return <TabNavigator isPreloadingPaused={useVisitState("isSceneLoading")} />;
}
