import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPosition } from '../../hooks/useMapPosition';
import { radii } from '../../theme';
import { PositionFailureNotice } from '../location/PositionFailureNotice';
import { FLOATING_STYLE } from './floatingStyle';

export function MapPositionNotice({ position }: { position: MapPosition }): ReactElement {
  return (
    <View style={styles.surface}>
      <PositionFailureNotice
        status={position.status}
        onRetry={position.requestCurrentPosition}
        alternativeAction={{ label: 'Pan by hand', onPress: position.dismissRequest }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...FLOATING_STYLE, borderRadius: radii.field },
});
