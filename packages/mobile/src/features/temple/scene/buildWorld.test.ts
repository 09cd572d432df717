import { describe, expect, it } from "vitest";

import { runInSlices } from "@/lib/runInSlices";

import { createBusiestFrame, TEMPLE_BUDGET } from "../../../../test/support/templeLoad";
import { RESIDENT_ROUTES } from "../data/visitorRoutes";
import { createWalker } from "../lib/navigation/createWalker";
import { buildWorld } from "./buildWorld";
import type { FrameState } from "./frameState";
import { LOG } from "./structures/greatBell";
import { InstancedMesh, Mesh, type ShaderMaterial, Vector3 } from "./three";

const world = await runInSlices(buildWorld());

/** Ignores frustum culling, so the result bounds every possible view. */
function getVisibleMeshes(overrides: Partial<FrameState> = {}): Mesh[] {
  world.update({ ...createBusiestFrame(createWalker().camera), ...overrides });
  const meshes: Mesh[] = [];
  world.scene.traverseVisible((object) => {
    if (object instanceof Mesh) meshes.push(object);
  });
  return meshes;
}

function countTriangles(mesh: Mesh): number {
  return (mesh.geometry.index!.count / 3) * (mesh instanceof InstancedMesh ? mesh.count : 1);
}

function countVisitors(overrides: Partial<FrameState>): number {
  return getVisibleMeshes(overrides).filter(
    ({ material }) => "postureBlend" in (material as ShaderMaterial).uniforms,
  ).length;
}

describe("the whole scene", () => {
  it("fits the draw call budget", () => {
    expect(getVisibleMeshes().length).toBeLessThanOrEqual(TEMPLE_BUDGET.drawCalls);
  });

  it("fits the triangle budget", () => {
    expect(
      getVisibleMeshes().reduce((sum, mesh) => sum + countTriangles(mesh), 0),
    ).toBeLessThanOrEqual(TEMPLE_BUDGET.triangles);
  });

  it("has only finite vertex data", () => {
    const invalidMeshes = getVisibleMeshes().filter(
      ({ geometry }) => !geometry.getAttribute("position").array.every(Number.isFinite),
    );
    expect(invalidMeshes).toHaveLength(0);
  });
});

describe("visitors", () => {
  it.each([
    [0, 0],
    [5, 5],
    [12, 12],
    [500, 12],
  ])("a live count of %i draws %i", (liveVisitorCount, expected) => {
    expect(countVisitors({ liveVisitorCount, hasResidents: false })).toBe(expected);
  });

  it("residents stay when nobody is live", () => {
    expect(countVisitors({ liveVisitorCount: 0 })).toBe(RESIDENT_ROUTES.length);
  });
});

it.each([
  { isFestival: false },
  { secondsSinceIncenseLit: null },
  { walkTarget: undefined },
  { localHour: 12 },
])("draws less with %o", (overrides) => {
  expect(getVisibleMeshes(overrides).length).toBeLessThan(getVisibleMeshes().length);
});

it("a full swing carries the log across the gap to the bell", () => {
  const getDepths = (bellLogSwing: number) =>
    getVisibleMeshes({ bellLogSwing }).map((mesh) => mesh.getWorldPosition(new Vector3()).z);
  const restingDepths = getDepths(0);
  const displacements = getDepths(1).map((z, index) => restingDepths[index]! - z);
  expect(Math.max(...displacements)).toBeCloseTo(LOG.gap);
});
