import { describe, expect, it } from 'vitest';

import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import { listDisputes } from '../../src/domain/markRanking.ts';
import { applyLineChange, MAX_MARKS_PER_LINE } from '../../src/domain/marks.ts';
import { createLine, SUBSCRIPTION_ID } from './factories.ts';
import { applyActions, type MarkAction } from './markActions.ts';

/** The id is `member@time`. `time` is in India, on the line's date unless it names another. */
function buildAction(
  memberId: string,
  time: string,
  change: Partial<MarkAction['change']>,
  markSource: 'manual' | 'bulk' = 'manual',
): MarkAction {
  const markedAt = `${time.includes('T') ? time : `2026-11-10T${time}`}:00+05:30`;
  return {
    origin: { id: `${memberId}@${time}`, markSource, markedAt, markedBy: memberId },
    change: { expectedQty: 1, extraQty: 0, skipReason: null, seenMarkId: null, ...change },
  };
}

const buildTap = (
  memberId: string,
  time: string,
  quantity: number,
  seenMarkId: string | null = null,
) => buildAction(memberId, time, { status: 'delivered', extraQty: quantity - 1, seenMarkId });
const buildBulk = (memberId: string, time: string, quantity: number) =>
  buildAction(memberId, time, { status: 'delivered', extraQty: quantity - 1 }, 'bulk');
const buildQuantity = (
  memberId: string,
  time: string,
  quantity: number,
  seenMarkId: string | null = null,
) => buildAction(memberId, time, { extraQty: quantity - 1, seenMarkId });
const buildUndo = (markId: string) =>
  buildAction('owner', '23:00', { status: 'pending', withdrawnMarkIds: [markId] });

// prettier-ignore
const CASES: [string, MarkAction[], number, string[]][] = [
  ['the later of two taps wins, and the other is disputed', [buildTap('staff', '06:00', 2), buildTap('owner', '07:00', 3)], 3, ['staff@06:00']],
  ['two taps of one quantity agree', [buildTap('staff', '06:00', 2), buildTap('owner', '07:00', 2)], 2, []],
  ['a tap over a seen tap is a correction', [buildTap('staff', '06:00', 2), buildTap('owner', '07:00', 3, 'staff@06:00')], 3, []],
  ['a correction wins although its clock is behind', [buildTap('staff', '06:00', 2), buildTap('owner', '05:00', 3, 'staff@06:00')], 3, []],
  ["only a member's last tap is disputed", [buildTap('staff', '06:00', 2), buildTap('staff', '06:05', 4), buildTap('owner', '07:00', 3)], 3, ['staff@06:05']],
  ['a tap wins over a later bulk mark', [buildTap('staff', '06:00', 2), buildBulk('owner', '07:00', 1)], 2, []],
  ['the earlier of two bulk marks wins', [buildBulk('staff', '06:00', 2), buildBulk('owner', '07:00', 1)], 2, []],
  ['Undo restores the replaced tap', [buildTap('staff', '06:00', 2), buildTap('owner', '07:00', 3), buildUndo('owner@07:00')], 2, []],
  ['Undo restores a replaced bulk mark', [buildBulk('staff', '06:00', 1), buildTap('owner', '07:00', 3), buildUndo('owner@07:00')], 1, []],
  ['a bulk mark can be undone', [buildBulk('owner', '07:00', 1), buildUndo('owner@07:00')], 0, []],
  ["a door quantity wins over another member's bulk mark", [buildBulk('owner', '05:00', 1), buildQuantity('staff', '06:00', 2), buildBulk('staff', '07:00', 2)], 2, []],
  ["a door quantity that only another member's bulk mark completes is disputed", [buildQuantity('staff', '06:00', 2), buildBulk('owner', '07:00', 1)], 2, ['owner@07:00']],
  ["a door quantity that another member's tap overrules is disputed", [buildQuantity('staff', '06:00', 2), buildTap('owner', '07:00', 1)], 1, ['staff@06:00']],
  ['a quantity entered ahead gives way to a bulk mark', [buildQuantity('owner', '2026-11-09T21:00', 3), buildBulk('staff', '07:00', 1)], 1, []],
];

