import { ANDROID_MAIN_DIRECTORY, IOS_APP_DIRECTORY } from './projectLayout';

/** A square PNG composed from the SVG files in assets/branding. */
export interface AppImage {
  path: string;
  sizePx: number;
  /** Only an image with a `square` background has no alpha channel. */
  background: 'square' | 'circle' | 'none';
  /** The side of mark.svg as a fraction of `sizePx`; 0 omits the mark. */
  markScale: number;
}

const ANDROID_PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// Keeps the tines inside the 66 dp safe zone of a 108 dp adaptive icon, and inside the launch screen's mask.
const SAFE_ZONE_MARK_SCALE = 0.6;
const IOS_LAUNCH_MARK_POINTS = 172;

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, background: 'circle', markScale: 0.9 },
  { type: 'mipmap', name: 'ic_launcher_background', sizeDp: 108, background: 'square', markScale: 0 },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    background: 'none',
    markScale: SAFE_ZONE_MARK_SCALE,
  },
  { type: 'drawable', name: 'launch_mark', sizeDp: 288, background: 'none', markScale: SAFE_ZONE_MARK_SCALE },
] as const;

export const APP_IMAGES: AppImage[] = [
  {
    path: `${IOS_APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    background: 'square',
    markScale: 1,
  },
  ...[2, 3].map((pixelsPerPoint): AppImage => ({
    path: `${IOS_APP_DIRECTORY}/Images.xcassets/LaunchMark.imageset/LaunchMark@${pixelsPerPoint}x.png`,
    sizePx: IOS_LAUNCH_MARK_POINTS * pixelsPerPoint,
    background: 'none',
    markScale: 1,
  })),
  ...Object.entries(ANDROID_PIXELS_PER_DP).flatMap(([density, pixelsPerDp]) =>
    ANDROID_IMAGES.map(({ type, name, sizeDp, ...layers }) => ({
      path: `${ANDROID_MAIN_DIRECTORY}/res/${type}-${density}/${name}.png`,
      sizePx: sizeDp * pixelsPerDp,
      ...layers,
    })),
  ),
];
