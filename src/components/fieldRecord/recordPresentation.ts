import { SIGN_TYPE_ICONS } from '../../data/enumLabels';
import { getOwnPin } from '../../domain/fieldRecordFormValues';
import {
  formatAnimalGroup,
  formatHarvestDetails,
  formatHarvestTitle,
  formatSightingDetails,
  formatSignTypes,
} from '../../domain/recordLabels';
import { getSpeciesProfile } from '../../domain/species';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import type { Coordinates, Harvest, IsoInstant, Sighting, Sign } from '../../types/entities';
import type { FieldRecordType, UnitSystem } from '../../types/enums';
import type { TripRecords } from '../../types/readModels';
import type { IconSource } from '../common/AppIcon';

/** What a list row, a pin and a detail header show of a sighting, a harvest or sign. */
export interface RecordPresentation {
  /** Also the name of the record's palette colour. */
  type: FieldRecordType;
  id: string;
  time: IsoInstant;
  icon: IconSource;
  title: string;
  details: string;
  pin: Coordinates | null;
}

export function presentSighting(sighting: Sighting, units: UnitSystem): RecordPresentation {
  return {
    type: 'sighting',
    id: sighting.id,
    time: sighting.seenAt,
    icon: 'binoculars',
    title: formatAnimalGroup(sighting),
    details: formatSightingDetails(sighting, units),
    pin: getOwnPin(sighting),
  };
}

export function presentHarvest(harvest: Harvest, units: UnitSystem): RecordPresentation {
  return {
    type: 'harvest',
    id: harvest.id,
    time: harvest.harvestedAt,
    icon: { game: getSpeciesProfile(harvest.species).icon },
    title: formatHarvestTitle(harvest),
    details: formatHarvestDetails(harvest, units),
    pin: getOwnPin(harvest),
  };
}

export function presentSign(sign: Sign): RecordPresentation {
  return {
    type: 'sign',
    id: sign.id,
    time: sign.foundAt,
    icon: { game: SIGN_TYPE_ICONS[sign.types[0] ?? 'other'] },
    title: formatSignTypes(sign.types),
    details: capitalizeFirst(sign.freshness ?? ''),
    pin: getOwnPin(sign),
  };
}

/** Lists a trip's records in time order. An animal other than the target also names its species. */
export function presentTripRecords(
  { trip, sightings, harvests, signs }: TripRecords,
  units: UnitSystem,
): RecordPresentation[] {
  function addSpecies(
    presentation: RecordPresentation,
    { species, animalClass }: Sighting | Harvest,
  ): RecordPresentation {
    const needsSpecies = species !== trip.targetSpecies && animalClass !== 'unknown';
    return {
      ...presentation,
      details: capitalizeFirst(joinDetails([needsSpecies && species, presentation.details])),
    };
  }
  return [
    ...sightings.map(sighting => addSpecies(presentSighting(sighting, units), sighting)),
    ...harvests.map(harvest => addSpecies(presentHarvest(harvest, units), harvest)),
    ...signs.map(presentSign),
  ].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
