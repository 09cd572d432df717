import { MIN_LOGGED_MEDITATION_SEC, type MeditationResult } from "@/lib/practice/meditationResult";
import type { PracticeSession } from "@/lib/practice/practiceSession";

import type { PracticeRecorder } from "./practice-log/practiceRecorder";

/** Commits a sit or a guided meditation if it lasted long enough. */
export async function logMeditation(
  recorder: PracticeRecorder,
  session: PracticeSession,
): Promise<MeditationResult> {
  const { durationSec } = session;
  if (durationSec < MIN_LOGGED_MEDITATION_SEC) return { durationSec, outcome: "tooShort" };
  const isSaved = await recorder.commitSession(session);
  return { durationSec, outcome: isSaved ? "logged" : "saveFailed" };
}
