import type { AstroRequest } from '../domain/astronomy';
import type { Astro } from '../types/entities';
import type { JournalDatabase } from './tables';

export async function findCachedAstro(
  database: JournalDatabase,
  request: AstroRequest,
): Promise<Astro | null> {
  const row = await database
    .selectFrom('astro')
    .select('record')
    .where(builder => builder.and({ ...request }))
    .executeTakeFirst();
  return row ? JSON.parse(row.record) : null;
}

export async function cacheAstro(
  database: JournalDatabase,
  request: AstroRequest,
  astro: Astro,
): Promise<void> {
  await database
    .replaceInto('astro')
    .values({ ...request, record: JSON.stringify(astro) })
    .execute();
}
