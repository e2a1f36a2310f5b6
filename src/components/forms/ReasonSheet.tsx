import { reasonField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Typography } from '../basics/Typography';
import { useZodForm } from './formContainer';
import { FormSheet } from './FormSheet';
import { FormTextField } from './textFields';

interface ReasonSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

const reasonFormSchema = z.object({ reason: reasonField });

/** Confirms an action that the ledger records together with its reason. */
export function ReasonSheet({ message, onSubmit, ...sheetProps }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(reasonFormSchema, { reason: '' });
  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      form={form}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      <Typography>{message}</Typography>
      <FormTextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
