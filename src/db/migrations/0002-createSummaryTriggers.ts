// Keeps the summary columns of trip and spot current, so that lists and patterns read one table.
import { sql, type Kysely } from 'kysely';

const TARGET_SEEN_ASSIGNMENT = `targetSeenCount =
  (select coalesce(sum(count), 0) from sighting where tripId = trip.id and species = trip.targetSpecies)`;

const TRIP_ASSIGNMENTS_BY_TABLE = {
  sighting: `seenCount = (select coalesce(sum(count), 0) from sighting where tripId = trip.id),
    ${TARGET_SEEN_ASSIGNMENT}`,
  harvest: `harvestCount = (select coalesce(sum(count), 0) from harvest where tripId = trip.id)`,
  weather: `(measuredWindDir, pressureTrend) =
    (select measuredWindDir, pressureTrend from weather where tripId = trip.id and isOutdated = 0)`,
};

const AFFECTED_TRIP_IDS_BY_EVENT = {
  insert: 'new.tripId',
  update: 'old.tripId, new.tripId',
  delete: 'old.tripId',
};

const INCREMENT_TRIP_COUNT = 'update spot set tripCount = tripCount + 1 where id = new.spotId;';
const DECREMENT_TRIP_COUNT = 'update spot set tripCount = tripCount - 1 where id = old.spotId;';

const STATEMENTS = [
  ...Object.entries(TRIP_ASSIGNMENTS_BY_TABLE).flatMap(([table, assignments]) =>
    Object.entries(AFFECTED_TRIP_IDS_BY_EVENT).map(
      ([event, tripIds]) => `create trigger ${table}_${event} after ${event} on ${table}
        begin update trip set ${assignments} where id in (${tripIds}); end`,
    ),
  ),
  `create trigger trip_update_species after update of targetSpecies on trip
    begin update trip set ${TARGET_SEEN_ASSIGNMENT} where id = new.id; end`,
  `create trigger trip_insert after insert on trip begin ${INCREMENT_TRIP_COUNT} end`,
  `create trigger trip_delete after delete on trip begin ${DECREMENT_TRIP_COUNT} end`,
  `create trigger trip_update_spot after update of spotId on trip
    begin ${DECREMENT_TRIP_COUNT} ${INCREMENT_TRIP_COUNT} end`,
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(database);
}
