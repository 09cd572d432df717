export const TABS = [
  { routeName: "index", screen: "temple", glyph: "temple" },
  { routeName: "calendar", screen: "calendar", glyph: "calendar-days" },
  { routeName: "practice", screen: "practice", glyph: "lotus" },
  { routeName: "texts", screen: "texts", glyph: "book-open" },
  { routeName: "more", screen: "more", glyph: "ellipsis" },
] as const;

export type Tab = (typeof TABS)[number];
