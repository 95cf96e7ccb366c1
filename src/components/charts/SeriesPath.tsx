import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

/** victory-native supplies these when it clones the element. */
interface Props {
  d?: string;
  style?: { fill?: string; stroke?: string; strokeWidth?: number };
}

/**
 * The `pathComponent` of every series. The default one sets accessibility props on each path, whereas a chart
 * here has a single text summary.
 */
export function SeriesPath({ d, style }: Props): ReactElement {
  return (
    <Path
      d={d}
      fill={style?.fill}
      stroke={style?.stroke}
      strokeWidth={style?.strokeWidth}
      strokeLinecap="round"
    />
  );
}
