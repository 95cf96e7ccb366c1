import { DIRECTION_NAMES, SIGN_TYPE_ICONS } from '../../data/enumLabels';
import { ICON_PATHS, type GameIconName } from '../../data/iconPaths.generated';
import type { IsoInstant } from '../../types/entities';
import type { HarvestMapRecord, MapRecords, SightingMapRecord, SignMapRecord } from '../../types/mapRecords';
import type { SpotWithTripCount } from '../../types/readModels';
import { formatAnimalGroup, formatHarvestTitle, formatSignTypes } from '../recordLabels';
import { getSpeciesProfile } from '../species';
import { formatCountedNoun, joinDetails } from '../text';
import { DAY_LENGTH_MS } from '../time/durations';
import { formatZonedDay, formatZonedTime } from '../time/timeLabels';
import { getElapsedMs } from '../time/zonedTime';
import { toBearingDeg } from '../wind';
import type { AppMessage, MapPin } from './mapMessages';

/** A pin with the fields of its card, which the page does not receive. */
export interface JournalPin extends MapPin {
  icon: GameIconName;
  summary: string;
  /** Null for a spot. */
  recordedAt: { time: IsoInstant; timeZone: string } | null;
}

const SIGN_OPACITY_STEPS = [
  { maxAgeDays: 7, opacity: 1 },
  { maxAgeDays: 30, opacity: 0.8 },
  { maxAgeDays: 180, opacity: 0.62 },
];
const OLDEST_SIGN_OPACITY = 0.46;

function getSignOpacity(foundAt: IsoInstant, now: IsoInstant): number {
  const ageDays = getElapsedMs(foundAt, now) / DAY_LENGTH_MS;
  return SIGN_OPACITY_STEPS.find(step => ageDays <= step.maxAgeDays)?.opacity ?? OLDEST_SIGN_OPACITY;
}

export function createSpotPin({ id, lat, lon, name, tripCount }: SpotWithTripCount): JournalPin {
  return {
    id,
    lat,
    lon,
    kind: 'spot',
    label: name,
    icon: 'watchtower',
    opacity: 1,
    summary: joinDetails(['Spot', tripCount > 0 ? formatCountedNoun(tripCount, 'trip') : 'no trips yet']),
    recordedAt: null,
  };
}

function createSignPin(
  { id, lat, lon, time, timeZone, types, freshness }: SignMapRecord,
  now: IsoInstant,
): JournalPin {
  return {
    id,
    lat,
    lon,
    kind: 'sign',
    label: formatSignTypes(types),
    icon: SIGN_TYPE_ICONS[types[0] ?? 'other'],
    opacity: getSignOpacity(time, now),
    summary: joinDetails(['Sign', freshness && `${freshness} when found`]),
    recordedAt: { time, timeZone },
  };
}

function createSightingPin(sighting: SightingMapRecord): JournalPin {
  const { id, lat, lon, time, timeZone, species, travelDir } = sighting;
  return {
    id,
    lat,
    lon,
    kind: 'sighting',
    label: formatAnimalGroup(sighting),
    icon: getSpeciesProfile(species).icon,
    opacity: 1,
    travelBearingDeg: travelDir ? toBearingDeg(travelDir) : undefined,
    summary: joinDetails([`${species} sighting`, travelDir && `heading ${DIRECTION_NAMES[travelDir]}`]),
    recordedAt: { time, timeZone },
  };
}

function createHarvestPin(harvest: HarvestMapRecord): JournalPin {
  const { id, lat, lon, time, timeZone, species } = harvest;
  return {
    id,
    lat,
    lon,
    kind: 'harvest',
    label: formatHarvestTitle(harvest),
    icon: getSpeciesProfile(species).icon,
    opacity: 1,
    summary: `${species} harvest`,
    recordedAt: { time, timeZone },
  };
}

/** The order of the result is the order of a card's list. */
export function createJournalPins(
  { spots, harvests, sightings, signs }: MapRecords,
  now: IsoInstant,
): JournalPin[] {
  return [
    ...spots.map(createSpotPin),
    ...harvests.map(createHarvestPin),
    ...sightings.map(createSightingPin),
    ...signs.map(sign => createSignPin(sign, now)),
  ];
}

/** Returns the summary, and for a dated record a second line with its day and time. */
export function formatPinDetails({ summary, recordedAt }: JournalPin, now: IsoInstant): string {
  if (!recordedAt) return summary;
  const { time, timeZone } = recordedAt;
  return `${summary}\n${joinDetails([formatZonedDay(time, timeZone, now), formatZonedTime(time, timeZone)])}`;
}

export function createSetPinsMessage(pins: JournalPin[]): AppMessage {
  return {
    type: 'setPins',
    pins: pins.map(({ summary, recordedAt, ...mapPin }) => mapPin),
    icons: Object.fromEntries(pins.map(({ icon }) => [icon, ICON_PATHS[icon]])),
  };
}
