import { v5 as createUuidV5 } from 'uuid';

// A row with a natural key takes a UUIDv5 of that key as its id, so that every phone and the
// server name the same row without coordination. Stored ids depend on these exact inputs.

export function getDeliveryId(subscriptionId: string, date: string): string {
  return createUuidV5(date, subscriptionId);
}

export function getSubscriptionVersionId(subscriptionId: string, effectiveFrom: string): string {
  return createUuidV5(`version:${effectiveFrom}`, subscriptionId);
}

export function getPriceVersionId(key: {
  productId: string;
  customerId: string | null;
  effectiveFrom: string;
}): string {
  return createUuidV5(`${key.customerId ?? 'list'}:${key.effectiveFrom}`, key.productId);
}

export function getProductIssueId(productId: string, deliveryDate: string): string {
  return createUuidV5(`issue:${deliveryDate}`, productId);
}

export function getOpeningDepositId(customerId: string): string {
  return createUuidV5('openingDeposit', customerId);
}

export function getOpeningContainersId(holder: { customerId: string; type: string }): string {
  return createUuidV5(`openingContainers:${holder.type}`, holder.customerId);
}

export function getDueFollowUpId(customerId: string, type: string): string {
  return createUuidV5(`followUp:${type}`, customerId);
}

export function getInactiveProductPauseId(subscriptionId: string, fromDate: string): string {
  return createUuidV5(`inactiveProduct:${fromDate}`, subscriptionId);
}

export function getSubstituteLineId(deliveryId: string, productId: string): string {
  return createUuidV5(`substitute:${productId}`, deliveryId);
}
