import type { PracticeType } from "@/lib/practice/practiceSession";

import type { Mark } from "./mark";

const TRIANGLE_PATH = "m3.5 .35l3.5 6.3h-7z";
const RING_PATH =
  "m0 3.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0zm1.8 0a1.7 1.7 0 1 1 3.4 0a1.7 1.7 0 1 1-3.4 0z";
const DIAMOND_PATH = "m3.5 0l3.5 3.5-3.5 3.5-3.5-3.5z";
const DISC_PATH = "m.25 3.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0-6.5 0z";
const SQUARE_PATH = "m.6 .6h5.8v5.8h-5.8z";

/** Each type has its own shape, so the marks do not depend on colour vision. */
export const PRACTICE_MARKS: Record<PracticeType, Mark> = {
  bow: { path: TRIANGLE_PATH, color: "bow", size: 7 },
  mala: { path: RING_PATH, color: "mala", size: 7 },
  moktak: { path: DIAMOND_PATH, color: "moktak", size: 7 },
  meditation: { path: DISC_PATH, color: "meditation", size: 7 },
  guided: { path: SQUARE_PATH, color: "guided", size: 7 },
};
