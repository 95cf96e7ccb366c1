import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { JournalPin } from '../../domain/map/journalPins';
import { formatInteger } from '../../domain/text';
import { useOpenPinRecord } from '../../hooks/useOpenPinRecord';
import { MapCard } from './MapCard';
import { PinRow } from './PinRow';

interface Props {
  pins: JournalPin[];
  onDismiss(): void;
}

const MAX_HEIGHT_FRACTION = 0.28;

export function SelectedPinsCard({ pins, onDismiss }: Props): ReactElement {
  const openPinRecord = useOpenPinRecord();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  return (
    <MapCard
      title={pins.length === 1 ? 'Selected pin' : `${formatInteger(pins.length)} pins here`}
      onDismiss={onDismiss}
    >
      <FlatList
        // Another selection starts at the top of its list.
        key={pins[0]?.id}
        data={pins}
        renderItem={({ item }) => <PinRow pin={item} onPress={openPinRecord} />}
        indicatorStyle="white"
        style={{ maxHeight }}
      />
    </MapCard>
  );
}
