export type Singer = { levelDb: number; detuneCents: number; formantRatio: number };

export const LEADER: Singer = { levelDb: 0, detuneCents: 0, formantRatio: 0.97 };

export const ASSEMBLY: readonly Singer[] = [
  LEADER,
  { levelDb: -6, detuneCents: -9, formantRatio: 0.92 },
  { levelDb: -6, detuneCents: 7, formantRatio: 0.94 },
  { levelDb: -7, detuneCents: -4, formantRatio: 0.955 },
  { levelDb: -6, detuneCents: 12, formantRatio: 0.985 },
  { levelDb: -7, detuneCents: -13, formantRatio: 1 },
  { levelDb: -6, detuneCents: 3, formantRatio: 1.015 },
  { levelDb: -7, detuneCents: -6, formantRatio: 1.03 },
  { levelDb: -8, detuneCents: 9, formantRatio: 1.05 },
  { levelDb: -11, detuneCents: 1200, formantRatio: 1.12 },
];
