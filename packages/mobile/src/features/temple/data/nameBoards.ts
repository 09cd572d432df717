/** The inscriptions, in reading order. After a change, run scripts/temple/generateGlyphs.mts. */
export const NAME_BOARDS = {
  /** Songmunsa, Pine Gate Temple. */
  gate: "松門寺",
  /** Daeungjeon, Hall of the Great Hero. */
  mainHall: "大雄殿",
  /** Beomjonggak, Pavilion of the Temple Bell. */
  bellPavilion: "梵鐘閣",
  /** Janggyeonggak, Sutra Repository. */
  sutraLibrary: "藏經閣",
  /** Songpungjeong, Pavilion of Wind in the Pines. */
  forestPavilion: "松風亭",
};

/** The glyph pattern is a square grid that is filled from the bottom left. */
export const GLYPH_GRID_SIZE = 4;
export const GLYPH_CHARACTERS = [...new Set(Object.values(NAME_BOARDS).join(""))];
