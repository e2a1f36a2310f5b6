import { addDays, getLaterDate, isDateInRange } from '@domain/dates';
import { SHIFTS } from '@domain/enums';
import type { Pause } from '@domain/pause';
import type { Terms } from '@domain/terms';

import { listSchedules } from '../../../src/db/queries/schedules';
import { selectRows } from '../../../src/db/rows';
import {
  getValuesOn,
  planSubscriptionEdit,
} from '../../../src/screens/subscriptions/editor/subscriptionEditPlan';
import * as services from '../../../src/services/subscriptions';
import { recordEdit, recordFieldEdits } from '../model/editOrder';
import * as scheduleEdits from '../model/scheduleEdits';
import { getEntry, PATTERNS, type Terms as ModelTerms } from '../model/state';
import { NoCandidateError } from '../random';
import {
  hasRandomId,
  pickDate,
  pickDateRange,
  pickEditedValues,
  pickId,
  pickQuantity,
  pickRow,
  reserveNextUuid,
  type ActionContext,
  type UserAction,
} from './picks';

async function pickTerms(context: ActionContext, fromDate: string): Promise<Terms & ModelTerms> {
  const { random } = context;
  const pattern = random.getBoolean() ? 'daily' : random.pickItem(PATTERNS);
  return {
    productId: await pickId(context, 'products'),
    quantity: pickQuantity(context),
    pattern,
    weekdays: pattern === 'weekdays' ? [0, ...random.pickSubset([1, 2, 3, 4, 5, 6])] : null,
    customDates:
      pattern === 'custom' ? [fromDate, addDays(fromDate, random.getInteger(1, 5))] : null,
    intervalDays: pattern === 'interval' ? random.getInteger(2, 4) : null,
    monthDays: pattern === 'monthly' ? [...random.pickSubset([1, 2, 5, 28, 30]), 31] : null,
    shift: random.pickItem(SHIFTS),
  };
}

export async function subscribeCustomer(context: ActionContext, customerId: string): Promise<void> {
  const startDate = pickDate(context, -4, 1);
  const fields = { ...(await pickTerms(context, startDate)), customerId, startDate, endDate: null };
  const id = await services.createSubscription(context, fields);
  await context.recordIntent((model) => scheduleEdits.addSubscription(model, { ...fields, id }));
}

async function addSubscription(context: ActionContext): Promise<void> {
  await subscribeCustomer(context, await pickId(context, 'customers'));
}

async function correctStartingTerms(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'subscriptions');
  const startDate = context.random.getBoolean() ? shown.startDate : pickDate(context, -4, 1);
  const values = { ...(await pickTerms(context, startDate)), startDate };
  const edited = pickEditedValues(values, shown);
  await services.updateSubscription(context, { ...values, id });
  await context.recordIntent((model) => scheduleEdits.editSubscription(model, id, edited));
}

/** Prefers a subscription that already has an end, so that people often change their mind. */
async function endSubscription(context: ActionContext): Promise<void> {
  const subscriptions = await selectRows(context.transaction, 'subscriptions');
  const { id, ...shown } = context.random.pickWeighted(
    subscriptions.map((row) => [row, row.endDate ? 8 : 1]),
  );
  const stopDate = pickDate(context, -2, 6);
  const endDate = addDays(getLaterDate(stopDate, shown.startDate), -1);
  const edited = pickEditedValues({ endDate }, shown);
  await services.endSubscriptions(context, { subscriptionIds: [id], stopDate });
  await context.recordIntent((model) => scheduleEdits.editSubscription(model, id, edited));
}

async function clearEndDate(context: ActionContext): Promise<void> {
  const { id } = context.random.pickItem(
    await selectRows(context.transaction, 'subscriptions', 'WHERE endDate IS NOT NULL'),
  );
  await services.updateSubscription(context, { id, endDate: null });
  await context.recordIntent((model) =>
    scheduleEdits.editSubscription(model, id, { endDate: null }),
  );
}

/** Changes one term in the editor, often on a date that already has a planned change. */
async function changeTerms(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const schedule = random.pickItem(
    await listSchedules(transaction, await pickRow(context, 'customers')),
  );
  const { id, endDate } = schedule.subscription;
  const date = random.pickItem([
    pickDate(context, -3, 3),
    ...schedule.versions.map((version) => version.effectiveFrom),
  ]);
  const { quantity, productId, shift, ...recurrence } = await pickTerms(context, date);
  const shown = getValuesOn(schedule, date);
  const keepsPattern =
    recurrence.pattern === shown.pattern ||
    recurrence.customDates?.some((day) => !isDateInRange(day, date, endDate));
  const terms: Partial<ModelTerms> =
    keepsPattern || random.getBoolean(0.3)
      ? pickEditedValues(
          random.pickItem<Partial<ModelTerms>>([{ quantity }, { productId }, { shift }]),
          shown,
        )
      : recurrence;
  const baseline = { schedule, target: 'newVersion', values: shown } as const;
  await services.applySubscriptionEdit(
    context,
    planSubscriptionEdit(baseline, {
      ...shown,
      ...terms,
      weekdays: terms.weekdays ?? shown.weekdays,
      monthDays: terms.monthDays ?? shown.monthDays,
    }),
  );
  await context.recordIntent((model) => scheduleEdits.changeTerms(model, id, date, terms));
}

