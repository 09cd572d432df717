import { ActiveGuidedCard } from "@/features/guided/components/ActiveGuidedCard";
import { PracticeScreen } from "@/features/practice/components/PracticeScreen";
import { ActiveSitCard } from "@/features/timer/components/ActiveSitCard";

export default function PracticeRoute() {
  return (
    <PracticeScreen
      activeSession={
        <>
          <ActiveSitCard />
          <ActiveGuidedCard />
        </>
      }
    />
  );
}
