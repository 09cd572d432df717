/** A monotonic clock in milliseconds, such as `performance`. Only differences are meaningful. */
export type Clock = { now(): number };
