const CRESCENT_PATH = "m5.4 .8a5.25 5.25 0 1 0 5.8 5.8a4.2 4.2 0 0 1-5.8-5.8z";
const BOWL_PATH = "m.4 2.8h11.2a5.8 5.8 0 0 1-3.4 5.8v1.3h-4.4v-1.3a5.8 5.8 0 0 1-3.4-5.8z";
const LOTUS_PATH =
  "m6 .6q3.6 3.8 0 8q-3.6-4.2 0-8zm-6 3.6q4.4 .8 5.7 6.6q-5.5-.2-5.7-6.6zm12 0q-4.4 .8-5.7 6.6q5.5-.2 5.7-6.6z";

/** The shapes differ from each other and from the practice marks, so none depends on colour. */
export const KIND_STYLES = {
  uposatha: {
    mark: { path: CRESCENT_PATH, color: "brand", size: 12 },
    wash: "brandWash",
    tone: "brand",
  },
  fast: { mark: { path: BOWL_PATH, color: "brand", size: 12 }, wash: "brandWash", tone: "brand" },
  festival: {
    mark: { path: LOTUS_PATH, color: "highlightText", size: 12 },
    wash: "highlightWash",
    tone: "highlight",
  },
} as const;
