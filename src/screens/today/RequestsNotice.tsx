import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components';
import { usePendingRequests } from '../../hooks/queries/customerPage';
import { AcceptAllButton, RequestList } from '../customerPage/RequestList';
import { NoticeLine } from './NoticeLine';

export function RequestsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const requests = usePendingRequests();
  const [isOpen, setIsOpen] = useState(false);
  if (requests.length === 0) {
    if (isOpen) setIsOpen(false);
    return null;
  }

  const title = t('customerPage.requests.count', { count: requests.length });
  return (
    <>
      <NoticeLine
        tone="warning"
        icon="hand-left-outline"
        message={title}
        action={{ label: t('customerPage.requests.open'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <BottomSheet
          title={title}
          footer={<AcceptAllButton requests={requests} />}
          onClose={() => setIsOpen(false)}
        >
          <RequestList requests={requests} />
        </BottomSheet>
      )}
    </>
  );
}
