export const palette = {
  background: '#161A13',
  surface: '#23281D',
  surfaceVariant: '#2F3627',
  outlineVariant: '#414936',
  outline: '#737B63',
  onSurface: '#F0E9DB',
  onSurfaceVariant: '#CFC8B7',
  caption: '#A5A08F',
  primary: '#E9B44C',
  onPrimary: '#1E1704',
  secondary: '#9CC27F',
  secondaryContainer: '#46623D',
  sighting: '#9CC27F',
  harvest: '#F08A4B',
  sign: '#C9AB82',
  weather: '#8DB9CC',
  error: '#F2938A',
  featureSurface: '#263521',
  chartBar: '#6F9257',
  scrim: '#050704',
} as const;

export type PaletteColor = keyof typeof palette;

export const artworkPalette = {
  skyHaze: '#4B4726',
  skyGlow: '#DC9D45',
  sun: '#F8D688',
  farTrees: '#7C7742',
  nearTrees: '#495733',
  moonLight: '#F0E3BE',
  moonShadow: '#434A37',
  night: '#161B22',
  twilight: '#8A6238',
  daylight: '#4D6668',
} as const;

/** Returns `hexColor` (#RRGGBB) with an alpha channel; `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
