import type { TextFiles } from "./textFiles";

export function createBundledTextFiles(): TextFiles {
  // In "lazy" mode a file is evaluated on first use, and is a separate download in a browser.
  const context = require.context("../../../assets/texts", true, /\.json$/, "lazy");
  return {
    hasFile: (path) => context.keys().includes(`./${path}`),
    loadJson: async (path) => (await context<Promise<{ default: unknown }>>(`./${path}`)).default,
  };
}
