const DEFAULT_ROOT_FONT_SIZE = 16;

const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

export function getFontScale(): number {
  return fontScale;
}

/** Browsers apply the user's text size only to relative units. */
export function getScalableTextSize(fontSize: number, lineHeight: number) {
  return {
    fontSize: `${fontSize / DEFAULT_ROOT_FONT_SIZE}rem`,
    lineHeight: `${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem`,
  };
}
