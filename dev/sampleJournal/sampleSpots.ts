import type { Spot, Trip } from '../../src/types/entities';

export interface SampleSpot extends Omit<Spot, 'id'> {
  setup: Pick<Trip, 'targetSpecies' | 'method' | 'terrain' | 'standType'>;
  sightingProbability: number;
}

const DEER_SETUP = { targetSpecies: 'Whitetail', method: 'bow' } as const;

/** Creek Crossing is 18 m from the default position of the scenario. */
export const SAMPLE_SPOTS: SampleSpot[] = [
  {
    name: 'Oak Ridge Ladder',
    lat: 44.3846,
    lon: -91.7563,
    notes: 'Walk in from the north gate. Best on a northwest wind.',
    setup: { ...DEER_SETUP, terrain: 'ridge', standType: 'ladder' },
    sightingProbability: 0.66,
  },
  {
    name: 'Creek Crossing',
    lat: 44.38016,
    lon: -91.75,
    notes: 'Thermals pull down the creek at dusk.',
    setup: { ...DEER_SETUP, terrain: 'creek bottom', standType: 'hang-on' },
    sightingProbability: 0.5,
  },
  {
    name: 'Bean Field Blind',
    lat: 44.3752,
    lon: -91.7421,
    notes: null,
    setup: { ...DEER_SETUP, method: 'rifle', terrain: 'field edge', standType: 'box blind' },
    sightingProbability: 0.3,
  },
  {
    name: 'Cattail Slough',
    lat: 44.3355,
    lon: -91.9162,
    notes: null,
    setup: { targetSpecies: 'Duck', method: 'shotgun', terrain: 'swamp', standType: 'ground blind' },
    sightingProbability: 0.6,
  },
  {
    name: 'Gobbler Knob',
    lat: 44.3921,
    lon: -91.7384,
    notes: null,
    setup: { targetSpecies: 'Turkey', method: 'shotgun', terrain: 'woods', standType: 'ground blind' },
    sightingProbability: 0.45,
  },
];
