import { findSpot, upsertSpot } from '../db/spotRepository';
import { renameTripsAtSpot } from '../db/tripRepository';
import type { Spot } from '../types/entities';
import { runInTransaction, type ServiceContext } from './serviceContext';

/** A new name applies to the spot's trips. New coordinates do not: a trip stays where it was hunted. */
export function saveSpot(context: ServiceContext, spot: Spot): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const storedSpot = await findSpot(database, spot.id);
    await upsertSpot(database, spot);
    if (storedSpot && storedSpot.name !== spot.name) await renameTripsAtSpot(database, spot);
  });
}
