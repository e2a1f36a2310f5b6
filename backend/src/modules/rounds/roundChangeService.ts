import { z } from 'zod';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { runBusinessRead } from '../../db/transactions.ts';
import type { DeliveryPayload } from '../../domain/delivery.ts';
import type { Language } from '../../domain/enums.ts';
import { dateField, idField } from '../../domain/fields.ts';
import { hasPermission } from '../../domain/permissions.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { enqueueJob, type JobDefinition } from '../../runtime/jobs.ts';
import { hashPendingLines, listRouteMembers } from './roundChangeRepository.ts';

/** The title is the route's name. No customer is named, because a locked phone shows the text. */
const PUSH_BODIES: Record<Language, string> = {
  en: "Today's round has changed. Check it before you deliver.",
  hi: 'आज की लाइन में बदलाव है। देने से पहले देख लें।',
  mr: 'आजच्या लाइनमध्ये बदल आहे. देण्याआधी पाहून घ्या.',
};

const roundChangeSchema = z.object({
  businessId: idField,
  memberId: idField,
  routeId: idField,
  date: dateField,
});

export const roundChangePushJob: JobDefinition<z.infer<typeof roundChangeSchema>> = {
  name: 'sendRoundChangePush',
  payloadSchema: roundChangeSchema,
  // Eight attempts span about half an hour, after which the member has passed the stop.
  maxAttempts: 8,
  coalescing: { delaySeconds: 60, getKey: ({ memberId, routeId }) => `${memberId}:${routeId}` },
  async run(dependencies, { businessId, memberId, routeId, date }) {
    const routeMembers = await runBusinessRead(dependencies, businessId, async (context) =>
      context.today === date ? listRouteMembers(context) : [],
    );
    const recipient = routeMembers.find(
      (row) => row.memberId === memberId && row.routeId === routeId,
    );
    if (!recipient) return;
    await dependencies.pushGateway.send(
      [memberId],
      recipient.routeName,
      PUSH_BODIES[recipient.language],
    );
  },
};

/**
 * Runs `write`, and queues a push to the other members of each route on which it changed today's
 * pending lines within `filter`. A null `filter` costs no statement.
 */
export async function trackRoundChanges<Result>(
  context: MemberWriteContext,
  filter: LineFilter | null,
  write: () => Promise<Result>,
): Promise<Result> {
  if (!filter) return write();
  const { transaction, businessId, member, today: date } = context;
  const recipients = (await listRouteMembers(context)).filter((row) => row.memberId !== member.id);
  if (recipients.length === 0) return write();

  const previousHashes = await hashPendingLines(context, filter);
  const result = await write();
  const hashes = await hashPendingLines(context, filter);
  for (const { memberId, routeId } of recipients) {
    if (hashes.get(routeId) !== previousHashes.get(routeId))
      await enqueueJob(transaction, roundChangePushJob, { businessId, memberId, routeId, date });
  }
  return result;
}

/**
 * Selects the customers for whom `items` request a quantity or an order for today, or returns null.
 * One that comes with a mark, or from a member without `manage_subscriptions`, was set at the door.
 */
export function getRequestFilter(
  { member, today }: MemberWriteContext,
  items: readonly { payload: DeliveryPayload }[],
): LineFilter | null {
  if (!hasPermission(member, 'manage_subscriptions')) return null;
  const payloads = items.map(({ payload }) => payload).filter(({ date }) => date === today);
  const markedIds = payloads
    .filter(({ lines }) => lines.some(({ status }) => status !== undefined))
    .map(({ customerId }) => customerId);
  const customerIds = payloads
    .map(({ customerId }) => customerId)
    .filter((id) => !markedIds.includes(id));
  return customerIds.length > 0 ? { customerIds } : null;
}
