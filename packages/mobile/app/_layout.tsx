import { SitLifecycle } from "@/features/timer/components/SitLifecycle";
import { ReminderEffects } from "@/features/reminders/components/ReminderEffects";
import { RootNavigator } from "@/shell/RootNavigator";

export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";

export default function RootLayout() {
  return (
    <>
      <RootNavigator />
      <ReminderEffects />
      <SitLifecycle />
    </>
  );
}
