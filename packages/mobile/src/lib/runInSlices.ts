const SLICE_MS = 16;

/** Runs `steps` to completion, and yields to the event loop after each `SLICE_MS` of work. */
export async function runInSlices<Result>(steps: Generator<void, Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
