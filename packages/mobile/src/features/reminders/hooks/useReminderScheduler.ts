import { useRuntime } from "@/hooks/useRuntime";
import { defineRuntimeSingleton } from "@/store/appRuntime";
import { loadVerseOfTheDay } from "@/store/verseOfTheDay";

import { createReminderScheduler } from "../store/createReminderScheduler";

const getReminderScheduler = defineRuntimeSingleton((runtime) =>
  createReminderScheduler(runtime, loadVerseOfTheDay),
);

export function useReminderScheduler() {
  return getReminderScheduler(useRuntime());
}
