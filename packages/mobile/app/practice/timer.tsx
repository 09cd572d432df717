import { ActiveGuidedCard } from "@/features/guided/components/ActiveGuidedCard";
import { TimerScreen } from "@/features/timer/components/TimerScreen";

export default function TimerRoute() {
  return <TimerScreen otherMeditation={<ActiveGuidedCard />} />;
}
