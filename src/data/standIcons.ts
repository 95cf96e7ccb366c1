import type { StandType } from '../types/enums';
import type { GameIconName } from './iconPaths.generated';

export const STAND_TYPE_ICONS: Record<StandType, GameIconName> = {
  ladder: 'ladder',
  'hang-on': 'pine-tree',
  climber: 'pine-tree',
  saddle: 'pine-tree',
  'ground blind': 'camping-tent',
  'box blind': 'watchtower',
  'still hunt': 'boot-prints',
  'spot and stalk': 'boot-prints',
  other: 'watchtower',
};
