import type { IsoInstant } from './entities';
import type { PressureTrend, SuccessRule, WindDirection } from './enums';

export const PREDICTOR_FACTORS = ['wind', 'moon', 'pressureTrend', 'spot'] as const;
export type PredictorFactor = (typeof PREDICTOR_FACTORS)[number];

/** The properties by which trips are grouped. A trip can be in several `tactic` groups, and in one of any other. */
export const PATTERN_DIMENSIONS = [...PREDICTOR_FACTORS, 'standType', 'method', 'tactic'] as const;
export type PatternDimension = (typeof PATTERN_DIMENSIONS)[number];

/** A null field matches every trip. */
export interface PatternFilter {
  species: string | null;
  seasonStartYear: number | null;
}

export const EMPTY_PATTERN_FILTER: PatternFilter = { species: null, seasonStartYear: null };

/** Determines which trips are counted, and which of them are successes. */
export interface PatternScope extends PatternFilter {
  successRule: SuccessRule;
  now: IsoInstant;
}

export interface OutcomeCounts {
  tripCount: number;
  successCount: number;
}

export interface PatternTotals extends OutcomeCounts {
  /** 1 when the trip in progress matches the filter and is excluded from the rates, else 0. */
  pendingTripCount: number;
}

export interface PatternGroup extends OutcomeCounts {
  /** The grouped value as text: "NW", a moon band, a spot's id, or "calls:Grunt". */
  key: string;
  label: string;
}

export interface PatternBreakdown {
  /** Includes the values and spots that have no trips. */
  groups: PatternGroup[];
  unsetTripCount: number;
}

export interface HourlySightings {
  /** In [0, 23], in the time zone of each sighting's trip. */
  hour: number;
  animalCount: number;
  tripCount: number;
}

export interface TripPressurePoint {
  startAt: IsoInstant;
  timeZone: string;
  pressureHpa: number;
  isSuccess: boolean;
}

export interface TripPressureSeries {
  /** The latest trips with a pressure reading, oldest first. */
  points: TripPressurePoint[];
  unsetTripCount: number;
}

/** The trips behind one figure. With `hour`, `key` is an hour in [0, 23] in which the trip has a sighting. */
export interface GroupSelector {
  dimension: PatternDimension | 'hour';
  key: string;
}

export interface PatternTripsParams extends GroupSelector {
  title: string;
  scope: PatternScope;
}

export interface ObservedConditions {
  windDir: WindDirection | null;
  pressureTrend: PressureTrend | null;
  moonBand: number;
  spotId: string | null;
}

/** The group key of each factor; null leaves the factor out of the score. */
export type FactorKeys = Record<PredictorFactor, string | null>;

export interface PredictorHistory {
  totals: PatternTotals;
  groupsByFactor: Record<PredictorFactor, PatternGroup[]>;
}
