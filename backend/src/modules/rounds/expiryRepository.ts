import dayjs from 'dayjs';
import { lt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { deletedRows, latestEdits, provisionalWithdrawals } from '../../db/schema/index.ts';
import { addDays, getBusinessDate } from '../../domain/dates.ts';

/** As long as an unused session lasts. The privacy page and the app state it. */
const DELETED_ROW_DAY_COUNT = 90;
/** Only an edit that has waited on a phone for longer than this can replace a later one. */
const LATEST_EDIT_DAY_COUNT = 90;
/** After this, a return or a refund stays in the books, and a competing one goes to review. */
const PROVISIONAL_DAY_COUNT = 30;

/** For every business, including the dormant ones. */
export async function eraseExpiredRows(database: Database, now: Date): Promise<void> {
  const earliestDate = addDays(getBusinessDate(now), -DELETED_ROW_DAY_COUNT);
  await database.delete(deletedRows).where(lt(deletedRows.deletedDate, earliestDate));
  const earliestEditTime = dayjs(now).subtract(LATEST_EDIT_DAY_COUNT, 'day').toDate();
  await database.delete(latestEdits).where(lt(latestEdits.madeAt, earliestEditTime));
  const earliestTime = dayjs(now).subtract(PROVISIONAL_DAY_COUNT, 'day').toDate();
  await database
    .delete(provisionalWithdrawals)
    .where(lt(provisionalWithdrawals.createdAt, earliestTime));
}
