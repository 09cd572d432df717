type StartConditions = { isMeditating: boolean; isFormValid: boolean; isVolumeZero: boolean };

/** Returns the message key of the highest-priority warning above Start, or null. */
export function getStartWarning({ isMeditating, isFormValid, isVolumeZero }: StartConditions) {
  if (isMeditating) return "timer.alreadyRunning";
  if (!isFormValid) return "common.invalidNumbers";
  return isVolumeZero ? "timer.volumeOff" : null;
}
