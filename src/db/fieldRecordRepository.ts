import type { FieldRecordType } from '../types/enums';
import type { JournalDatabase } from './tables';

export async function deleteFieldRecordRows(
  database: JournalDatabase,
  type: FieldRecordType,
  recordIds: string[],
): Promise<void> {
  await database.deleteFrom(type).where('id', 'in', recordIds).execute();
}
