import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JournalMapState } from '../../hooks/useJournalMap';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { AddToMapButton } from './AddToMapButton';
import { CameraControls } from './CameraControls';
import { DroppedPinCard } from './DroppedPinCard';
import { MapPositionNotice } from './MapPositionNotice';
import { NoPinsCard } from './NoPinsCard';
import { SelectedPinsCard } from './SelectedPinsCard';

interface Props {
  map: JournalMapState;
  hasPins: boolean;
}

/** The bottom of the map shows one thing at a time: a card, a notice or the buttons. */
export function JournalMapPanel({ map, hasPins }: Props): ReactElement {
  if (map.droppedPin) return <DroppedPinCard point={map.droppedPin} onDismiss={map.clearSelection} />;
  if (map.selectedPins.length > 0)
    return <SelectedPinsCard pins={map.selectedPins} onDismiss={map.clearSelection} />;
  if (map.position.hasFailed) return <MapPositionNotice position={map.position} />;
  return (
    <HorizontalStack gap={12} style={styles.row}>
      {!hasPins && <NoPinsCard />}
      <VerticalStack gap={8}>
        <CameraControls
          position={map.position}
          onZoom={zoomDelta => map.bridge.changeZoom(zoomDelta, null)}
        />
        <AddToMapButton onCoordinatesEntered={map.dropPinAt} />
      </VerticalStack>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
