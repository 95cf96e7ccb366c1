import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MapPosition } from '../../hooks/useMapPosition';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import { IconAction } from '../common/IconAction';
import { FLOATING_STYLE } from './floatingStyle';

interface Props {
  position: MapPosition;
  onZoom(zoomDelta: number): void;
}

export function CameraControls({ position, onZoom }: Props): ReactElement {
  return (
    <>
      <View style={styles.group}>
        <IconAction icon="magnify-plus-outline" label="Zoom in" onPress={() => onZoom(1)} />
        <View style={styles.divider} />
        <IconAction icon="magnify-minus-outline" label="Zoom out" onPress={() => onZoom(-1)} />
      </View>
      <View style={styles.group}>
        {position.status === 'locating' ? (
          <ActivityIndicator
            aria-label="Finding your position"
            color={palette.weather}
            style={styles.spinner}
          />
        ) : (
          <IconAction
            icon={position.currentFix ? 'crosshairs-gps' : 'crosshairs'}
            color={position.currentFix ? 'weather' : 'onSurface'}
            label="My position"
            onPress={position.requestCurrentPosition}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { ...FLOATING_STYLE, alignSelf: 'flex-end', borderRadius: radii.round },
  divider: { height: 1, marginHorizontal: 10, backgroundColor: palette.outlineVariant },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
