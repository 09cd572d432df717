export const ZONE_IDS = [
  "gate",
  "courtyard",
  "main-hall",
  "bell-pavilion",
  "sutra-library",
  "notice-board",
  "bench",
  "stone-pagoda",
  "forest-pavilion",
  "stone-bridge",
  "sauce-jars",
] as const;

export type ZoneId = (typeof ZONE_IDS)[number];
