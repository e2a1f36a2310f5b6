import { eq } from 'drizzle-orm';
import type { MemberRecord, MemberWriteContext, WriteContext } from '../../src/db/contexts.ts';
import { users } from '../../src/db/schema/accounts.ts';
import { runTransaction } from '../../src/db/transactions.ts';
import type { Dependencies } from '../../src/runtime/dependencies.ts';
import {
  addDays,
  addMonths,
  getBusinessDate,
  getMonth,
  getMonthStartDate,
  listDates,
} from '../../src/domain/dates.ts';
import { findOrCreateUser } from '../../src/modules/identity/accountRepository.ts';
import { insertBusiness } from '../../src/modules/identity/businessRepository.ts';
import { activateMember, addOwner } from '../../src/modules/identity/activationService.ts';
import { changeMember } from '../../src/modules/identity/scopeService.ts';
import { inviteMember } from '../../src/modules/identity/memberService.ts';
import { seedClosedRound, seedOutgoings } from './accounts.ts';
import { seedAdvance, seedCollections, seedOfficeBill } from './billing.ts';
import { seedMorning, seedRounds } from './dailyActivity.ts';
import { SEED_LOGINS } from './logins.ts';
import { seedMasterData, type Team } from './masterData.ts';
import { seedDisputedMark, seedUpcomingChanges, seedWastage } from './recentActivity.ts';
import { SAMPLE_BUSINESS } from './sampleData.ts';

async function seedMember(context: WriteContext, role: 'manager' | 'staff'): Promise<MemberRecord> {
  const { id, phone } = await inviteMember(context, { role, ...SEED_LOGINS[role] });
  return activateMember(context, id, await findOrCreateUser(context.transaction, phone));
}

async function seedTeam(context: WriteContext): Promise<Team> {
  const { name, phone } = SEED_LOGINS.owner;
  const owner = await addOwner(context, {
    id: await findOrCreateUser(context.transaction, phone),
    phone,
  });
  const staff = await seedMember(context, 'staff');
  return {
    owner: await changeMember(context, owner, { name }),
    manager: await seedMember(context, 'manager'),
    staff: await changeMember(context, staff, { perms: [...staff.perms, 'view_dues'] }),
  };
}

/**
 * Replays a dairy's books from the first of last month, and leaves today's round pending. It is one
 * transaction, so an interrupted start leaves nothing half seeded.
 */
export async function seedDairyIfMissing({ database, clock }: Dependencies): Promise<void> {
  if (await database.$count(users, eq(users.phone, SEED_LOGINS.owner.phone))) return;
  const now = clock.getNow();
  const today = getBusinessDate(now);
  const yesterday = addDays(today, -1);
  const startDate = getMonthStartDate(addMonths(getMonth(today), -1));

  await runTransaction(database, async (transaction) => {
    const { id: businessId, syncVersion } = await insertBusiness(transaction, {
      ...SAMPLE_BUSINESS,
      phone: SEED_LOGINS.owner.phone,
      syncVersion: 1,
      generatedThroughDate: startDate,
    });
    const todayContext: WriteContext = { transaction, businessId, syncVersion, now, today };
    const getPastContext = (date: string): WriteContext => ({
      ...todayContext,
      now: new Date(`${date}T06:30+05:30`),
      today: date,
    });

    const team = await seedTeam(getPastContext(startDate));
    const getOwnerContext = (date: string): MemberWriteContext => ({
      ...(date === today ? todayContext : getPastContext(date)),
      member: team.owner,
    });

    await seedMasterData(getOwnerContext(startDate), team);
    for (const date of listDates(startDate, yesterday)) {
      await seedMorning(getPastContext(date), team);
      await seedRounds(getPastContext(date), team);
      await seedOutgoings(getOwnerContext(date), team, startDate);
      await seedOfficeBill(getOwnerContext(date), today);
    }
    await seedDisputedMark(getPastContext(yesterday), team);
    await seedCollections(getPastContext(yesterday), team);
    await seedClosedRound(getOwnerContext(yesterday), team);

    await seedAdvance(getOwnerContext(today), startDate);
    await seedWastage(getOwnerContext(today));
    await seedUpcomingChanges(getOwnerContext(today));
    await seedMorning(todayContext, team);
  });
}
