import type { TacticOptions } from '../../data/tacticCatalog';
import type { Trip } from '../../types/entities';
import { getSpeciesProfile } from '../species';
import { capitalizeFirst, toSearchKey } from '../text';

export type TacticKind = keyof TacticOptions;

/** Lists the catalogue's options for the species, then the hunter's own from `latestTrips` and `selectedValues`. */
export function listTacticOptions(
  kind: TacticKind,
  species: string,
  latestTrips: Trip[],
  selectedValues: string[],
): string[] {
  const usedValues = latestTrips.filter(trip => trip.targetSpecies === species).flatMap(trip => trip[kind]);
  return [...new Set([...getSpeciesProfile(species).tactics[kind], ...usedValues, ...selectedValues])];
}

/** Selects `name`, in the spelling of the option that it matches when there is one. */
export function addTactic(selectedValues: string[], name: string, options: string[]): string[] {
  const value = options.find(option => toSearchKey(option) === toSearchKey(name)) ?? capitalizeFirst(name);
  return [...new Set([...selectedValues, value])];
}
