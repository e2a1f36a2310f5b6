import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Delivery } from '../../src/domain/delivery.ts';
import { isCancelledLine } from '../../src/domain/deliveryLines.ts';
import { listDisputes } from '../../src/domain/markRanking.ts';
import { listMarks } from '../../src/domain/marks.ts';
import { createLine, SUBSCRIPTION_ID } from './factories.ts';
import { applyActions, type MarkAction } from './markActions.ts';

const OPTIONS = { seed: 15, numRuns: 1000 };
const START_TIME = Date.parse('2026-11-09T22:00:00+05:30');
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  memberId: fc.constantFrom('owner', 'manager', 'staff'),
  kind: fc.constantFrom('deliver', 'skip', 'bulk', 'quantity', 'undo', 'cancel'),
  extraQty: fc.constantFrom(-0.5, 0, 1),
  returnedCount: fc.constantFrom(undefined, 0, 2),
  pullsFirst: fc.boolean(),
  elapsedHours: fc.integer({ min: 0, max: 2 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns null if the phone's screen does not offer the step. */
function buildChange(
  { kind, extraQty }: Step,
  shown: Delivery,
): Partial<MarkAction['change']> | null {
  if (isCancelledLine(shown)) return null;
  if (kind === 'deliver') return { status: 'delivered', extraQty };
  if (kind === 'skip') return { status: 'skipped' };
  if (shown.status !== 'pending') {
    const mark = listMarks(shown).findLast(({ status }) => status !== 'pending');
    return kind === 'undo' && mark ? { status: 'pending', withdrawnMarkIds: [mark.id] } : null;
  }
  if (kind === 'bulk') return { status: 'delivered', extraQty: shown.extraQty };
  if (kind === 'cancel') return shown.subscriptionId ? null : { expectedQty: 0 };
  return kind === 'quantity' ? { extraQty } : null;
}

/** Each member acts on what their own phone shows. */
function recordActions(line: Delivery, steps: readonly Step[]): MarkAction[] {
  const actions: MarkAction[] = [];
  const linesByMemberId = new Map<string, Delivery>();
  let time = START_TIME;
  for (const [index, step] of steps.entries()) {
    time += step.elapsedHours * HOUR_MS;
    const shown = step.pullsFirst
      ? applyActions(line, actions)
      : (linesByMemberId.get(step.memberId) ?? line);
    const change = buildChange(step, shown);
    if (!change) continue;
    const action: MarkAction = {
      change: {
        expectedQty: 1,
        extraQty: 0,
        skipReason: null,
        returnedCount: step.returnedCount,
        seenMarkId: shown.markId,
        ...change,
      },
      origin: {
        id: `mark ${index}`,
        markSource: step.kind === 'bulk' ? 'bulk' : 'manual',
        markedAt: new Date(time).toISOString(),
        markedBy: step.memberId,
      },
    };
    actions.push(action);
    linesByMemberId.set(step.memberId, applyActions(shown, [action]));
  }
  return actions;
}

const scenarioArbitrary = fc
  .tuple(
    fc.constantFrom('due', 'paused', 'order'),
    fc.array(stepArbitrary, { minLength: 2, maxLength: 10 }),
  )
  .chain(([lineKind, steps]) => {
    const line = createLine({ subscriptionId: lineKind === 'order' ? null : SUBSCRIPTION_ID });
    const actions = recordActions(line, steps);
    const applyAll = (arrivals: readonly MarkAction[]) =>
      applyActions(line, arrivals, lineKind === 'paused');
    return fc
      .shuffledSubarray(actions, { minLength: actions.length })
      .map((shuffled) => ({ actions, shuffled, applyAll }));
  });

/** Takes the phones' turns from `shuffled`, while each phone sends its own queue in order. */
function interleaveQueues(
  actions: readonly MarkAction[],
  shuffled: readonly MarkAction[],
): MarkAction[] {
  const remaining = [...actions];
  return shuffled.flatMap((turn) =>
    remaining.splice(
      remaining.findIndex(({ origin }) => origin.markedBy === turn.origin.markedBy),
      1,
    ),
  );
}

/** A skipped line is not billed, so the price that it may keep is not part of the books. */
function describeOutcome(line: Delivery) {
  const unitPricePaise = line.status === 'delivered' ? line.unitPricePaise : null;
  return { line: { ...line, unitPricePaise }, disputes: listDisputes(line) };
}

it('gives the same line and disputes for every order in which phones sync', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ actions, shuffled, applyAll }) => {
      expect(describeOutcome(applyAll(interleaveQueues(actions, shuffled)))).toEqual(
        describeOutcome(applyAll(actions)),
      );
    }),
    OPTIONS,
  );
});

it('changes neither the books nor the disputes when every action is sent again', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ actions, shuffled, applyAll }) => {
      const [once, twice] = [
        applyAll(actions),
        applyAll([...actions, ...interleaveQueues(actions, shuffled)]),
      ];

      expect(describeOutcome(twice)).toEqual(describeOutcome(once));
    }),
    OPTIONS,
  );
});

it('books or disputes every tap that nobody undid or knowingly replaced', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ actions, applyAll }) => {
      const line = applyAll(actions);
      const disputedIds = listDisputes(line).map(({ mark }) => mark.id);
      const standingTaps = actions.filter(
        ({ origin, change }, index) =>
          origin.markSource === 'manual' &&
          (change.status === 'delivered' || change.status === 'skipped') &&
          !actions
            .slice(index + 1)
            .some(
              (later) =>
                later.origin.markedBy === origin.markedBy ||
                later.change.seenMarkId === origin.id ||
                later.change.withdrawnMarkIds?.includes(origin.id),
            ),
      );

      for (const { origin, change } of standingTaps) {
        const quantity = change.status === 'delivered' ? 1 + change.extraQty : 0;
        if (quantity !== line.deliveredQty) expect(disputedIds).toContain(origin.id);
      }
    }),
    OPTIONS,
  );
});
