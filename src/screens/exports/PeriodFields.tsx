import { getLaterDate } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, Fill, Row, SelectField } from '../../components';
import { useToday } from '../../hooks';
import { findMatchingPeriod, getPeriodDates, PERIODS, type PeriodDates } from './periods';

interface PeriodFieldsProps {
  dates: PeriodDates;
  onChange: (dates: PeriodDates) => void;
}

export function PeriodFields({ dates, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SelectField
        label={t('dataExport.period')}
        placeholder={t('dataExport.ownDates')}
        options={PERIODS.map((value) => ({ value, label: t(`dataExport.periods.${value}`) }))}
        value={findMatchingPeriod(dates, today)}
        onChange={(period) => onChange(getPeriodDates(period, today))}
      />
      <Row gap="md" align="flex-start">
        <Fill>
          <DateField
            label={t('common.fromDate')}
            value={dates.fromDate}
            maxDate={today}
            onChange={(fromDate) =>
              onChange({ fromDate, toDate: getLaterDate(fromDate, dates.toDate) })
            }
          />
        </Fill>
        <Fill>
          <DateField
            label={t('common.toDate')}
            value={dates.toDate}
            minDate={dates.fromDate}
            maxDate={today}
            onChange={(toDate) => onChange({ ...dates, toDate })}
          />
        </Fill>
      </Row>
    </>
  );
}
