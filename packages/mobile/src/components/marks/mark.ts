import type { ColorRole } from "@/theme/palettes";

/** `path` fills a square whose side is `size`. Its commands are relative, so a moveto positions it. */
export type Mark = { path: string; color: ColorRole; size: number };

export const MAX_MARK_SIZE = 12;
