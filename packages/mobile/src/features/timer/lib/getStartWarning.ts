type StartConditions = { isMeditating: boolean; isFormValid: boolean; isVolumeZero: boolean };

/** Returns the most important reason to hold off pressing Start. */
export function getStartWarning({ isMeditating, isFormValid, isVolumeZero }: StartConditions) {
  if (isMeditating) return "alreadyRunning";
  if (!isFormValid) return "invalid";
  return isVolumeZero ? "volumeOff" : null;
}
