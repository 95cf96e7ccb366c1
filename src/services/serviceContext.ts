import type { JournalDatabase } from '../db/tables';
import type { AppDependencies } from '../types/dependencies';

/** The first parameter of every service. */
export interface ServiceContext extends AppDependencies {
  database: JournalDatabase;
}
