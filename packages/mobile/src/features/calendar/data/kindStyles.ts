const CRESCENT_PATH = "M5.4.8a5.25 5.25 0 1 0 5.8 5.8A4.2 4.2 0 0 1 5.4.8Z";
const BOWL_PATH = "M.4 2.8h11.2A5.8 5.8 0 0 1 8.2 8.6v1.3H3.8V8.6A5.8 5.8 0 0 1 .4 2.8Z";
const LOTUS_PATH =
  "M6 .6Q9.6 4.4 6 8.6 2.4 4.4 6 .6ZM0 4.2Q4.4 5 5.7 10.8.2 10.6 0 4.2ZM12 4.2Q7.6 5 6.3 10.8 11.8 10.6 12 4.2Z";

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
