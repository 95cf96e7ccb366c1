import type { Photo, Sign } from '../../types/entities';
import type { TripRecords } from '../../types/readModels';
import { createZeroCounts, formatRecordCounts } from '../recordCounts';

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

/** Returns the confirmation's sentences on what is deleted with the trip and what is kept. */
export function describeTripDeletion(records: TripRecords): string {
  const { signs, photos } = selectDeletedDependents(records);
  const deletedRecords = formatRecordCounts({
    ...createZeroCounts(),
    sighting: records.sightings.length,
    harvest: records.harvests.length,
    sign: signs.length,
    photo: photos.length,
  });
  return [
    deletedRecords && `Its ${deletedRecords} will be deleted too.`,
    signs.length < records.signs.length && 'Sign kept with a spot stays.',
  ]
    .filter(Boolean)
    .join(' ');
}
