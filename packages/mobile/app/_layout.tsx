import { SitLifecycle } from "@/features/timer/components/SitLifecycle";
import { RootNavigator } from "@/shell/RootNavigator";

export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";

export default function RootLayout() {
  return (
    <>
      <RootNavigator />
      <SitLifecycle />
    </>
  );
}
