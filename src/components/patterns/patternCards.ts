import type { PatternDimension } from '../../types/patterns';
import type { IconSource } from '../common/AppIcon';

export type PatternCardId = PatternDimension | 'hour' | 'pressure';

interface PatternCardText {
  title: string;
  icon: IconSource;
  lockedDescription: string;
  emptyMessage: string;
}

/** In display order. */
export const PATTERN_CARDS: Record<PatternCardId, PatternCardText> = {
  wind: {
    title: 'Success by wind',
    icon: 'weather-windy',
    lockedDescription: 'Which winds are worth getting up for.',
    emptyMessage: 'No wind on these trips yet. Add the wind direction to a trip to start your wind rose.',
  },
  spot: {
    title: 'Success by spot',
    icon: 'map-marker-star-outline',
    lockedDescription: 'Which of your spots produce, and which only look good.',
    emptyMessage: 'None of these trips is at a saved spot. Save the places you hunt to compare them.',
  },
  hour: {
    title: 'Sightings by hour',
    icon: 'clock-outline',
    lockedDescription: 'The hours when animals move where you hunt.',
    emptyMessage: 'No sightings on these trips yet. Log what you see to learn when animals move.',
  },
  moon: {
    title: 'Success by moon',
    icon: 'moon-waning-crescent',
    lockedDescription: 'Whether the moon phase matters on your ground.',
    emptyMessage: 'Every trip you finish adds its moon phase here.',
  },
  pressureTrend: {
    title: 'Success by pressure trend',
    icon: 'trending-up',
    lockedDescription: 'How you do on a rising, steady or falling barometer.',
    emptyMessage: "No pressure trend on these trips yet. It comes with a trip's weather.",
  },
  pressure: {
    title: 'Pressure across trips',
    icon: 'gauge',
    lockedDescription: 'The barometer on each trip, with your good days marked.',
    emptyMessage: "The line starts once two trips have a pressure reading. It comes with a trip's weather.",
  },
  standType: {
    title: 'Success by stand type',
    icon: { game: 'ladder' },
    lockedDescription: 'Ladder, saddle or blind: how each setup has done.',
    emptyMessage: 'No stand type on these trips yet. Add one to a trip to compare your setups.',
  },
  method: {
    title: 'Success by method',
    icon: 'bow-arrow',
    lockedDescription: 'Your bow, rifle and shotgun hunts side by side.',
    emptyMessage: 'No method on these trips yet. Pick one when you log a trip.',
  },
  tactic: {
    title: 'Success by tactic',
    icon: 'bullhorn-outline',
    lockedDescription: 'Which scents, calls and decoys earn a place in your pack.',
    emptyMessage: 'No scents, calls, rattling or decoys on these trips yet. Add them to see what works.',
  },
};

export const PATTERN_CARD_IDS = Object.keys(PATTERN_CARDS) as PatternCardId[];
