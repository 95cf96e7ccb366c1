// Shapes that queries assemble for screens.
import type {
  Coordinates,
  Harvest,
  IsoInstant,
  Photo,
  Sighting,
  Sign,
  Spot,
  Trip,
  Weather,
  WeatherPoint,
} from './entities';
import type { WindDirection } from './enums';

export interface SpotWithTripCount extends Spot {
  tripCount: number;
}

/** A point chosen by the hunter; `spot` is set when it is a saved spot. */
export interface PickedLocation extends Coordinates {
  spot: SpotWithTripCount | null;
}

export interface TripListItem {
  trip: Trip;
  seenCount: number;
  harvests: Harvest[];
  windDir: WindDirection | null;
  windSpeedKph: number | null;
}

/** The sort key of the last row of a page. */
export interface PageCursor {
  time: IsoInstant;
  id: string;
}

export interface ResultPage<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export interface SeasonTotals {
  seasonStartYear: number;
  tripCount: number;
  durationMs: number;
  seenCount: number;
  harvestCount: number;
}

export interface TripDetail {
  trip: Trip;
  weather: Weather | null;
  weatherPoints: WeatherPoint[];
  sightings: Sighting[];
  harvests: Harvest[];
  signs: Sign[];
  photos: Photo[];
}
