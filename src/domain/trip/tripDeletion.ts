import type { Photo, Sign } from '../../types/entities';
import type { TripRecords } from '../../types/readModels';
import { formatCountedNoun, joinWithAnd } from '../text';

/** Sign that is also linked to a spot outlives the trip, with its photos. */
export function selectDeletedDependents({ signs, photos }: Pick<TripRecords, 'signs' | 'photos'>): {
  signs: Sign[];
  photos: Photo[];
} {
  const keptSignIds = new Set(signs.filter(sign => sign.spotId !== null).map(sign => sign.id));
  return {
    signs: signs.filter(sign => !keptSignIds.has(sign.id)),
    photos: photos.filter(photo => !keptSignIds.has(photo.ownerId)),
  };
}

/** Returns the confirmation's sentences on what goes with the trip and what stays. */
export function describeTripDeletion(records: TripRecords): string {
  const { signs, photos } = selectDeletedDependents(records);
  const counts = {
    sighting: records.sightings.length,
    harvest: records.harvests.length,
    'sign pin': signs.length,
    photo: photos.length,
  };
  const countLabels = Object.entries(counts).flatMap(([noun, count]) =>
    count > 0 ? [formatCountedNoun(count, noun)] : [],
  );
  return [
    countLabels.length > 0 && `Its ${joinWithAnd(countLabels)} will be deleted too.`,
    signs.length < records.signs.length && 'Sign kept with a spot stays.',
  ]
    .filter(Boolean)
    .join(' ');
}
