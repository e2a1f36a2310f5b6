/** A first sync writes far more rows than are worth listing. */
const MAX_ID_COUNT = 5_000;

/** Tells a query which rows of its previous result it can keep. A rollback does not erase an entry. */
export interface ChangeLog {
  recordChanges(ids: readonly string[]): void;
  /** Grows with each call of `recordChanges`. */
  getVersion(): number;
  /** Returns null for a `sinceVersion` that the log no longer covers. */
  getChangedIds(sinceVersion: number): Set<string> | null;
}

export function createChangeLog(): ChangeLog {
  const versionsById = new Map<string, number>();
  let version = 0;
  let clearedVersion = 0;
  return {
    recordChanges(ids) {
      version += 1;
      for (const id of ids) versionsById.set(id, version);
      if (versionsById.size <= MAX_ID_COUNT) return;
      versionsById.clear();
      clearedVersion = version;
    },
    getVersion: () => version,
    getChangedIds(sinceVersion) {
      if (sinceVersion < clearedVersion) return null;
      const ids = new Set<string>();
      versionsById.forEach((idVersion, id) => {
        if (idVersion > sinceVersion) ids.add(id);
      });
      return ids;
    },
  };
}

interface Row {
  id: string;
}

interface StopPartition<Stop> {
  unchangedStops: readonly Stop[];
  /** Includes the id of every customer to read again. Null if all must be read. */
  changedIds: string[] | null;
}

/** Finds the stops of an earlier result in which neither the customer nor a row has changed. */
export function partitionStops<Stop extends { customer: Row }>(
  changeLog: ChangeLog,
  previous: { stopRows: readonly Stop[]; logVersion: number } | undefined,
  listRows: (stop: Stop) => readonly Row[],
): StopPartition<Stop> {
  const changedIds = previous && changeLog.getChangedIds(previous.logVersion);
  if (!changedIds) return { unchangedStops: [], changedIds: null };
  if (changedIds.size === 0) return { unchangedStops: previous.stopRows, changedIds: [] };
  const hasChanged = ({ id }: Row): boolean => changedIds.has(id);
  // The log lacks the former `customerId` of a deleted or reassigned row.
  for (const stop of previous.stopRows) {
    if (listRows(stop).some(hasChanged)) changedIds.add(stop.customer.id);
  }
  return {
    unchangedStops: previous.stopRows.filter(({ customer }) => !hasChanged(customer)),
    changedIds: [...changedIds],
  };
}
