/** Yields the result of `load` for each item, after it has started loading the next one. */
export async function* prefetchEach<Item, Result>(
  items: readonly Item[],
  load: (item: Item) => Promise<Result>,
): AsyncGenerator<Result> {
  let previous: Promise<Result> | undefined;
  for (const item of items) {
    const current = load(item);
    // Prevents an unhandled rejection if the caller fails before it awaits this result.
    current.catch(() => undefined);
    if (previous) yield previous;
    previous = current;
  }
  if (previous) yield previous;
}
