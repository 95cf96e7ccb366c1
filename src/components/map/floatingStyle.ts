import { applyOpacity, palette } from '../../theme';

/** The height at the bottom of the page that holds the scale bar and the attribution. */
export const SCALE_BAR_CLEARANCE = 52;

/** The surface of a control or card above the map. */
export const FLOATING_STYLE = {
  borderWidth: 1,
  borderColor: palette.outlineVariant,
  backgroundColor: palette.background,
  boxShadow: `0 2px 10px ${applyOpacity(palette.scrim, 0.5)}`,
};
