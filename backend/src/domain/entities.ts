import { z } from 'zod';
import { alertWrite } from './alert.ts';
import { getEarliestEnteredDate, requireWithinBackdatingLimit } from './backdating.ts';
import { costVersionWrite } from './costVersion.ts';
import { customerWrite } from './customer.ts';
import { requestDecisionWrite } from './customerRequest.ts';
import { deliveryPayloadSchema } from './delivery.ts';
import { depositEntryWrite } from './depositEntry.ts';
import { dueFollowUpWrite } from './dueFollowUp.ts';
import { expenseWrite } from './expense.ts';
import { holidayWrite } from './holiday.ts';
import { HttpError, parseInput } from './httpError.ts';
import { pauseWrite } from './pause.ts';
import { paymentWrite } from './payment.ts';
import { paymentClaimWrite } from './paymentClaim.ts';
import { paymentReversalWrite } from './paymentReversal.ts';
import type { MemberAccess } from './permissions.ts';
import { priceVersionWrite } from './priceVersion.ts';
import { productWrite } from './product.ts';
import { productIssueWrite } from './productIssue.ts';
import { purchaseWrite } from './purchase.ts';
import { returnableTxnWrite } from './returnableTxn.ts';
import { routeWrite } from './route.ts';
import { settlementWrite } from './settlement.ts';
import { stockMovementWrite, stockReversalWrite } from './stockMovement.ts';
import { stopOrderWrite } from './stopOrder.ts';
import { subscriptionWrite } from './subscription.ts';
import { subscriptionVersionWrite } from './subscriptionVersion.ts';
import { supplierWrite } from './supplier.ts';
import { supplierEntryWrite } from './supplierEntry.ts';
import { supplierOrderWrite } from './supplierOrder.ts';
import type { Author, RowSource, WriteDefinition, WritePlan } from './writes.ts';

/** Every entity that an outbox item can name. */
export const ENTITIES = {
  product: productWrite,
  priceVersion: priceVersionWrite,
  route: routeWrite,
  stopOrder: stopOrderWrite,
  customer: customerWrite,
  subscription: subscriptionWrite,
  subscriptionVersion: subscriptionVersionWrite,
  pause: pauseWrite,
  holiday: holidayWrite,
  requestDecision: requestDecisionWrite,
  productIssue: productIssueWrite,
  payment: paymentWrite,
  paymentReversal: paymentReversalWrite,
  paymentClaim: paymentClaimWrite,
  dueFollowUp: dueFollowUpWrite,
  expense: expenseWrite,
  settlement: settlementWrite,
  returnableTxn: returnableTxnWrite,
  depositEntry: depositEntryWrite,
  stockMovement: stockMovementWrite,
  stockReversal: stockReversalWrite,
  supplier: supplierWrite,
  costVersion: costVersionWrite,
  supplierOrder: supplierOrderWrite,
  purchase: purchaseWrite,
  supplierEntry: supplierEntryWrite,
  alert: alertWrite,
  // Marks arrive by the hundred, so each side loads their rows in bulk for `planLineChanges`.
  delivery: { payloadSchema: deliveryPayloadSchema },
};

export type OutboxEntity = keyof typeof ENTITIES;
export type SingleEntity = Exclude<OutboxEntity, 'delivery'>;
export type PayloadInput<Entity extends OutboxEntity> = z.input<
  (typeof ENTITIES)[Entity]['payloadSchema']
>;
export type Payload<Entity extends OutboxEntity> = z.output<
  (typeof ENTITIES)[Entity]['payloadSchema']
>;

export const OUTBOX_ENTITIES = Object.keys(ENTITIES) as OutboxEntity[];

const DEFINITIONS: { [Entity in SingleEntity]: WriteDefinition<Payload<Entity>> } = ENTITIES;

/** Returns the payload if it is valid, and `member` has the flags that it needs. */
export function authorizeWrite<Entity extends SingleEntity>(
  member: MemberAccess,
  entity: Entity,
  input: unknown,
): Payload<Entity> {
  const definition = DEFINITIONS[entity];
  const payload = parseInput(definition.payloadSchema, input);
  definition.authorize(member, payload);
  return payload;
}

export function isWriteAuthorized<Entity extends SingleEntity>(
  member: MemberAccess,
  entity: Entity,
  payload: Payload<Entity>,
): boolean {
  try {
    DEFINITIONS[entity].authorize(member, payload);
    return true;
  } catch (error) {
    if (error instanceof HttpError) return false;
    throw error;
  }
}

export async function planWrite<Entity extends SingleEntity>(
  source: RowSource,
  author: Author,
  entity: Entity,
  payload: Payload<Entity>,
): Promise<WritePlan> {
  const definition = DEFINITIONS[entity];
  const plan = definition.planChanges(await definition.loadRows(source, payload), payload, author);
  if (plan !== 'superseded')
    requireWithinBackdatingLimit(plan, getEarliestEnteredDate(author.today));
  return plan;
}
