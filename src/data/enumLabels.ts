import type { AnimalClass, SignType, SkyCondition, WindDirection } from '../types/enums';
import type { GameIconName } from './iconPaths.generated';

export const DIRECTION_NAMES: Record<WindDirection, string> = {
  N: 'north',
  NE: 'northeast',
  E: 'east',
  SE: 'southeast',
  S: 'south',
  SW: 'southwest',
  W: 'west',
  NW: 'northwest',
  calm: 'calm',
};

export const SKY_LABELS: Record<SkyCondition, string> = {
  clear: 'Clear',
  partly: 'Partly cloudy',
  overcast: 'Overcast',
  rain: 'Rain',
  snow: 'Snow',
  fog: 'Fog',
};

export const IRREGULAR_CLASS_PLURALS: Partial<Record<AnimalClass, string>> = { calf: 'calves' };

export const SIGN_TYPE_ICONS: Record<SignType, GameIconName> = {
  rub: 'birch-trees',
  scrape: 'triple-scratches',
  wallow: 'swamp',
  'strut zone': 'feather',
  bed: 'night-sleep',
  tracks: 'deer-track',
  droppings: 'scatter-plot',
  'trail camera': 'photo-camera',
  'food plot': 'wheat',
  trail: 'trail',
  other: 'magnifying-glass',
};
