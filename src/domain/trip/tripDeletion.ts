import type { Photo, Sign } from '../../types/entities';
import type { TripRecords } from '../../types/readModels';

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
