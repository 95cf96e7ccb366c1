import { listTripHarvests, upsertHarvest } from '../db/harvestRepository';
import { listTripSightings, upsertSighting } from '../db/sightingRepository';
import { listTripSigns, upsertSign } from '../db/signRepository';
import { correctRecordTime } from '../domain/trip/tripCorrections';
import type { IsoInstant, Trip } from '../types/entities';
import type { ServiceContext } from './serviceContext';

/** Applies a change of the trip's start or location to its records. Sign with its own pin stays at that pin. */
export async function correctTripRecords(
  { database }: ServiceContext,
  previousTrip: Trip,
  trip: Trip,
): Promise<void> {
  const { id, lat, lon, timeZone } = trip;
  const correctTime = (time: IsoInstant): IsoInstant => correctRecordTime(time, previousTrip, trip);
  for (const sighting of await listTripSightings(database, id)) {
    await upsertSighting(database, { ...sighting, seenAt: correctTime(sighting.seenAt) }, timeZone);
  }
  for (const harvest of await listTripHarvests(database, id)) {
    await upsertHarvest(database, { ...harvest, harvestedAt: correctTime(harvest.harvestedAt) });
  }
  for (const sign of await listTripSigns(database, id)) {
    const followsTrip =
      sign.spotId === null && sign.lat === previousTrip.lat && sign.lon === previousTrip.lon;
    await upsertSign(database, {
      ...sign,
      foundAt: correctTime(sign.foundAt),
      ...(followsTrip && { lat, lon, timeZone }),
    });
  }
}
