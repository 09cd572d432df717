/** A browser's `Date` follows the system time zone. */
export function useReloadOnTimeZoneChange(): void {}
