type StartConditions = { isMeditating: boolean; isFormValid: boolean; isVolumeZero: boolean };

/** Returns the highest-priority warning to show above Start, or null. */
export function getStartWarning({ isMeditating, isFormValid, isVolumeZero }: StartConditions) {
  if (isMeditating) return "alreadyRunning";
  if (!isFormValid) return "invalid";
  return isVolumeZero ? "volumeOff" : null;
}
