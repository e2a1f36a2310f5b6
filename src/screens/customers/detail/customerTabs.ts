import type { ReactElement } from 'react';

import type { IconName } from '../../../components';
import type { CustomerDetails } from '../../../db/queries/customers';
import type { RootStackParamList } from '../../../navigation/params';

export type CustomerTabName = NonNullable<RootStackParamList['CustomerDetail']['tab']>;

export interface CustomerTabProps {
  details: CustomerDetails;
  /** The profile card and tab strip, which scroll with the tab's content. */
  header: ReactElement;
}

export const CUSTOMER_TABS: { name: CustomerTabName; icon: IconName; showsAmounts: boolean }[] = [
  { name: 'subscriptions', icon: 'repeat-outline', showsAmounts: false },
  { name: 'deliveries', icon: 'calendar-outline', showsAmounts: false },
  { name: 'ledger', icon: 'book-outline', showsAmounts: true },
  { name: 'returnables', icon: 'water-outline', showsAmounts: false },
  { name: 'invoices', icon: 'receipt-outline', showsAmounts: true },
];
