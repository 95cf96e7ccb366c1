import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import type { MapBridge } from '../../hooks/useMapBridge';
import { mapPalette, palette } from '../../theme';
import { RangeRingEmblem } from '../artwork/RangeRingEmblem';
import { AppText } from '../common/AppText';
import { HorizontalStack } from '../common/Stacks';

/** Fills its parent with the map page, which stays covered until its first render. */
export function MapSurface({ bridge }: { bridge: MapBridge }): ReactElement {
  const { MapHost } = useServiceContext();
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapHost key={bridge.hostKey} {...bridge.hostProps} />
      {!bridge.isRendered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <RangeRingEmblem icon="map-outline" color="sign" />
          <HorizontalStack>
            <ActivityIndicator aria-hidden color={palette.sign} />
            <AppText color="onSurfaceVariant">Opening the map…</AppText>
          </HorizontalStack>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: 12, backgroundColor: mapPalette.standGround },
});
