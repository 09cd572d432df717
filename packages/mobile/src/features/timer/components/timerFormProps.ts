import type { TimerForm } from "../lib/timerForm";

export type TimerFormProps = { form: TimerForm; onChange: (form: TimerForm) => void };
