import { addMonths } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { Fill, Row } from '../basics/Flex';
import { IconButton } from '../basics/IconButton';
import { Typography } from '../basics/Typography';

interface MonthSwitchProps {
  month: string;
  onChange: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
}

export function MonthSwitch({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('common.previousMonth')}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Fill>
        <Typography aria-live="polite" variant="subheading" align="center">
          {formatMonth(month)}
        </Typography>
      </Fill>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('common.nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
