import { formatCountedNoun } from '../../domain/text';
import type { SpotWithTripCount } from '../../types/readModels';
import type { SheetOption } from '../common/OptionSheet';

export function toSpotOption({ id, name, tripCount }: SpotWithTripCount): SheetOption<string> {
  return {
    value: id,
    label: name,
    description: formatCountedNoun(tripCount, 'trip'),
    icon: 'map-marker-star',
  };
}
