import { createDoubleTapFilter } from "@/lib/createDoubleTapFilter";

/** All buttons share one filter, since it compares taps across them. */
export const acceptTap = createDoubleTapFilter();
