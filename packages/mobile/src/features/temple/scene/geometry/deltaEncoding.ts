/** Each channel holds one component's differences between tuples, in multiples of `precision`. */
type EncodedDeltas = { precision: number; channels: number[][] };

/** Similar consecutive tuples become small integers, which compress well. */
export function encodeDeltas(tuples: (readonly number[])[], precision: number): EncodedDeltas {
  const channels = tuples[0]!.map((_, component) => {
    const steps = tuples.map((tuple) => Math.round(tuple[component]! / precision));
    return steps.map((step, index) => step - (steps[index - 1] ?? 0));
  });
  return { precision, channels };
}

/** Returns the tuples as one flat array. */
export function decodeDeltas({ precision, channels }: EncodedDeltas): Float32Array {
  const values = new Float32Array(channels.length * channels[0]!.length);
  channels.forEach((deltas, component) => {
    let step = 0;
    for (let index = 0; index < deltas.length; index++) {
      step += deltas[index]!;
      values[index * channels.length + component] = step * precision;
    }
  });
  return values;
}
