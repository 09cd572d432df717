import { type ReactNode, useEffect, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACE } from "@/theme/tokens";

import { useCameraMoves } from "../hooks/useCameraMoves";
import { useGreatBell } from "../hooks/useGreatBell";
import { useScene } from "../hooks/useScene";
import { useSceneConditions } from "../hooks/useSceneConditions";
import { useVisit } from "../hooks/useVisit";
import { SceneCover } from "./SceneCover";
import { SceneGestures } from "./SceneGestures";
import { SceneNotice } from "./SceneNotice";
import { SceneView } from "./SceneView";
import { StatusBarScrim } from "./StatusBarScrim";
import { TempleDock } from "./TempleDock";
import { TempleToolbar } from "./TempleToolbar";

type TempleScreenProps = {
  isVisible: boolean;
  liveVisitorCount: number;
  toolbarButtons: ReactNode;
  renderBowControls: (onBow: () => void) => ReactNode;
  /** Receives the distance to the main hall's door, which is 0 inside the hall. */
  onHallDistanceChange: (distanceMetres: number) => void;
};

export function TempleScreen({
  isVisible,
  liveVisitorCount,
  toolbarButtons,
  renderBowControls,
  onHallDistanceChange,
}: TempleScreenProps) {
  const styles = useStyles();
  const { store, startBow } = useVisit();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [dockHeight, setDockHeight] = useState(0);
  const joystickActivation = useSharedValue(0);
  const { scene, status, setContext } = useScene(isVisible);
  const { fadeOpacity, walkTo, travelTo, setSeated } = useCameraMoves(scene !== null);
  const { logSwing, strikeBell } = useGreatBell();
  const visibleScene = isVisible ? scene : null;

  useSceneConditions(isVisible, liveVisitorCount);

  useEffect(() => {
    onHallDistanceChange(store.getState().hallDistanceMetres);
    return store.subscribe((state) => onHallDistanceChange(state.hallDistanceMetres));
  }, [store, onHallDistanceChange]);

  function walkToScreenPoint(x: number, y: number): void {
    const target = layout && scene?.pickGround(x / layout.width, y / layout.height);
    if (target) walkTo(target);
  }

  return (
    <View
      role="main"
      style={styles.screen}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      testID="temple-screen"
    >
      {layout && (
        <SceneView
          scene={scene}
          isVisible={isVisible}
          width={layout.width}
          height={layout.height}
          bellLogSwing={logSwing}
          onContextChange={setContext}
        />
      )}
      <SceneCover isSceneReady={scene !== null} fadeOpacity={fadeOpacity} />
      {visibleScene && <StatusBarScrim />}
      {visibleScene && (
        <SceneGestures
          joystickActivation={joystickActivation}
          minJoystickZoneHeight={dockHeight + SPACE.section}
          onTap={walkToScreenPoint}
        />
      )}
      <SafeAreaView edges={["top", "left", "right"]} style={styles.overlay}>
        <TempleToolbar onSelectPlace={travelTo}>{toolbarButtons}</TempleToolbar>
        <View style={styles.centre}>
          {!scene && <SceneNotice isLoading={status === "loading"} />}
        </View>
        <TempleDock
          canWalk={scene !== null}
          joystickActivation={joystickActivation}
          bowControls={renderBowControls(startBow)}
          onHeightChange={setDockHeight}
          onStrikeBell={strikeBell}
          onSeatedChange={setSeated}
        />
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  overlay: { flex: 1, gap: SPACE.sm, padding: SPACE.md, pointerEvents: "box-none" },
  centre: { flex: 1, overflow: "hidden", pointerEvents: "box-none" },
}));
