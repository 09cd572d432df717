export type RoundProgress = { count: number; roundCount: number };

/** Splits `totalCount` into completed rounds and the count of the current round. */
export function getRoundProgress(totalCount: number, goal: number | null): RoundProgress {
  if (goal === null) return { count: totalCount, roundCount: 0 };
  return { count: totalCount % goal, roundCount: Math.floor(totalCount / goal) };
}
