import { z } from 'zod';
import type { WriteContext } from '../../db/contexts.ts';
import type { Language, MemberRole } from '../../domain/enums.ts';
import { groupMemberIdsByLanguage } from './memberRepository.ts';
import { enqueueJob, type JobDefinition } from '../../runtime/jobs.ts';

const pushMessageSchema = z.object({
  memberIds: z.array(z.uuid()),
  title: z.string(),
  body: z.string(),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushText = Omit<PushMessage, 'memberIds'>;

export const sendPushJob: JobDefinition<PushMessage> = {
  name: 'sendPush',
  payloadSchema: pushMessageSchema,
  // Ten attempts span about three and a half hours, after which the message is stale.
  maxAttempts: 10,
  run: ({ pushGateway }, { memberIds, title, body }) => pushGateway.send(memberIds, title, body),
};

/** Queues a push to the active members with one of `roles`, each in their own language. */
export async function enqueuePush(
  context: WriteContext,
  roles: readonly MemberRole[],
  formatText: (language: Language) => PushText,
): Promise<void> {
  for (const { language, memberIds } of await groupMemberIdsByLanguage(context, roles)) {
    await enqueueJob(context.transaction, sendPushJob, { memberIds, ...formatText(language) });
  }
}
