import { newPauseSchema } from '@domain/newRows';
import { dateField } from '@domain/fields';
import type { Payload } from '@domain/payloads';
import { planResume } from '@domain/scheduleChanges';
import { z } from 'zod';

import { createDeleteEffect, createPatchEffect, createPutEffect } from '../db/effects';
import { listPauses } from '../db/queries/schedules';
import { parseInput } from './inputs';
import { enqueueChanges, type Change, type ServiceContext } from './serviceContext';

interface PauseInput {
  subscriptionIds: readonly string[];
  fromDate: string;
  toDate?: string | null;
}

interface ResumeInput {
  subscriptionIds: readonly string[];
  /** The first date that is due again. */
  resumeDate: string;
}

const resumeSchema = z.object({ resumeDate: dateField });

function createPauseUpdate(payload: Payload<'pause'>): Change<'pause'> {
  const effect = payload.isDeleted
    ? createDeleteEffect('pauses', payload.id)
    : createPatchEffect('pauses', payload.id, payload);
  return { payload, effects: [effect] };
}

export async function pauseSubscriptions(
  context: ServiceContext,
  { subscriptionIds, ...dates }: PauseInput,
): Promise<void> {
  const changes = subscriptionIds.map((subscriptionId) => {
    const payload = parseInput(newPauseSchema, {
      ...dates,
      subscriptionId,
      id: context.createUuid(),
    });
    return { payload, effects: [createPutEffect('pauses', { toDate: null, ...payload })] };
  });
  await enqueueChanges(context, 'pause', changes);
}

export async function resumeSubscriptions(
  context: ServiceContext,
  input: ResumeInput,
): Promise<void> {
  const { resumeDate } = parseInput(resumeSchema, input);
  const pauses = await listPauses(context.transaction, input.subscriptionIds);
  await enqueueChanges(context, 'pause', planResume(pauses, resumeDate).map(createPauseUpdate));
}

export function deletePause(context: ServiceContext, id: string): Promise<void> {
  return enqueueChanges(context, 'pause', [createPauseUpdate({ id, isDeleted: true })]);
}
