import type { DepositEntryKind } from './enums.ts';

export const DEPOSIT_ACTIONS = ['apply', 'refund'] as const;
export type DepositAction = (typeof DEPOSIT_ACTIONS)[number];

export interface DepositSettlement {
  depositAppliedPaise: number;
  depositRefundedPaise: number;
  /** Positive is left to collect. Negative is an advance to give back. */
  balancePaise: number;
}

export function getDepositChangePaise(entry: {
  kind: DepositEntryKind;
  amountPaise: number;
}): number {
  return entry.kind === 'received' ? entry.amountPaise : -entry.amountPaise;
}

/** Empties the deposit. `apply` uses as much of it as `duePaise` needs, and refunds the rest. */
export function settleDeposit(
  duePaise: number,
  depositPaise: number,
  action: DepositAction,
): DepositSettlement {
  const depositAppliedPaise =
    action === 'apply' ? Math.min(depositPaise, Math.max(0, duePaise)) : 0;
  return {
    depositAppliedPaise,
    depositRefundedPaise: depositPaise - depositAppliedPaise,
    balancePaise: duePaise - depositAppliedPaise,
  };
}
