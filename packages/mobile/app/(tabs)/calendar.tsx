import { CalendarScreen } from "@/features/calendar/components/CalendarScreen";
import { DaySessions } from "@/features/log/components/DaySessions";

export default function CalendarRoute() {
  return <CalendarScreen renderPractice={(date) => <DaySessions date={date} />} />;
}
