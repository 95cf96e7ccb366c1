import type {
  AnimalClass,
  CompassPoint,
  FreshnessLevel,
  HuntingMethod,
  PhotoOwnerType,
  PressureTrend,
  ProPlan,
  SignType,
  SkyCondition,
  StandType,
  Terrain,
  Visibility,
  WindDirection,
} from './enums';

/** An instant in the form of `Date.toISOString()`, so that string order is time order. */
export type IsoInstant = string;
/** A calendar date, YYYY-MM-DD. */
export type LocalDate = string;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Both values are null when the record is at its trip's location. */
export interface OptionalCoordinates {
  lat: number | null;
  lon: number | null;
}

export interface Spot extends Coordinates {
  id: string;
  name: string;
  notes: string | null;
}

export interface Trip extends Coordinates {
  id: string;
  startAt: IsoInstant;
  endAt: IsoInstant | null;
  /** IANA time zone of the coordinates. */
  timeZone: string;
  spotId: string | null;
  locationName: string | null;
  method: HuntingMethod | null;
  targetSpecies: string;
  terrain: Terrain | null;
  standType: StandType | null;
  visibility: Visibility | null;
  /** The hunter's own observation; it takes precedence over `Weather.windDirDeg`. */
  windDir: WindDirection | null;
  scents: string[];
  calls: string[];
  rattling: boolean | null;
  decoys: string[];
  notes: string | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export interface WeatherMeasurements {
  tempC: number | null;
  /** Sea-level pressure. */
  pressureHpa: number | null;
  windSpeedKph: number | null;
  /** The bearing that the wind blows from. */
  windDirDeg: number | null;
}

export interface WeatherObservation extends WeatherMeasurements {
  observedAt: IsoInstant;
  pressureTrend: PressureTrend | null;
  sky: SkyCondition | null;
  humidityPct: number | null;
}

export interface Weather extends WeatherObservation {
  id: string;
  tripId: string;
  source: 'auto' | 'manual';
  /** True when the trip's start or location changed after the reading was fetched. */
  isOutdated: boolean;
}

export interface HourlyWeatherPoint extends WeatherMeasurements {
  time: IsoInstant;
}

export interface WeatherPoint extends HourlyWeatherPoint {
  id: string;
  weatherId: string;
}

export interface TimeWindow {
  start: IsoInstant;
  end: IsoInstant;
}

export interface Astro extends Coordinates {
  date: LocalDate;
  moonPhase: number;
  illuminationPct: number;
  phaseName: string;
  sunrise: IsoInstant | null;
  sunset: IsoInstant | null;
  majorWindows: TimeWindow[];
  minorWindows: TimeWindow[];
  /** Set when the sun neither rises nor sets on `date`. */
  polarState: 'day' | 'night' | null;
}

export interface Sighting extends OptionalCoordinates {
  id: string;
  tripId: string;
  species: string;
  animalClass: AnimalClass;
  count: number;
  seenAt: IsoInstant;
  distanceYd: number | null;
  travelDir: CompassPoint | null;
  notes: string | null;
}

export interface Harvest extends OptionalCoordinates {
  id: string;
  tripId: string;
  species: string;
  animalClass: AnimalClass;
  count: number;
  harvestedAt: IsoInstant;
  weapon: string | null;
  shotDistanceYd: number | null;
  weightLb: number | null;
  points: number | null;
  antlerScore: number | null;
  insideSpreadIn: number | null;
  outsideSpreadIn: number | null;
  beamHeightIn: number | null;
  totalInches: number | null;
  beardLengthIn: number | null;
  notes: string | null;
}

export interface Sign extends Coordinates {
  id: string;
  tripId: string | null;
  spotId: string | null;
  types: SignType[];
  foundAt: IsoInstant;
  /** IANA time zone of the coordinates. */
  timeZone: string;
  freshness: FreshnessLevel | null;
  notes: string | null;
}

export interface PhotoOwner {
  ownerType: PhotoOwnerType;
  ownerId: string;
}

export interface PhotoFile {
  id: string;
  /** Relative to the documents directory, whose absolute path changes between app updates on iOS. */
  fileUri: string;
  takenAt: IsoInstant;
  width: number;
  height: number;
}

export interface Photo extends PhotoFile, PhotoOwner {}

/** The entity type of each table that holds the hunter's records. */
export interface EntityByTable {
  spot: Spot;
  trip: Trip;
  weather: Weather;
  weatherPoint: WeatherPoint;
  sighting: Sighting;
  harvest: Harvest;
  sign: Sign;
  photo: Photo;
}

export type EntityTable = keyof EntityByTable;
export type JournalRecords = { [Table in EntityTable]: EntityByTable[Table][] };

/** Each table follows the tables that it references. */
export const ENTITY_TABLES: readonly EntityTable[] = [
  'spot',
  'trip',
  'weather',
  'weatherPoint',
  'sighting',
  'harvest',
  'sign',
  'photo',
];

export interface Entitlement {
  isPro: boolean;
  plan: ProPlan | null;
  checkedAt: IsoInstant;
}
