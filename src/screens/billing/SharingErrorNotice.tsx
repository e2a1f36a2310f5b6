import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '../../api/appError';
import { ErrorNotice, InlineNotice } from '../../components';

/** A request rejects with AppError. Any other error comes from the share sheet or WhatsApp. */
export function SharingErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (!error || error instanceof AppError) return <ErrorNotice error={error} />;
  return <InlineNotice tone="danger" message={t('billing.shareFailed')} />;
}
