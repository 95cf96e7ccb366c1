export const HUNTING_METHODS = [
  'rifle',
  'bow',
  'crossbow',
  'shotgun',
  'muzzleloader',
  'handgun',
  'other',
] as const;
export type HuntingMethod = (typeof HUNTING_METHODS)[number];

export const TERRAINS = [
  'woods',
  'field edge',
  'swamp',
  'ridge',
  'creek bottom',
  'prairie',
  'mountain',
  'other',
] as const;
export type Terrain = (typeof TERRAINS)[number];

export const STAND_TYPES = [
  'ladder',
  'hang-on',
  'climber',
  'ground blind',
  'box blind',
  'saddle',
  'still hunt',
  'spot and stalk',
  'other',
] as const;
export type StandType = (typeof STAND_TYPES)[number];

export const VISIBILITIES = ['excellent', 'good', 'fair', 'poor'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** Clockwise from north, in steps of 45°. */
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const WIND_DIRECTIONS = [...COMPASS_POINTS, 'calm'] as const;
export type WindDirection = (typeof WIND_DIRECTIONS)[number];

export const SKY_CONDITIONS = ['clear', 'partly', 'overcast', 'rain', 'snow', 'fog'] as const;
export type SkyCondition = (typeof SKY_CONDITIONS)[number];

export const PRESSURE_TRENDS = ['rising', 'steady', 'falling'] as const;
export type PressureTrend = (typeof PRESSURE_TRENDS)[number];

export const ANIMAL_CLASSES = [
  'buck',
  'doe',
  'fawn',
  'bull',
  'cow',
  'calf',
  'tom',
  'jake',
  'hen',
  'boar',
  'sow',
  'ram',
  'ewe',
  'drake',
  'rooster',
  'unknown',
] as const;
export type AnimalClass = (typeof ANIMAL_CLASSES)[number];

export const SIGN_TYPES = [
  'rub',
  'scrape',
  'wallow',
  'strut zone',
  'bed',
  'tracks',
  'droppings',
  'trail camera',
  'food plot',
  'trail',
  'other',
] as const;
export type SignType = (typeof SIGN_TYPES)[number];

export const FRESHNESS_LEVELS = ['fresh', 'recent', 'old'] as const;
export type FreshnessLevel = (typeof FRESHNESS_LEVELS)[number];

export const PHOTO_OWNER_TYPES = ['trip', 'sighting', 'harvest', 'sign'] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

export const PRO_PLANS = ['monthly', 'annual', 'lifetime'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SUCCESS_RULES = ['harvestOrSighting', 'harvestOnly'] as const;
export type SuccessRule = (typeof SUCCESS_RULES)[number];

export type ProFeature = 'trips' | 'photos' | 'weather' | 'solunar' | 'patterns' | 'voice';

export type FieldRecordType = Exclude<PhotoOwnerType, 'trip'>;
