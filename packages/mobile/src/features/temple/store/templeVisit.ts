import { createStore } from "zustand/vanilla";

import type { ZoneId } from "@/lib/zones";
import { defineRuntimeSingleton } from "@/store/appRuntime";

import { MAIN_HALL } from "../data/sitePlan";
import { createWalker } from "../lib/navigation/createWalker";
import { containsPoint, type Point } from "../lib/planGeometry";
import { createFrameState, type FrameState } from "../scene/frameState";

const TURN_RADIANS_PER_SECOND = 1.6;
const SKIP_STEP_SECONDS = 0.25;
/** Rounding limits how often a walk notifies subscribers. */
const DISTANCE_STEP_METRES = 0.5;
export const INCENSE_BURN_MS = 3_600_000;

export type VisitState = {
  zone: ZoneId;
  /** The place being travelled to, until its zone is entered. */
  destination: ZoneId | null;
  /** 0 inside the main hall. */
  hallDistanceMetres: number;
  isSeated: boolean;
  isIncenseLit: boolean;
  isSceneLoading: boolean;
};

export type TempleVisit = ReturnType<typeof createTempleVisit>;

/** The user's visit. Per-frame values live in `frame`, and `store` holds only what changes rarely. */
export function createTempleVisit() {
  const walker = createWalker();
  const frame = createFrameState(walker.camera);
  const store = createStore<VisitState>(() => ({
    zone: walker.getZone(),
    destination: null,
    hallDistanceMetres: getHallDistance(),
    isSeated: false,
    isIncenseLit: false,
    isSceneLoading: false,
  }));
  let destination: ZoneId | null = null;
  let turnAxis = 0;
  let incenseEndsAtMs = 0;
  let areFramesFast = false;

  function getHallDistance(): number {
    if (containsPoint(MAIN_HALL, walker.camera.x, walker.camera.z)) return 0;
    return Math.round(walker.getDistanceToHallDoor() / DISTANCE_STEP_METRES) * DISTANCE_STEP_METRES;
  }

  function publishState(): void {
    const zone = walker.getZone();
    const hallDistanceMetres = getHallDistance();
    const isSeated = walker.isSeated();
    if (zone === destination || !walker.isFollowingRoute()) destination = null;

    frame.walkTarget = walker.getWalkTarget();
    const state = store.getState();
    const isUnchanged =
      zone === state.zone &&
      destination === state.destination &&
      hallDistanceMetres === state.hallDistanceMetres &&
      isSeated === state.isSeated;
    if (!isUnchanged) store.setState({ zone, destination, hallDistanceMetres, isSeated });
  }

  function setIncenseLit(isIncenseLit: boolean): void {
    frame.secondsSinceIncenseLit = isIncenseLit ? 0 : null;
    store.setState({ isIncenseLit });
  }

  function skipToRouteEnd(): void {
    while (walker.isFollowingRoute()) walker.step(SKIP_STEP_SECONDS);
  }

  return {
    store,
    frame: frame as Readonly<FrameState>,
    rotateView: walker.rotateView,
    setSceneLoading: (isSceneLoading: boolean) => store.setState({ isSceneLoading }),
    setFramesFast(areFast: boolean): void {
      areFramesFast = areFast;
    },
    /** Skipped on a slow device, where the camera's dip would delay the next tap. */
    startBow(): void {
      if (areFramesFast && !frame.isMotionReduced) walker.startBow();
    },
    updateFrame(changes: Partial<FrameState>): void {
      Object.assign(frame, changes);
    },
    /** Each axis is -1 to 1 and holds until the next call. Positive `turn` is to the left. */
    setAxes(right: number, forward: number, turn = 0): void {
      walker.setJoystick(right, forward);
      turnAxis = turn;
    },
    step(deltaSeconds: number, bellLogSwing: number): void {
      if (turnAxis !== 0) walker.rotateView(turnAxis * TURN_RADIANS_PER_SECOND * deltaSeconds, 0);
      walker.step(deltaSeconds);
      frame.elapsedSeconds += deltaSeconds;
      frame.secondsSinceBellStrike += deltaSeconds;
      if (frame.secondsSinceIncenseLit !== null) frame.secondsSinceIncenseLit += deltaSeconds;
      frame.bellLogSwing = bellLogSwing;
      publishState();
    },
    walkTo(target: Point, isInstant: boolean): void {
      destination = null;
      walker.walkTo(target);
      if (isInstant) {
        skipToRouteEnd();
        walker.setSeated(false, true);
      }
      publishState();
    },
    travelTo(zone: ZoneId, isInstant: boolean): void {
      destination = zone;
      if (isInstant) walker.jumpTo(zone);
      else walker.travelTo(zone);
      publishState();
    },
    setSeated(isSeated: boolean, isInstant: boolean): void {
      walker.setSeated(isSeated, isInstant);
      publishState();
    },
    /** Completes any route, for when no more steps will follow. */
    finishRoute(): void {
      skipToRouteEnd();
      publishState();
    },
    offerIncense(nowMs: number): void {
      incenseEndsAtMs = nowMs + INCENSE_BURN_MS;
      setIncenseLit(true);
    },
    /** Applies the wall clock to the lighting and the incense. */
    setClock(now: Date): void {
      frame.localHour = now.getHours() + now.getMinutes() / 60 + now.getSeconds() / 3600;
      if (store.getState().isIncenseLit && now.getTime() >= incenseEndsAtMs) setIncenseLit(false);
    },
  };
}

export const getTempleVisit = defineRuntimeSingleton(createTempleVisit);
