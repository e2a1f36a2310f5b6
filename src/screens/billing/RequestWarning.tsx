import { canDecideRequests } from '@domain/customerRequest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, InlineNotice } from '../../components';
import { useMember } from '../../hooks';
import { useUnansweredRequests, type RequestFilter } from '../../hooks/queries/customerPage';
import { RequestList } from '../customerPage/RequestList';

/** Opens the requests below the notice, since it is also shown inside sheets. */
export function RequestWarning(filter: RequestFilter): ReactElement | null {
  const { t } = useTranslation();
  const canAnswer = canDecideRequests(useMember());
  const [isOpen, setIsOpen] = useState(false);
  const requests = useUnansweredRequests(filter);
  if (requests.length === 0) return null;

  const action = { label: t('customerPage.requests.open'), onPress: (): void => setIsOpen(true) };
  return (
    <Column gap="sm">
      <InlineNotice
        tone="warning"
        icon="hand-left-outline"
        message={t('customerPage.requests.billingWarning', { count: requests.length })}
        action={canAnswer && !isOpen ? action : undefined}
      />
      {isOpen && <RequestList requests={requests} />}
    </Column>
  );
}
