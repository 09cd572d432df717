import { usePrivateListening } from "@/features/chanting/hooks/useChanting";
import { ReminderEffects } from "@/features/reminders/components/ReminderEffects";
import { SitLifecycle } from "@/features/timer/components/SitLifecycle";
import { RootNavigator } from "@/shell/RootNavigator";

export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";

export default function RootLayout() {
  usePrivateListening();
  return (
    <>
      <RootNavigator />
      <ReminderEffects />
      <SitLifecycle />
    </>
  );
}
