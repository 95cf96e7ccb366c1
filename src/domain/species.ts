import { CUSTOM_SPECIES_TRAITS, SPECIES_PROFILES, type SpeciesProfile } from '../data/speciesCatalog';
import type { AnimalClass } from '../types/enums';
import { capitalizeFirst, normalizeName, toSearchKey } from './text';

const COMMON_SPECIES_NAMES = ['Whitetail', 'Turkey', 'Duck', 'Hog'];

export function listSpeciesSearchKeys({ name, pluralName = name, synonyms = [] }: SpeciesProfile): string[] {
  return [name, pluralName, ...synonyms].map(toSearchKey);
}

const PROFILE_BY_SEARCH_KEY = new Map(
  SPECIES_PROFILES.flatMap(profile => listSpeciesSearchKeys(profile).map(key => [key, profile] as const)),
);

/** Returns the catalogue entry for `speciesName`, or a custom profile when there is none. */
export function getSpeciesProfile(speciesName: string): SpeciesProfile {
  return (
    PROFILE_BY_SEARCH_KEY.get(toSearchKey(speciesName)) ?? {
      ...CUSTOM_SPECIES_TRAITS,
      name: capitalizeFirst(normalizeName(speciesName)),
    }
  );
}

/** Returns the catalogue entries and the custom species among `usedNames` that match `query`. */
export function searchSpecies(query: string, usedNames: readonly string[]): SpeciesProfile[] {
  const queryKey = toSearchKey(query);
  const profiles = new Set([...SPECIES_PROFILES, ...usedNames.map(getSpeciesProfile)]);
  return [...profiles].filter(profile =>
    [...listSpeciesSearchKeys(profile), profile.keywords ?? ''].some(key => key.includes(queryKey)),
  );
}

/** Returns true when `query` is not empty and names neither a catalogue species nor one of `usedNames`. */
export function isNewSpeciesName(query: string, usedNames: readonly string[]): boolean {
  const queryKey = toSearchKey(query);
  return (
    queryKey !== '' && !PROFILE_BY_SEARCH_KEY.has(queryKey) && !usedNames.map(toSearchKey).includes(queryKey)
  );
}

export function listAnimalClasses(speciesName: string): AnimalClass[] {
  return [...getSpeciesProfile(speciesName).classes, 'unknown'];
}

/** Lists the most recently hunted species, padded with common ones. `selectedName` takes the last position if absent. */
export function listSuggestedSpecies(huntedNames: readonly string[], selectedName: string): string[] {
  const names = [...new Set([...huntedNames, ...COMMON_SPECIES_NAMES])].slice(0, COMMON_SPECIES_NAMES.length);
  return selectedName === '' || names.includes(selectedName) ? names : [...names.slice(0, -1), selectedName];
}
