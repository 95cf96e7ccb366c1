import { sql, type Kysely } from 'kysely';

const COMPASS_POINTS = `'N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'`;
const ANIMAL_CLASSES = `'buck', 'doe', 'fawn', 'bull', 'cow', 'calf', 'tom', 'jake', 'hen', 'boar', 'sow',
  'ram', 'ewe', 'drake', 'rooster', 'unknown'`;
const COORDINATES_CHECK = `check (lat between -90 and 90 and lon between -180 and 180 and (lat is null) = (lon is null))`;
const OUTCOME_COLUMNS = 'harvestCount, targetSeenCount, targetSpecies';

const STATEMENTS = [
  `create table spot (
    id text primary key,
    name text not null check (length(name) between 1 and 60),
    lat real not null,
    lon real not null,
    notes text,
    tripCount integer not null default 0,
    ${COORDINATES_CHECK}
  ) strict`,

  `create table trip (
    id text primary key,
    startAt text not null,
    endAt text check (endAt >= startAt),
    timeZone text not null,
    spotId text references spot (id) on delete set null,
    lat real not null,
    lon real not null,
    locationName text,
    method text check (method in ('rifle', 'bow', 'crossbow', 'muzzleloader', 'shotgun', 'handgun', 'other')),
    targetSpecies text not null collate nocase check (targetSpecies <> ''),
    terrain text check (terrain in
      ('woods', 'field edge', 'swamp', 'ridge', 'creek bottom', 'prairie', 'mountain', 'other')),
    standType text check (standType in ('ladder', 'hang-on', 'climber', 'ground blind', 'box blind', 'saddle',
      'still hunt', 'spot and stalk', 'other')),
    visibility text check (visibility in ('excellent', 'good', 'fair', 'poor')),
    windDir text check (windDir in (${COMPASS_POINTS}, 'calm')),
    seasonStartYear integer not null,
    moonBand integer not null check (moonBand between 0 and 7),
    durationMs integer,
    seenCount integer not null default 0,
    targetSeenCount integer not null default 0,
    harvestCount integer not null default 0,
    measuredWindDir text,
    pressureTrend text,
    scents text not null,
    calls text not null,
    rattling integer check (rattling in (0, 1)),
    decoys text not null,
    searchKey text not null,
    createdAt text not null,
    updatedAt text not null,
    notes text,
    ${COORDINATES_CHECK}
  ) strict`,
  `create index tripByStart on trip (startAt, id, searchKey)`,
  `create index tripBySpot on trip (spotId, startAt, id)`,
  `create index tripByCreation on trip (createdAt)`,
  `create index tripBySeason on trip (seasonStartYear, durationMs, seenCount, harvestCount)`,
  `create index tripBySpecies on trip (targetSpecies, startAt)`,
  // One covering index for each pattern, so that its groups are counted in one scan without a sort.
  `create index outcomeByWind on trip (coalesce(windDir, measuredWindDir), ${OUTCOME_COLUMNS})`,
  `create index outcomeByMoon on trip (moonBand, ${OUTCOME_COLUMNS})`,
  `create index outcomeByPressureTrend on trip (pressureTrend, ${OUTCOME_COLUMNS})`,
  `create index outcomeBySpot on trip (spotId, ${OUTCOME_COLUMNS})`,
  `create index outcomeByStandType on trip (standType, ${OUTCOME_COLUMNS})`,
  `create index outcomeByMethod on trip (method, ${OUTCOME_COLUMNS})`,
  `create index outcomeByTactics on trip (scents, calls, decoys, rattling, ${OUTCOME_COLUMNS})`,

  `create table weather (
    id text primary key,
    tripId text not null unique references trip (id) on delete cascade,
    source text not null check (source in ('auto', 'manual')),
    observedAt text not null,
    tempC real,
    pressureHpa real check (pressureHpa >= 0),
    pressureTrend text check (pressureTrend in ('rising', 'steady', 'falling')),
    windSpeedKph real check (windSpeedKph >= 0),
    windDirDeg real check (windDirDeg between 0 and 360),
    sky text check (sky in ('clear', 'partly', 'overcast', 'rain', 'snow', 'fog')),
    humidityPct real check (humidityPct between 0 and 100),
    isOutdated integer not null check (isOutdated in (0, 1)),
    measuredWindDir text check (measuredWindDir in (${COMPASS_POINTS}, 'calm'))
  ) strict`,

  `create table weatherPoint (
    id text primary key,
    weatherId text not null references weather (id) on delete cascade,
    time text not null,
    tempC real,
    pressureHpa real,
    windSpeedKph real,
    windDirDeg real
  ) strict`,
  `create index weatherPointByWeather on weatherPoint (weatherId, time)`,

  `create table sighting (
    id text primary key,
    tripId text not null references trip (id) on delete cascade,
    species text not null collate nocase check (species <> ''),
    animalClass text not null check (animalClass in (${ANIMAL_CLASSES})),
    count integer not null check (count >= 1),
    seenAt text not null,
    localHour integer not null check (localHour between 0 and 23),
    distanceYd real check (distanceYd >= 0),
    travelDir text check (travelDir in (${COMPASS_POINTS})),
    lat real,
    lon real,
    notes text,
    ${COORDINATES_CHECK}
  ) strict`,
  `create index sightingByTrip on sighting (tripId, seenAt)`,
  `create index sightingByHour on sighting (localHour, species, count, seenAt)`,

  `create table harvest (
    id text primary key,
    tripId text not null references trip (id) on delete cascade,
    species text not null collate nocase check (species <> ''),
    animalClass text not null check (animalClass in (${ANIMAL_CLASSES})),
    count integer not null check (count >= 1),
    harvestedAt text not null,
    weapon text,
    shotDistanceYd real check (shotDistanceYd between 0 and 1000),
    weightLb real check (weightLb >= 0),
    points integer check (points >= 0),
    antlerScore real check (antlerScore >= 0),
    insideSpreadIn real check (insideSpreadIn >= 0),
    outsideSpreadIn real check (outsideSpreadIn >= 0),
    beamHeightIn real check (beamHeightIn >= 0),
    totalInches real check (totalInches >= 0),
    beardLengthIn real check (beardLengthIn >= 0),
    lat real,
    lon real,
    notes text,
    ${COORDINATES_CHECK}
  ) strict`,
  `create index harvestByTrip on harvest (tripId, harvestedAt)`,

  `create table sign (
    id text primary key,
    tripId text references trip (id) on delete set null,
    spotId text references spot (id) on delete set null,
    lat real not null,
    lon real not null,
    types text not null check (types <> '[]'),
    foundAt text not null,
    timeZone text not null,
    freshness text check (freshness in ('fresh', 'recent', 'old')),
    notes text,
    ${COORDINATES_CHECK}
  ) strict`,
  `create index signByDate on sign (foundAt, id)`,
  `create index signByTrip on sign (tripId, foundAt)`,
  `create index signBySpot on sign (spotId, foundAt, id)`,

  `create table photo (
    id text primary key,
    ownerType text not null check (ownerType in ('trip', 'sighting', 'harvest', 'sign')),
    ownerId text not null,
    fileUri text not null unique,
    takenAt text not null,
    width integer not null check (width > 0),
    height integer not null check (height > 0)
  ) strict`,
  `create index photoByOwner on photo (ownerId, takenAt)`,

  `create table astro (
    date text not null,
    lat real not null,
    lon real not null,
    timeZone text not null,
    record text not null,
    primary key (date, lat, lon, timeZone)
  ) strict`,

  `create table draft (
    id integer primary key check (id = 1),
    routeName text not null,
    routeParams text not null,
    formValues text not null
  ) strict`,
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(database);
}
