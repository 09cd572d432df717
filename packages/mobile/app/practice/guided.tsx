import { GuidedScreen } from "@/features/guided/components/GuidedScreen";
import { ActiveSitCard } from "@/features/timer/components/ActiveSitCard";

export default function GuidedRoute() {
  return <GuidedScreen otherMeditation={<ActiveSitCard />} />;
}
