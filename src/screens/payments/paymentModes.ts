import { PAYMENT_MODES, type PaymentMode } from '@domain/enums';
import { listPaymentPermissions } from '@domain/payments';
import { hasPermission, type MemberAccess } from '@domain/permissions';

export function listAllowedModes(member: MemberAccess): PaymentMode[] {
  return PAYMENT_MODES.filter((mode) =>
    listPaymentPermissions(mode).some((permission) => hasPermission(member, permission)),
  );
}
