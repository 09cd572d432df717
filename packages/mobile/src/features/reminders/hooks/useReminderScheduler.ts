import { useRuntime } from "@/hooks/useRuntime";
import { defineRuntimeSingleton } from "@/store/appRuntime";

import { createReminderScheduler } from "../store/createReminderScheduler";

const loadVerseOfTheDay = () => Promise.reject(new Error("No verse loader is configured"));

const getReminderScheduler = defineRuntimeSingleton((runtime) =>
  createReminderScheduler(runtime, loadVerseOfTheDay),
);

export function useReminderScheduler() {
  return getReminderScheduler(useRuntime());
}
