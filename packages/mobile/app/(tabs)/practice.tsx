import { PracticeScreen } from "@/features/practice/components/PracticeScreen";

export default function PracticeRoute() {
  return <PracticeScreen activeSession={null} />;
}
