import type { PaymentMode } from './enums.ts';
import type { Permission } from './permissions.ts';

/** Any one of these flags allows recording a payment in `mode`. */
export function listPaymentPermissions(mode: PaymentMode): Permission[] {
  return mode === 'cash' ? ['collect_cash', 'manage_payments'] : ['manage_payments'];
}
