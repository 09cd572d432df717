export { RemindersScreen as default } from "@/features/reminders/components/RemindersScreen";
