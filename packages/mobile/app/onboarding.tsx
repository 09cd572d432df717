import { OnboardingScreen } from "@/features/onboarding/components/OnboardingScreen";

export default function OnboardingRoute() {
  return <OnboardingScreen reminderOptions={null} />;
}
