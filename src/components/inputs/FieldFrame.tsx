import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../basics/Flex';
import { Typography } from '../basics/Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** Puts the label above an input, and the error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional = false,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Typography variant="bodyStrong">
        {label}
        {isOptional && (
          <Typography
            variant="caption"
            color="textSecondary"
          >{` ${t('common.optional')}`}</Typography>
        )}
      </Typography>
      {children}
      {error !== undefined && (
        <Typography role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Typography>
      )}
      {error === undefined && hint !== undefined && (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      )}
    </Column>
  );
}
