import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import mediumFontUrl from '../../assets/fonts/Barlow-Medium.ttf';
import semiBoldFontUrl from '../../assets/fonts/Barlow-SemiBold.ttf';
import condensedBoldFontUrl from '../../assets/fonts/BarlowSemiCondensed-Bold.ttf';
import { fontFamilies } from '../../src/theme';

const FONT_URLS = {
  [fontFamilies.medium]: mediumFontUrl,
  [fontFamilies.semiBold]: semiBoldFontUrl,
  [fontFamilies.condensedBold]: condensedBoldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts that the native projects link. */
export async function loadPreviewFonts(): Promise<void> {
  const fonts = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) => new FontFace(family, `url("${url}")`).load()),
  );
  fonts.forEach(font => document.fonts.add(font));
}
