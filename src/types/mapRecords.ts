// The columns that the map reads. A sighting or harvest without its own pin has its trip's coordinates.
import type { Coordinates, Harvest, IsoInstant, Sighting, Sign, Trip } from './entities';
import type { WindDirection } from './enums';
import type { SpotWithTripCount } from './readModels';

interface DatedMapRecord extends Coordinates {
  id: string;
  time: IsoInstant;
  timeZone: string;
}

export type SignMapRecord = DatedMapRecord & Pick<Sign, 'types' | 'freshness'>;
export type SightingMapRecord = DatedMapRecord &
  Pick<Sighting, 'species' | 'animalClass' | 'count' | 'travelDir'>;
export type HarvestMapRecord = DatedMapRecord & Pick<Harvest, 'species' | 'animalClass' | 'count' | 'points'>;

export interface MapRecords {
  spots: SpotWithTripCount[];
  signs: SignMapRecord[];
  sightings: SightingMapRecord[];
  harvests: HarvestMapRecord[];
}

export interface TripMapRecord extends Pick<Trip, 'lat' | 'lon' | 'startAt' | 'endAt' | 'timeZone'> {
  windDir: WindDirection | null;
  windSpeedKph: number | null;
}
