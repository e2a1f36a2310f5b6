import type { ReactElement } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { LabeledAction } from '../basics/Button';
import { InlineNotice } from './InlineNotice';

interface ErrorNoticeProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  action?: LabeledAction;
}

export function ErrorNotice({ error, action }: ErrorNoticeProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <InlineNotice tone="danger" message={getErrorMessage(error)} action={action} />;
}
