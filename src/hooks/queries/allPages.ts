export const MAX_PAGE_SIZE = 500;

type PageFetcher<Item> = (query: {
  cursor?: string;
  limit: number;
}) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** Follows `nextCursor` to the last page. */
export async function listAllPages<Item>(fetchPage: PageFetcher<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
