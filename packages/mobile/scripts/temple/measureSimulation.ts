// Runs under `node --jitless` and prints CPU times as JSON.
import { getCpuTimeMs } from "../../../../scripts/cpuTime";
import { VIEWPOINTS } from "../../src/features/temple/data/places";
import { createWalker } from "../../src/features/temple/lib/navigation/createWalker";
import { findPath } from "../../src/features/temple/lib/navigation/findPath";
import { buildWorld } from "../../src/features/temple/scene/buildWorld";
import { createBusiestFrame } from "../../test/support/templeLoad";

const STEP_COUNT = 10_000;
const STEP_SECONDS = 1 / 60;

function measureCpu<Result>(operation: () => Result): { result: Result; milliseconds: number } {
  const startMs = getCpuTimeMs();
  const result = operation();
  return { result, milliseconds: getCpuTimeMs() - startMs };
}

function getRetainedBytes(): number {
  globalThis.gc!();
  return process.memoryUsage().heapUsed;
}

function measureBuild() {
  const steps = buildWorld();
  const stepTimes: number[] = [];
  for (;;) {
    const { result, milliseconds } = measureCpu(() => steps.next());
    stepTimes.push(milliseconds);
    if (result.done) return { world: result.value, stepTimes };
  }
}

const { world, stepTimes } = measureBuild();
const walker = createWalker();
const frame = createBusiestFrame(walker.camera);

/** Walks in a wide circle, so that many steps slide along an obstacle. */
function simulateSteps(): void {
  walker.setJoystick(0, 1);
  for (let step = 0; step < STEP_COUNT; step++) {
    walker.rotateView(0.002, 0);
    walker.step(STEP_SECONDS);
    walker.getZone();
    frame.elapsedSeconds += STEP_SECONDS;
    frame.localHour += STEP_SECONDS / 3600;
    world.update(frame);
  }
}

simulateSteps();
const retainedBytes = getRetainedBytes();
const simulation = measureCpu(simulateSteps);
const heapGrowthBytes = getRetainedBytes() - retainedBytes;
const viewpoints = Object.values(VIEWPOINTS);
const pathTimes = viewpoints.flatMap((start) =>
  viewpoints.map((target) => measureCpu(() => findPath(start, target)).milliseconds),
);

console.log(
  JSON.stringify({
    "build the scene, ms": { measured: stepTimes.reduce((sum, time) => sum + time), budget: 1000 },
    "longest build step, ms": { measured: Math.max(...stepTimes) },
    "simulation step, ms": { measured: simulation.milliseconds / STEP_COUNT, budget: 2 },
    "heap growth per step, bytes": { measured: heapGrowthBytes / STEP_COUNT },
    "slowest path search, ms": { measured: Math.max(...pathTimes) },
  }),
);
