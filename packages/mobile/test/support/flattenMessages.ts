/** Returns a [dotted key, text] pair for each string of a nested catalogue. */
export function flattenMessages(messages: object, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}
