import type { AnimalClass } from '../types/enums';
import { getSpeciesProfile } from './species';

interface HarvestSubject {
  species: string;
  animalClass: AnimalClass | null;
}

export const ANTLER_FIELD_NAMES = [
  'points',
  'antlerScore',
  'insideSpreadIn',
  'outsideSpreadIn',
  'beamHeightIn',
  'totalInches',
] as const;

export function getHarvestFieldVisibility({
  species,
  animalClass,
}: HarvestSubject): Record<'hasAntlers' | 'hasBeard' | 'hasHarvestCount', boolean> {
  const { antleredClasses = [], hasBeard = false, hasHarvestCount = false } = getSpeciesProfile(species);
  return {
    hasAntlers: animalClass !== null && antleredClasses.includes(animalClass),
    hasBeard,
    hasHarvestCount,
  };
}

export function clearHiddenHarvestFields<Values extends HarvestSubject>(values: Values): Values {
  const { hasAntlers, hasBeard, hasHarvestCount } = getHarvestFieldVisibility(values);
  return {
    ...values,
    ...(!hasAntlers && Object.fromEntries(ANTLER_FIELD_NAMES.map(name => [name, null]))),
    ...(!hasBeard && { beardLengthIn: null }),
    ...(!hasHarvestCount && { count: 1 }),
  };
}
