import { MAX_PRESET_NAME_LENGTH } from "@/store/timerPresets";

/** Returns null if the trimmed name is empty or too long. */
export function parsePresetName(text: string): string | null {
  const name = text.trim();
  return name.length > 0 && name.length <= MAX_PRESET_NAME_LENGTH ? name : null;
}
