import type { ObservanceRow, RetreatRow } from "../tableTypes";

export const RAINS_RETREAT: RetreatRow = {
  id: "rains",
  startId: "rains-start",
  endId: "rains-end",
};

/** Returns the four weekly observance days under a tradition's own name for them. */
export function createUposathaRows<const Names extends Omit<ObservanceRow, "id">>(names: Names) {
  return [
    { id: "uposatha", day: 8, sets: ["four-uposathas"], ...names },
    { id: "uposatha", day: 15, sets: ["four-uposathas", "new-and-full-moon"], ...names },
    { id: "uposatha", day: 23, sets: ["four-uposathas"], ...names },
    { id: "uposatha", day: -1, sets: ["four-uposathas", "new-and-full-moon"], ...names },
  ] as const;
}
