import type { ReactElement } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { formatPinDetails, type JournalPin } from '../../domain/map/journalPins';
import { PIN_COLORS } from '../../domain/map/mapMessages';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

interface Props {
  pin: JournalPin;
  onPress(pin: JournalPin): void;
}

export function PinRow({ pin, onPress }: Props): ReactElement {
  const { clock } = useServiceContext();
  return (
    <ListRow
      title={pin.label}
      subtitle={formatPinDetails(pin, clock.getNow().toISOString())}
      leading={<IconDisc icon={{ game: pin.icon }} color={PIN_COLORS[pin.kind]} isSolid />}
      onPress={() => onPress(pin)}
    />
  );
}
