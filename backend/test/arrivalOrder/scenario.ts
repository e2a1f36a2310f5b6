import fc from 'fast-check';
import { HttpError } from '../../src/domain/httpError.ts';
import { PERMISSIONS, type Permission } from '../../src/domain/permissions.ts';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { createProduct, createRoute, createSubscribedCustomer } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';
import {
  ACTIONS,
  EDIT_ACTIONS,
  ENTRY_ACTIONS,
  MARK_ACTIONS,
  ROUND_DATE,
  type Stop,
} from './actions.ts';
import { createOfflinePhone, type OfflinePhone } from './offlinePhone.ts';

const SENDERS = ['owner', 'manager', 'staff'] as const;
export type Sender = (typeof SENDERS)[number];

const START_TIME = Date.parse(`${ROUND_DATE}T05:00:00+05:30`);

const ACCESS_CHANGES = {
  removeMember: (owner, id) => owner.delete(`/members/${id}`).expect(204),
  revokeFlags: (owner, id) => owner.patch(`/members/${id}`, { perms: [] }).expect(200),
  revokeRoute: (owner, id) => owner.patch(`/members/${id}`, { routeIds: [] }).expect(200),
  keepOnlyMarking: (owner, id) =>
    owner.patch(`/members/${id}`, { perms: ['mark_deliveries'] }).expect(200),
} satisfies Record<string, (owner: MemberClient, memberId: string) => Promise<unknown>>;

function pickKey<Key extends string>(values: Record<Key, unknown>, weight = 1) {
  return { arbitrary: fc.constantFrom(...(Object.keys(values) as Key[])), weight };
}

const stepArbitrary = fc.record({
  sender: fc.constantFrom(...SENDERS),
  action: fc.oneof(
    pickKey(MARK_ACTIONS, 4),
    // Most of the rules concern these.
    {
      arbitrary: fc.constantFrom('markRest', 'markRest', 'undoMark', 'placeOrder', 'returnBottles'),
      weight: 5,
    },
    pickKey(EDIT_ACTIONS, 5),
    pickKey(ENTRY_ACTIONS, 3),
  ),
  lineIndex: fc.nat(2),
  count: fc.integer({ min: 1, max: 3 }),
});

type Step = Value<typeof stepArbitrary>;

/**
 * An order stands or not by when it arrives around an activation, and a collector's Undo of synced
 * cash goes to review if it arrives late.
 */
function dependsOnArrival(stop: { syncedSteps: Step[]; offlineSteps: Step[] }): boolean {
  const hasStep = (steps: Step[], action: Step['action'], sender?: Sender): boolean =>
    steps.some((step) => step.action === action && step.sender === (sender ?? step.sender));
  const { syncedSteps, offlineSteps } = stop;
  return (
    (hasStep(offlineSteps, 'placeOrder') && hasStep(offlineSteps, 'activateCustomer')) ||
    (hasStep(syncedSteps, 'collectCash', 'staff') && hasStep(offlineSteps, 'undoCash', 'staff'))
  );
}

const stopArbitrary = fc.record({
  /** Without opening bottles and a deposit, the customer can be deleted. */
  hasBalances: fc.boolean(),
  syncedSteps: fc.array(stepArbitrary, { maxLength: 2 }),
  offlineSteps: fc.array(stepArbitrary, { maxLength: 10, size: 'max' }),
});

/** Small enough for each queue to be one batch. */
export const scenarioArbitrary = fc.record({
  stops: fc.array(
    stopArbitrary.filter((stop) => !dependsOnArrival(stop)),
    { minLength: 1, maxLength: 4, size: 'max' },
  ),
  /** Pull once more before they go offline. The others can have missed a synced step. */
  currentSenders: fc.subarray([...SENDERS]),
  accessChange: fc.option(
    fc.record({
      sender: fc.constantFrom('manager', 'staff'),
      change: pickKey(ACCESS_CHANGES).arbitrary,
    }),
    { freq: 2 },
  ),
  isAssumed: fc.boolean(),
  exchangesContainers: fc.boolean(),
  /** The other queues arrive on the next day. */
  pushCountBeforeMidnight: fc.nat(SENDERS.length - 1),
  omitsPulledVersion: fc.boolean(),
});

type Value<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Result> ? Result : never;
export type Scenario = Value<typeof scenarioArbitrary>;

async function createStop(
  owner: MemberClient,
  routeId: string,
  { hasBalances, exchangesContainers }: { hasBalances: boolean; exchangesContainers: boolean },
): Promise<Stop> {
  const product = { returnableType: 'bottle', exchangesContainers } as const;
  const balances = hasBalances ? { openingContainers: { bottle: 3 }, depositPaise: 30_000 } : {};
  const { subscription } = await createSubscribedCustomer(owner, {
    product,
    customer: { routeId, ...balances },
  });
  const { id: orderProductId } = await createProduct(owner, product);
  return { ...subscription, subscriptionId: subscription.id, orderProductId };
}

/** Does nothing if the phone refuses the step. */
async function performStep(
  phone: OfflinePhone,
  stop: Stop,
  { action, lineIndex, count }: Step,
  stepIndex: number,
): Promise<void> {
  const markedAt = new Date(START_TIME + stepIndex * 1000).toISOString();
  phone.setTime(markedAt);
  try {
    const lines = phone.listLines(stop.customerId, ROUND_DATE);
    await ACTIONS[action]({
      ...stop,
      phone,
      line: lines[lineIndex % lines.length],
      count,
      markedAt,
    });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
  }
}

/** Creates a business and leaves its three phones with unsent queues. */
export async function recordQueues(server: TestServer, scenario: Scenario) {
  server.clock.setDate(ROUND_DATE);
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner, { assumeDelivered: scenario.isAssumed });
  const stops = [];
  for (const steps of scenario.stops)
    stops.push({ ...steps, ...(await createStop(owner, routeId, { ...scenario, ...steps })) });
  const createPhone = async (role: 'manager' | 'staff', perms?: Permission[]) =>
    createOfflinePhone(await createMember(owner, { role, perms, routeIds: [routeId] }));
  const phones = {
    owner: await createOfflinePhone(owner),
    manager: await createPhone('manager', [...PERMISSIONS]),
    staff: await createPhone('staff'),
  };

  let stepIndex = 0;
  for (const stop of stops) {
    for (const step of stop.syncedSteps) {
      await performStep(phones[step.sender], stop, step, stepIndex++);
      await phones[step.sender].syncQueue();
    }
  }
  for (const sender of scenario.currentSenders) await phones[sender].syncQueue();
  for (const stop of stops) {
    for (const step of stop.offlineSteps)
      await performStep(phones[step.sender], stop, step, stepIndex++);
  }

  const { accessChange } = scenario;
  if (accessChange)
    await ACCESS_CHANGES[accessChange.change](owner, phones[accessChange.sender].memberId);
  return { owner, phones };
}
