import type { PaidState } from '@domain/enums';

import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';
import type { Invoice } from '../../hooks/queries/invoices';

type InvoiceState = 'draft' | 'void' | PaidState;

export const INVOICE_STATE_STYLES: Record<InvoiceState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'info', icon: 'create-outline' },
  unpaid: { tone: 'warning', icon: 'time-outline' },
  partly_paid: { tone: 'warning', icon: 'pie-chart-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  cleared: { tone: 'neutral', icon: 'checkmark-circle-outline' },
  void: { tone: 'neutral', icon: 'ban-outline' },
};

/** A final invoice is shown by how much of it is paid. */
export function getInvoiceState({ status, paidState }: Invoice): InvoiceState {
  return status === 'final' ? (paidState ?? 'unpaid') : status;
}
