import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';

const RING_PATH = 'M-20 0a20 20 0 1 0 40 0a20 20 0 1 0 -40 0';
const TICK_PATH = 'M0 -25v11M0 25v-11M-25 0h11M25 0h-11';
const CENTER_DOT_PATH = 'M-1.5 0a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0';
const RETICLE_PATH = RING_PATH + TICK_PATH + CENTER_DOT_PATH;

/** Marks the centre of its parent. */
export function PickerCrosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={60} height={60} viewBox="-30 -30 60 60" fill="none" strokeLinecap="round">
        <Path d={RETICLE_PATH} stroke={palette.scrim} strokeOpacity={0.6} strokeWidth={5} />
        <Path d={RETICLE_PATH} stroke={palette.onSurface} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
