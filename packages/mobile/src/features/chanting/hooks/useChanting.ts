import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/useRuntime";

import { getChantingController } from "../store/chantingController";

/** Starts the controller for the whole app, since private listening plays on every screen. */
export function usePrivateListening(): void {
  const runtime = useRuntime();
  const title = useTranslation().t("chanting.title");
  useEffect(() => getChantingController(runtime).setLockScreenTitle(title), [runtime, title]);
}

/** Returns the function that takes the user's distance from the main hall. */
export function useTempleChanting(isTempleVisible: boolean): (distanceMetres: number) => void {
  const controller = getChantingController(useRuntime());

  useEffect(() => {
    controller.setTempleVisible(isTempleVisible);
    return () => controller.setTempleVisible(false);
  }, [controller, isTempleVisible]);

  return controller.setHallDistance;
}
