import type { ComponentProps, ReactElement } from 'react';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import { AppText } from '../common/AppText';

/** Text at a fixed position in a chart. */
export function TickLabel(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="tick"
      color="caption"
      align="center"
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      {...props}
    />
  );
}
