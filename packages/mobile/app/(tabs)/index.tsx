import { useIsFocused } from "expo-router";

import { HallBowControls } from "@/features/bows/components/HallBowControls";
import { ChantingButton } from "@/features/chanting/components/ChantingButton";
import { useTempleChanting } from "@/features/chanting/hooks/useChanting";
import { ActiveGuidedCard } from "@/features/guided/components/ActiveGuidedCard";
import { TempleScreen } from "@/features/temple/components/TempleScreen";
import { useVisitState } from "@/features/temple/hooks/useVisit";
import { ActiveSitCard } from "@/features/timer/components/ActiveSitCard";
import { VisitorsIndicator } from "@/features/visitors/components/VisitorsIndicator";
import { useHeartbeats, useLiveCount } from "@/features/visitors/hooks/useLiveVisitors";
import { useIsForeground } from "@/hooks/useIsForeground";

export default function TempleRoute() {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const setHallDistance = useTempleChanting(isVisible);
  const liveCount = useLiveCount();
  useHeartbeats(useVisitState("zone"), isVisible);

  return (
    <TempleScreen
      isVisible={isVisible}
      liveVisitorCount={liveCount ?? 0}
      toolbarButtons={
        <>
          <ChantingButton />
          <VisitorsIndicator />
          {isVisible && <ActiveSitCard isFloating />}
          {isVisible && <ActiveGuidedCard isFloating />}
        </>
      }
      renderBowControls={(onBow) => <HallBowControls onBow={onBow} />}
      onHallDistanceChange={setHallDistance}
    />
  );
}
