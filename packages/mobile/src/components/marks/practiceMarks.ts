import type { PracticeType } from "@/lib/practice/practiceSession";

import type { Mark } from "./MarkRow";

const TRIANGLE_PATH = "M6 .6 12 11.4H0Z";
const RING_PATH =
  "M0 6a6 6 0 1 0 12 0A6 6 0 1 0 0 6ZM3.1 6a2.9 2.9 0 1 1 5.8 0 2.9 2.9 0 1 1-5.8 0Z";
const DIAMOND_PATH = "M6 0l6 6-6 6-6-6Z";
const DISC_PATH = "M.4 6a5.6 5.6 0 1 0 11.2 0A5.6 5.6 0 1 0 .4 6Z";
const SQUARE_PATH = "M1 1h10v10H1Z";

/** Each type has its own shape, so the marks do not depend on colour vision. */
export const PRACTICE_MARKS: Record<PracticeType, Mark> = {
  bow: { path: TRIANGLE_PATH, color: "bow", size: 7 },
  mala: { path: RING_PATH, color: "mala", size: 7 },
  moktak: { path: DIAMOND_PATH, color: "moktak", size: 7 },
  meditation: { path: DISC_PATH, color: "meditation", size: 7 },
  guided: { path: SQUARE_PATH, color: "guided", size: 7 },
};
