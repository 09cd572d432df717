import { RowGroup } from "@/components/ui/list-row/RowGroup";

import { BrowserLimitNote } from "./BrowserLimitNote";
import { DeliveryWarning } from "./DeliveryWarning";
import { ReminderRow } from "./ReminderRow";

/** The reminder step of onboarding. */
export function ReminderOptions() {
  return (
    <>
      <RowGroup>
        <ReminderRow kind="evening" />
        <ReminderRow kind="morning" />
      </RowGroup>
      <DeliveryWarning />
      <BrowserLimitNote />
    </>
  );
}
