import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';

const RING_PATH = 'M-24 0a24 24 0 1 0 48 0a24 24 0 1 0 -48 0';
const TICK_PATH = 'M0 -34v16M0 34v-16M-34 0h16M34 0h-16';
const CENTER_DOT_PATH = 'M-1.5 0a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0';
const RETICLE_PATH = RING_PATH + TICK_PATH + CENTER_DOT_PATH;

/** Marks the centre of its parent. */
export function PickerCrosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={76} height={76} viewBox="-38 -38 76 76" fill="none" strokeLinecap="round">
        <Path d={RETICLE_PATH} stroke={palette.scrim} strokeOpacity={0.6} strokeWidth={5} />
        <Path d={RETICLE_PATH} stroke={palette.onSurface} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
