import { OnboardingScreen } from "@/features/onboarding/components/OnboardingScreen";
import { ReminderOptions } from "@/features/reminders/components/ReminderOptions";

export default function OnboardingRoute() {
  return <OnboardingScreen reminderOptions={<ReminderOptions />} />;
}
