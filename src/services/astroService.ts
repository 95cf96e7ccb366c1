import { cacheAstro, findCachedAstro } from '../db/astroRepository';
import { computeAstro, type AstroRequest } from '../domain/astronomy';
import type { Astro } from '../types/entities';
import type { ServiceContext } from './serviceContext';

export async function getAstro(
  { database }: ServiceContext,
  { date, lat, lon, timeZone }: AstroRequest,
): Promise<Astro> {
  // Rounding to 0.01° lets nearby fixes share an entry, and moves an event by a few seconds.
  const request = { date, timeZone, lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
  const cachedAstro = await findCachedAstro(database, request);
  if (cachedAstro) return cachedAstro;
  const astro = computeAstro(request);
  // Reading a trip neither waits for the cache write nor fails with it, as on a full disk.
  cacheAstro(database, request, astro).catch(() => {});
  return astro;
}
