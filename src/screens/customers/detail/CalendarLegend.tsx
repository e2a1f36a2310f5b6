import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatusTag, type IconName } from '../../../components';
import type { Tone } from '../../../constants/theme';
import { DAY_STATES, type DayState } from './deliveryCalendar';

export const DAY_STATE_STYLES: Record<DayState, { tone: Tone; icon?: IconName }> = {
  delivered: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'danger', icon: 'close' },
  paused: { tone: 'info', icon: 'pause' },
  unmarked: { tone: 'warning', icon: 'help' },
  scheduled: { tone: 'neutral' },
};

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center">
      {DAY_STATES.map((state) => (
        <StatusTag
          key={state}
          {...DAY_STATE_STYLES[state]}
          label={t(`customers.dayStates.${state}`)}
        />
      ))}
    </Row>
  );
}
