import type { JournalDatabase } from '../db/tables';
import type { AppDependencies } from '../types/dependencies';

/** The first parameter of every service. */
export interface ServiceContext extends AppDependencies {
  database: JournalDatabase;
}

/** Passes `run` a context whose `database` is the transaction. Using the outer context inside `run` deadlocks. */
export function runInTransaction<Result>(
  context: ServiceContext,
  run: (transaction: ServiceContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(database => run({ ...context, database }));
}
