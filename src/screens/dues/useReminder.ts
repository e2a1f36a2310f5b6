import type { Customer } from '@domain/customer';

import { useCustomerMessage, useService } from '../../hooks';
import { buildReminderMessage } from '../../i18n/customerMessages';
import { recordFollowUp } from '../../services/ledger';

/** Opens a reminder, and records it once it has opened. */
export function useReminder(): (customer: Customer) => Promise<void> {
  const openMessage = useCustomerMessage();
  const saveFollowUp = useService(recordFollowUp);
  return async (customer) => {
    await openMessage(customer, (context) => buildReminderMessage(context, customer));
    await saveFollowUp({ customerId: customer.id, type: 'reminder' });
  };
}
