const GESTURE_EVENTS = ["pointerdown", "pointerup", "keydown"];
const START_DELAY_MS = 400;

let contextPromise: Promise<AudioContext> | undefined;
let startTimeout: ReturnType<typeof setTimeout> | undefined;

/** Browsers refuse playback, and log a warning, until the user has interacted with the page. */
function waitForUserActivation(): Promise<void> {
  return new Promise((resolve) => {
    const abortController = new AbortController();
    function checkActivation(): void {
      if (!navigator.userActivation.hasBeenActive) return;
      abortController.abort();
      resolve();
    }
    for (const eventName of GESTURE_EVENTS) {
      window.addEventListener(eventName, checkActivation, {
        capture: true,
        signal: abortController.signal,
      });
    }
    checkActivation();
  });
}

/** Resolves to the page's shared context, after the first user gesture. */
export async function getRunningContext(): Promise<AudioContext> {
  contextPromise ??= waitForUserActivation().then(() => new AudioContext());
  const context = await contextPromise;
  if (context.state !== "running") await context.resume();
  return context;
}

/** Creating the context blocks the page, so the screen that needs it is painted first. */
export function scheduleContextStart(): void {
  clearTimeout(startTimeout);
  startTimeout = setTimeout(() => void getRunningContext(), START_DELAY_MS);
}
