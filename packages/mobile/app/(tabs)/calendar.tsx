import { CalendarScreen } from "@/features/calendar/components/CalendarScreen";
import { DaySessions } from "@/features/log/components/DaySessions";
import { Banner } from "@/features/subscription/components/Banner";

export default function CalendarRoute() {
  return (
    <CalendarScreen banner={<Banner />} renderPractice={(date) => <DaySessions date={date} />} />
  );
}
