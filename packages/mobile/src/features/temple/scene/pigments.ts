/** The pigments of dancheong, the painted decoration of Korean timber buildings. */
export const PIGMENTS = {
  green: 0x3d8570,
  darkGreen: 0x1f5548,
  lightGreen: 0x86c2a0,
  ironRed: 0x963a28,
  darkRed: 0x5e2219,
  vermilion: 0xdb5430,
  peach: 0xf2a988,
  blue: 0x2b4c96,
  lightBlue: 0x7fa8dc,
  yellow: 0xeebb4a,
  ochre: 0xd9b273,
  white: 0xf7f0de,
  ink: 0x1d1c20,
} as const;
