// Shapes that queries assemble for screens.
import type {
  Astro,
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

export interface TripRecords {
  trip: Trip;
  weather: Weather | null;
  sightings: Sighting[];
  harvests: Harvest[];
  signs: Sign[];
  /** The photos of the trip and of its records. */
  photos: Photo[];
}

export interface TripDetail extends TripRecords {
  weatherPoints: WeatherPoint[];
  astro: Astro;
}

export type SpotLatestTrip = Pick<
  Trip,
  'spotId' | 'startAt' | 'timeZone' | 'targetSpecies' | 'terrain' | 'standType'
>;

export interface TripEditorData {
  /** Null for a new trip. */
  storedRecords: TripRecords | null;
  templateTrip: Trip | null;
  requestedSpot: Spot | null;
  spots: SpotWithTripCount[];
  spotLatestTrips: SpotLatestTrip[];
  /** Newest first. */
  latestTrips: Trip[];
  /** Most recently hunted first. */
  huntedSpecies: string[];
  deviceTimeZone: string;
}

export interface AnimalRecordDetail<Entity> {
  record: Entity;
  trip: Trip;
  photos: Photo[];
}

export interface SignDetail {
  record: Sign;
  trip: Trip | null;
  spot: Spot | null;
  photos: Photo[];
}

export interface SignListItem {
  sign: Sign;
  /** The name of the sign's spot, else of its trip's location. */
  locationName: string | null;
}

/** `record` is null for new sign. */
export type SignEditorData = Omit<SignDetail, 'record'> & { record: Sign | null };
