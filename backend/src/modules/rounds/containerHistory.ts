import { SHIFTS, type Shift } from '../../domain/enums.ts';

/** What one delivery or entry did to a customer's containers of one type. */
export interface ContainerMovement {
  /** The id of the delivery or the entry. */
  id: string;
  date: string;
  /** Null for an entry, which counts before its day's visits. */
  shift: Shift | null;
  issued: number;
  /** For an assumed delivery, the most that it takes back. */
  returned: number;
  /** Set for an assumed delivery. Those of one visit take the empties in this order. */
  assumedSortKey?: string;
}

export interface ContainerHistory {
  /** The count that was held before `movements`. */
  initialCount: number;
  movements: readonly ContainerMovement[];
}

interface ReplayResult {
  heldCount: number;
  /** The empties that each assumed delivery takes back. */
  returnedCountsById: Map<string, number>;
}

function getVisitKey({ date, shift }: ContainerMovement): string {
  return `${date}:${shift === null ? 0 : SHIFTS.indexOf(shift) + 1}`;
}

/** What people recorded at a visit precedes what is assumed of it. */
function compareMovements(first: ContainerMovement, second: ContainerMovement): number {
  const getKey = (movement: ContainerMovement): string =>
    `${getVisitKey(movement)}:${movement.assumedSortKey ?? ''}`;
  return getKey(first) < getKey(second) ? -1 : 1;
}

/** An assumed delivery takes back at most what was held before its visit. */
export function replayHistory({ initialCount, movements }: ContainerHistory): ReplayResult {
  const returnedCountsById = new Map<string, number>();
  let emptyCount = initialCount;
  let fullCount = 0;
  let visitKey = '';
  for (const movement of [...movements].sort(compareMovements)) {
    if (getVisitKey(movement) !== visitKey) {
      visitKey = getVisitKey(movement);
      emptyCount += fullCount;
      fullCount = 0;
    }
    let { returned } = movement;
    if (movement.assumedSortKey) {
      returned = Math.min(returned, Math.max(0, emptyCount));
      returnedCountsById.set(movement.id, returned);
    }
    emptyCount -= returned;
    fullCount += movement.issued;
  }
  return { heldCount: emptyCount + fullCount, returnedCountsById };
}
