import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatLatLon } from '../../domain/geography';
import { useLocationPicker } from '../../hooks/useLocationPicker';
import { GUTTER } from '../../theme';
import type { Coordinates } from '../../types/entities';
import type { PickedLocation, SpotWithTripCount } from '../../types/readModels';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { StickyFooterBar } from '../common/FooterBar';
import { IconDisc } from '../common/IconDisc';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CameraControls } from './CameraControls';
import { CoordinateField } from './CoordinateField';
import { SCALE_BAR_CLEARANCE } from './floatingStyle';
import { MapFallback } from './MapFallback';
import { MapPositionNotice } from './MapPositionNotice';
import { MapSurface } from './MapSurface';
import { PickerCrosshair } from './PickerCrosshair';

interface Props {
  initialCoordinates: Coordinates | null;
  spots: SpotWithTripCount[];
  onConfirm(location: PickedLocation): void;
}

function LocationReadout({
  location,
  hint,
}: {
  location: PickedLocation | null;
  hint: string;
}): ReactElement {
  const coordinatesLabel = location ? formatLatLon(location) : 'No location yet';
  return (
    <HorizontalStack gap={12} style={styles.readout}>
      <IconDisc icon={location?.spot ? { game: 'watchtower' } : 'map-marker'} />
      <VerticalStack fills>
        <AppText variant="heading" numberOfLines={1}>
          {location?.spot?.name ?? coordinatesLabel}
        </AppText>
        <AppText variant="caption" color="caption">
          {location?.spot ? coordinatesLabel : hint}
        </AppText>
      </VerticalStack>
    </HorizontalStack>
  );
}

export function LocationPickerBody({ initialCoordinates, spots, onConfirm }: Props): ReactElement {
  const picker = useLocationPicker(initialCoordinates, spots);
  const { bridge, position, entry, location } = picker;

  function confirmLocation(): void {
    const resolvedLocation = picker.resolveLocation();
    if (!resolvedLocation) return;
    Keyboard.dismiss();
    onConfirm(resolvedLocation);
  }

  return (
    <>
      <View style={styles.field}>
        <CoordinateField entry={entry} onSubmit={picker.goToCoordinates} />
      </View>
      <VerticalStack fills>
        {bridge.failure ? (
          <MapFallback
            failure={bridge.failure}
            listLabel="Saved spots"
            pins={picker.pins}
            onPinPress={pin => picker.selectSpot(pin.id)}
            onReload={bridge.reloadPage}
          />
        ) : (
          <MapSurface bridge={bridge} />
        )}
        {bridge.isRendered && (
          <>
            <PickerCrosshair />
            <VerticalStack gap={8} style={styles.controls}>
              {position.hasFailed ? (
                <MapPositionNotice position={position} />
              ) : (
                <CameraControls position={position} onZoom={picker.changeZoom} />
              )}
            </VerticalStack>
          </>
        )}
      </VerticalStack>
      <StickyFooterBar>
        {!entry.isPending && (
          <LocationReadout
            location={location}
            hint={bridge.failure ? 'Enter coordinates or pick a spot.' : 'Drag or tap the map to move it.'}
          />
        )}
        <ActionButton
          label="Use this location"
          isDisabled={!location && !entry.isPending}
          onPress={confirmLocation}
        />
      </StickyFooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SCALE_BAR_CLEARANCE,
    pointerEvents: 'box-none',
  },
  readout: { paddingBottom: 4 },
});
