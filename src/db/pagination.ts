import type { PageCursor, ResultPage } from '../types/readModels';

export const ROWS_PER_PAGE = 20;

/** A full page has a cursor; a shorter one is the last. */
export function createResultPage<Item>(
  items: Item[],
  getCursor: (item: Item) => PageCursor,
): ResultPage<Item> {
  const lastItem = items[ROWS_PER_PAGE - 1];
  return { items, nextCursor: lastItem ? getCursor(lastItem) : null };
}
