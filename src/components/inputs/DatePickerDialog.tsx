import { getBusinessDate, getEarlierDate, getLaterDate } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../lib/DeviceContext';

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface DatePickerDialogProps extends DateLimits {
  title: string;
  /** Without a value, the picker opens on the allowed date nearest to today. */
  value: string | null | undefined;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** The platform's date picker, open for as long as it is mounted. */
export function DatePickerDialog({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const preferredDate = value ?? getBusinessDate(device.getNow());
  const earliestDate = getLaterDate(preferredDate, minDate ?? preferredDate);
  return (
    <device.DatePicker
      title={title}
      date={getEarlierDate(earliestDate, maxDate ?? earliestDate)}
      minimumDate={minDate}
      maximumDate={maxDate}
      language={i18n.language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onConfirm={(date) => {
        onClose();
        onSelect(date);
      }}
      onCancel={onClose}
    />
  );
}
