import { BackupScreen } from "@/features/backup/components/BackupScreen";
import { useReminderScheduler } from "@/features/reminders/hooks/useReminderScheduler";

export default function BackupRoute() {
  const reminderScheduler = useReminderScheduler();
  return <BackupScreen onRemindersRestored={reminderScheduler.requestPermission} />;
}