describe.each([
  ['in order', (actions: MarkAction[]) => actions],
  ['in reverse', (actions: MarkAction[]) => actions.toReversed()],
])('arriving %s', (_order, arrangeActions) => {
  it.each(CASES)('%s', (_title, actions, deliveredQty, disputedIds) => {
    const line = applyActions(createLine(), arrangeActions(actions));

    expect(line.deliveredQty).toBe(deliveredQty);
    expect(listDisputes(line).map(({ mark }) => mark.id)).toEqual(disputedIds);
  });
});

it('returns to the quantity entered ahead when the only mark is undone', () => {
  const actions = [
    buildQuantity('owner', '2026-11-09T21:00', 3),
    buildTap('staff', '06:00', 30),
    buildUndo('staff@06:00'),
  ];

  expect(applyActions(createLine(), actions)).toMatchObject({ status: 'pending', extraQty: 2 });
});

it('keeps the extra of a line that was stored without marks through a mark and its Undo', () => {
  const actions = [buildTap('staff', '06:00', 3), buildUndo('staff@06:00')];

  expect(applyActions(createLine({ extraQty: 2 }), actions)).toMatchObject({
    status: 'pending',
    extraQty: 2,
  });
});

it.each([
  ["only its sender's mark", [buildTap('staff', '06:00', 2), buildTap('owner', '07:00', 3)], 2],
  ["another member's mark if its sender has none", [buildTap('staff', '06:00', 2)], 0],
  ['no later tap', [buildTap('staff', '09:00', 2)], 2],
])('withdraws, for an Undo without ids, %s', (_title, actions, deliveredQty) => {
  const undo = buildAction('owner', '08:00', { status: 'pending' });

  expect(applyActions(createLine(), [...actions, undo]).deliveredQty).toBe(deliveredQty);
});

describe('storage', () => {
  it('keeps nothing beside the row for a line that was marked once', () => {
    expect(applyActions(createLine(), [buildTap('staff', '06:00', 2)])).toMatchObject({
      marks: null,
      withdrawnMarkIds: null,
    });
  });

  it('keeps only the last press of a stepper', () => {
    const actions = [
      buildQuantity('staff', '06:00', 2),
      buildQuantity('staff', '06:01', 3, 'staff@06:00'),
    ];

    expect(applyActions(createLine(), actions).marks).toMatchObject([{ extraQty: 2 }]);
  });

  it('limits the marks of one line', () => {
    const actions = Array.from({ length: 30 }, (_, index) =>
      buildTap('staff', `06:${10 + index}`, index),
    );

    const line = applyActions(createLine(), actions);

    expect([line.marks?.length, line.deliveredQty]).toEqual([MAX_MARKS_PER_LINE, 29]);
  });
});

it.each([
  { storedPrice: null, status: 'delivered', expected: 7000 },
  { storedPrice: 6000, status: 'delivered', expected: 6000 },
  { storedPrice: 6000, status: 'pending', expected: null },
] as const)(
  'leaves price $expected after $status on a line priced $storedPrice',
  ({ storedPrice, status, expected }) => {
    const { change, origin } = buildAction('owner', '06:00', { status });

    const line = applyLineChange(createLine({ unitPricePaise: storedPrice }), change, origin, {
      getPricePaise: () => 7000,
    });

    expect(line.unitPricePaise).toBe(expected);
  },
);

it('does not treat a quantity as a mark', () => {
  expect(applyActions(createLine(), [buildQuantity('staff', '06:00', 3)])).toMatchObject({
    status: 'pending',
    extraQty: 2,
    deliveredQty: 0,
    markedAt: null,
  });
});

it("derives the delivery id that Python's uuid.uuid5 gives", () => {
  expect(getDeliveryId(SUBSCRIPTION_ID, '2026-11-10')).toBe('5f0244ed-2532-5612-b39a-dae95bf28369');
});

it('disputes only the skip of a member who corrected their own Mark the rest', () => {
  const steps = [
    ['staff', 'bulk', { status: 'delivered' }],
    ['staff', 'manual', { status: 'skipped' }],
    ['owner', 'manual', { extraQty: 1 }],
  ] as const;
  const line = createLine();
  const actions = steps.map(([markedBy, markSource, change], index) => ({
    change: { expectedQty: 1, extraQty: 0, skipReason: null, ...change },
    origin: {
      id: `mark ${index}`,
      markSource,
      markedBy,
      markedAt: `${line.date}T0${index}:00:00Z`,
    },
  }));

  expect(listDisputes(applyActions(line, actions))).toMatchObject([
    { mark: { status: 'skipped' } },
  ]);
});
