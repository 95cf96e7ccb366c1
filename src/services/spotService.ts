import { findSpot, upsertSpot } from '../db/spotRepository';
import { linkTripsToSpot, listUnlinkedTripsNear, renameTripsAtSpot } from '../db/tripRepository';
import { isTripAtSpot } from '../domain/trip/tripLocation';
import type { Spot } from '../types/entities';
import { runInTransaction, type ServiceContext } from './serviceContext';

/**
 * A new spot is linked to the earlier trips at its location. A new name applies to the spot's trips.
 * New coordinates do not: a trip stays where it was hunted.
 */
export async function writeSpot({ database }: ServiceContext, spot: Spot): Promise<void> {
  const storedSpot = await findSpot(database, spot.id);
  await upsertSpot(database, spot);
  if (!storedSpot) {
    const earlierTrips = (await listUnlinkedTripsNear(database, spot)).filter(trip =>
      isTripAtSpot(trip, spot),
    );
    await linkTripsToSpot(
      database,
      earlierTrips.map(trip => trip.id),
      spot.id,
    );
  }
  if (storedSpot?.name !== spot.name) await renameTripsAtSpot(database, spot);
}

export function saveSpot(context: ServiceContext, spot: Spot): Promise<void> {
  return runInTransaction(context, transaction => writeSpot(transaction, spot));
}
