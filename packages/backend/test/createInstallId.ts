/** Returns a distinct, reproducible UUID for each `index`. */
export function createInstallId(index: number): string {
  return `abcdef00-0000-4000-8000-${index.toString(16).padStart(12, "0")}`;
}
