/** A first sync writes far more rows than are worth listing. */
const MAX_ID_COUNT = 5_000;

/** Tells a query which rows of its previous result it can keep. A rollback does not erase an entry. */
export interface ChangeLog {
  recordChanges(ids: readonly string[]): void;
  /** Grows with each call of `recordChanges`. */
  getVersion(): number;
  /** Also true for a `sinceVersion` that the log no longer covers. */
  hasChanged(id: string, sinceVersion: number): boolean;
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
    hasChanged: (id, sinceVersion) => (versionsById.get(id) ?? clearedVersion) > sinceVersion,
  };
}
