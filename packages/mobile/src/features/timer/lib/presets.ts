import { MAX_PRESET_NAME_LENGTH, type TimerPreset } from "@/store/timerPresets";

/** Returns null if the trimmed name is empty or too long. */
export function parsePresetName(text: string): string | null {
  const name = text.trim();
  return name.length > 0 && name.length <= MAX_PRESET_NAME_LENGTH ? name : null;
}

export function upsertPreset(presets: TimerPreset[], preset: TimerPreset): TimerPreset[] {
  if (!presets.some(({ id }) => id === preset.id)) return [...presets, preset];
  return presets.map((existing) => (existing.id === preset.id ? preset : existing));
}
