import { randomUUID } from 'node:crypto';
import { insertSyncedRows } from '../../db/businessRows.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { pauses } from '../../db/schema/index.ts';
import { addDays, getEarlierDate } from '../../domain/dates.ts';
import { getEarliestReconciledDate } from '../../domain/scheduleChanges.ts';
import { loadSchedules } from '../subscriptions/repository.ts';

/**
 * Call before the customers leave their route on `moveDate`. A schedule includes only the current
 * route's holidays, so the earlier ones become pauses; otherwise those dates would be due again.
 */
export async function copyRouteHolidaysToPauses(
  context: WriteContext,
  customerIds: readonly string[],
  moveDate: string,
): Promise<void> {
  const earliestDate = getEarliestReconciledDate(context.today);
  const schedules = await loadSchedules(context, { customerIds }, earliestDate);
  const rows = schedules.flatMap(({ subscription, holidays }) =>
    holidays
      .filter((holiday) => holiday.routeId !== null)
      .map(({ fromDate, toDate }) => ({
        id: randomUUID(),
        subscriptionId: subscription.id,
        fromDate,
        toDate: getEarlierDate(toDate, addDays(moveDate, -1)),
      }))
      .filter(({ fromDate, toDate }) => fromDate <= toDate),
  );
  await insertSyncedRows(context, pauses, rows);
}
