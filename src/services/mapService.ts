import { findTripMapRecord, listMapRecords } from '../db/mapQueries';
import { createJournalPins, type JournalPin } from '../domain/map/journalPins';
import type { TripMapRecord } from '../types/mapRecords';
import type { ServiceContext } from './serviceContext';

export interface MapContent {
  pins: JournalPin[];
  latestTrip: TripMapRecord | null;
}

export async function loadMapContent({ database, clock }: ServiceContext): Promise<MapContent> {
  return {
    pins: createJournalPins(await listMapRecords(database), clock.getNow().toISOString()),
    latestTrip: await findTripMapRecord(database, null),
  };
}