/** The person means the terms that their phone shows to start on the new date instead. */
async function moveChange(context: ActionContext): Promise<void> {
  const version = await pickRow(context, 'subscriptionVersions');
  const { id, subscriptionId, effectiveFrom: previousEffectiveFrom, ...shown } = version;
  const effectiveFrom = pickDate(context, -3, 4);
  if (effectiveFrom === previousEffectiveFrom) throw new NoCandidateError('the date is unchanged');
  const terms = Object.fromEntries(Object.entries(shown).filter(([, value]) => value !== null));
  await services.changeTerms(context, { subscriptionId, previousEffectiveFrom, effectiveFrom });
  await context.recordIntent(
    (model) => scheduleEdits.changeTerms(model, subscriptionId, effectiveFrom, terms),
    (model) => scheduleEdits.removeChange(model, subscriptionId, previousEffectiveFrom),
  );
}

async function removeChange(context: ActionContext): Promise<void> {
  const { subscriptionId, effectiveFrom } = await pickRow(context, 'subscriptionVersions');
  await services.changeTerms(context, { subscriptionId, effectiveFrom, isDeleted: true });
  await context.recordIntent((model) =>
    scheduleEdits.removeChange(model, subscriptionId, effectiveFrom),
  );
}

async function addPause(context: ActionContext): Promise<void> {
  const id = context.createUuid();
  const subscriptionId = await pickId(context, 'subscriptions');
  const range = pickDateRange(context);
  await services.pauseSubscriptions(reserveNextUuid(context, id), {
    ...range,
    subscriptionIds: [subscriptionId],
  });
  await context.recordIntent((model) => model.pauses.set(id, { ...range, subscriptionId }));
}

/** Picks one that no equal pause is changed together with. */
async function pickPause({ random, transaction }: ActionContext): Promise<Pause> {
  const clause = 'GROUP BY subscriptionId, fromDate, toDate HAVING count(*) = 1';
  return random.pickItem((await selectRows(transaction, 'pauses', clause)).filter(hasRandomId));
}

async function editPause(context: ActionContext): Promise<void> {
  const { random } = context;
  const { id, ...shown } = await pickPause(context);
  const extended = { fromDate: shown.fromDate, toDate: pickDate(context, 0, 5) };
  const range = random.getBoolean() ? extended : pickDateRange(context);
  const edited = pickEditedValues(range, shown);
  await services.updatePause(context, { ...range, id });
  await context.recordIntent((model) =>
    Object.assign(getEntry(model.pauses, id), recordFieldEdits(model, id, edited)),
  );
}

async function removePause(context: ActionContext): Promise<void> {
  const { id } = await pickPause(context);
  await services.deletePause(context, id);
  await context.recordIntent((model) => model.pauses.delete(id));
}

async function resumeSubscription(context: ActionContext): Promise<void> {
  const pauses = await selectRows(context.transaction, 'pauses');
  const { id, subscriptionId, fromDate } = context.random.pickItem(pauses.filter(hasRandomId));
  const resumeDate = addDays(fromDate, context.random.getInteger(0, 1));
  const coveringIds = pauses
    .filter(
      (pause) =>
        pause.subscriptionId === subscriptionId &&
        isDateInRange(resumeDate, pause.fromDate, pause.toDate),
    )
    .map((pause) => pause.id);
  // The server could refuse the change of one pause and apply that of another.
  if (coveringIds.join() !== id)
    throw new NoCandidateError('resumeDate is not in this pause alone');
  await services.resumeSubscriptions(context, { subscriptionIds: [subscriptionId], resumeDate });
  await context.recordIntent((model) => {
    if (resumeDate === fromDate) model.pauses.delete(id);
    else if (recordEdit(model, `${id} toDate`))
      getEntry(model.pauses, id).toDate = addDays(resumeDate, -1);
  });
}

export const SUBSCRIPTION_ACTIONS: UserAction[] = [
  { run: addSubscription, permission: 'manage_subscriptions', weight: 3 },
  { run: correctStartingTerms, permission: 'manage_subscriptions', weight: 1 },
  { run: endSubscription, permission: 'manage_subscriptions', weight: 3 },
  { run: clearEndDate, permission: 'manage_subscriptions', weight: 2 },
  { run: changeTerms, permission: 'manage_subscriptions', weight: 8 },
  { run: moveChange, permission: 'manage_subscriptions', weight: 2 },
  { run: removeChange, permission: 'manage_subscriptions', weight: 1 },
  { run: addPause, permission: 'manage_subscriptions', weight: 4 },
  { run: editPause, permission: 'manage_subscriptions', weight: 2 },
  { run: removePause, permission: 'manage_subscriptions', weight: 1 },
  { run: resumeSubscription, permission: 'manage_subscriptions', weight: 2 },
];
