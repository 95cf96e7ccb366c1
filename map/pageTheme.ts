import mediumFontBase64 from '../assets/fonts/Barlow-Medium.ttf';
import semiBoldFontBase64 from '../assets/fonts/Barlow-SemiBold.ttf';
import { mapPalette } from '../src/theme/mapPalette';
import { applyOpacity, palette } from '../src/theme/palette';
import { fontFamilies } from '../src/theme/typeScale';

const CUSTOM_PROPERTIES = {
  '--ground-color': mapPalette.standGround,
  '--shade-color': applyOpacity(palette.background, 0.85),
  '--text-color': palette.onSurface,
  '--caption-color': palette.onSurfaceVariant,
  '--font-family': fontFamilies.semiBold,
};

async function loadFont(family: string, fontBase64: string): Promise<void> {
  const fontBytes = Uint8Array.from(atob(fontBase64), character => character.charCodeAt(0));
  // MapLibre infers a weight from the family name. The full range keeps the browser from synthesizing that weight.
  document.fonts.add(await new FontFace(family, fontBytes, { weight: '100 900' }).load());
}

/** Must resolve before the map is created, because MapLibre caches the glyphs that it draws. */
export async function applyPageTheme(): Promise<void> {
  for (const [name, value] of Object.entries(CUSTOM_PROPERTIES)) document.body.style.setProperty(name, value);
  await Promise.all([
    loadFont(fontFamilies.medium, mediumFontBase64),
    loadFont(fontFamilies.semiBold, semiBoldFontBase64),
  ]);
}
