const PAGE_SIZE = 100;

/** One row more than a page holds, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function toKeysetPage<Row>(
  rows: Row[],
  getCursor: (row: Row) => string,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? getCursor(lastItem) : null };
}
