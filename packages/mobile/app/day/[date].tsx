import { DayScreen } from "@/features/calendar/components/DayScreen";
import { DaySessions } from "@/features/log/components/DaySessions";

export default function DayRoute() {
  return <DayScreen renderPractice={(date) => <DaySessions date={date} />} />;
}
