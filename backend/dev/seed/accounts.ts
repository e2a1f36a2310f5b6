import { randomUUID } from 'node:crypto';
import { and, eq, sum } from 'drizzle-orm';
import type { MemberWriteContext } from '../../src/db/contexts.ts';
import { customers, deliveries, payments } from '../../src/db/schema/index.ts';
import { countDaysBetween, getMonthDay } from '../../src/domain/dates.ts';
import type { PayloadInput } from '../../src/domain/entities.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import type { Team } from './masterData.ts';
import { applySeedItems, buildItem, getSampleId } from './outbox.ts';
import { SAMPLE_SUPPLIERS } from './sampleCatalogue.ts';

const SALARY_MONTH_DAY = 25;

/** Pays suppliers and fuel on every seventh day from `startDate`, and salary and rent monthly. */
export async function seedOutgoings(
  context: MemberWriteContext,
  team: Team,
  startDate: string,
): Promise<void> {
  const date = context.today;
  const buildExpenseItem = (expense: Omit<PayloadInput<'expense'>, 'id' | 'date'>): OutboxItem =>
    buildItem('expense', { id: randomUUID(), date, ...expense });

  if (countDaysBetween(startDate, date) % 7 === 6) {
    await applySeedItems(context, [
      buildExpenseItem({ category: 'fuel', amountPaise: 30_000 }),
      ...SAMPLE_SUPPLIERS.map(({ name, weeklyPaymentPaise }) =>
        buildItem('supplierEntry', {
          id: randomUUID(),
          supplierId: getSampleId(context, name),
          type: 'payment',
          amountPaise: weeklyPaymentPaise,
          date,
        }),
      ),
    ]);
  }
  if (getMonthDay(date) === SALARY_MONTH_DAY) {
    await applySeedItems(context, [
      buildExpenseItem({ category: 'salary', amountPaise: 500_000, memberId: team.staff.id }),
      buildExpenseItem({ category: 'rent', amountPaise: 250_000 }),
    ]);
  }
}

/** Closes the staff member's round, with all cash handed over and one pouch damaged. */
export async function seedClosedRound(context: MemberWriteContext, team: Team): Promise<void> {
  const { transaction, today: date } = context;
  const memberId = team.staff.id;
  const routeId = getSampleId(context, 'Kothrud');
  const totals = await transaction
    .select({ productId: deliveries.productId, qty: sum(deliveries.deliveredQty).mapWith(Number) })
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(
      and(
        eq(customers.routeId, routeId),
        eq(deliveries.date, date),
        eq(deliveries.status, 'delivered'),
      ),
    )
    .groupBy(deliveries.productId);
  const [cash] = await transaction
    .select({ totalPaise: sum(payments.amountPaise).mapWith(Number) })
    .from(payments)
    .where(and(eq(payments.recordedBy, memberId), eq(payments.date, date)));

  await applySeedItems(context, [
    buildItem('settlement', {
      memberId,
      date,
      routeIds: [routeId],
      lines: totals.map(({ productId, qty }) => {
        const damagedQty = productId === getSampleId(context, 'tonedMilk') ? 1 : 0;
        return {
          productId,
          loadedQty: qty + damagedQty,
          seenDeliveredQty: qty,
          returnedQty: 0,
          damagedQty,
        };
      }),
      handedOverPaise: cash?.totalPaise ?? 0,
      seenCarriedPaise: 0,
      savedAt: context.now.toISOString(),
    }),
  ]);
}
