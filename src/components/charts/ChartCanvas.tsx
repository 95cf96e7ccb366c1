import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  height: number;
  children(width: number): ReactNode;
}

/**
 * An SVG as wide as its parent. `children` is first called in a deferred render after layout, so with inline
 * requires victory-native is neither loaded nor rendered before the screen's first paint.
 */
export function ChartCanvas({ height, children }: Props): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = useDeferredValue(measuredWidth);
  return (
    <View
      testID="chart-canvas"
      // A hidden screen reports a width of 0, which would unmount the chart.
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width || measuredWidth)}
      style={[styles.canvas, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
