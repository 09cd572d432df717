import { useEffect } from "react";

import { useDocument } from "@/hooks/useDocument";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useSetting } from "@/hooks/useSetting";
import { useTimezoneOffset, useToday } from "@/hooks/useToday";
import { useLanguage } from "@/i18n/useLanguage";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";

import { useReminderScheduler } from "./useReminderScheduler";

/** Replans on each return to the foreground and whenever an input of the plan changes. */
export function useReminderPlanning(): void {
  const scheduler = useReminderScheduler();
  const isForeground = useIsForeground();
  const today = useToday();
  const timezoneOffset = useTimezoneOffset();
  const language = useLanguage();
  const hasOnboarded = useSetting("hasOnboarded");
  const traditionId = useSetting("traditionId");
  const verseSourceId = useSetting("verseSourceId");
  const { value: reminderSettings, isLoaded } = useDocument(REMINDER_SETTINGS_DOCUMENT);

  useEffect(() => {
    void scheduler.refreshPlan();
  }, [
    scheduler,
    isForeground,
    today,
    timezoneOffset,
    language,
    hasOnboarded,
    traditionId,
    verseSourceId,
    reminderSettings,
    isLoaded,
  ]);
}
