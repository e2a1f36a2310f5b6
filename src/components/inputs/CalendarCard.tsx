import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { CardContainer } from '../content/CardContainer';
import { MonthCalendar } from './MonthCalendar';
import { MonthSwitch } from './MonthSwitch';

interface CalendarCardProps extends ComponentProps<typeof MonthCalendar> {
  onChangeMonth: (month: string) => void;
}

export function CalendarCard({ onChangeMonth, ...calendarProps }: CalendarCardProps): ReactElement {
  return (
    <CardContainer style={styles.card}>
      <MonthSwitch month={calendarProps.month} onChange={onChangeMonth} />
      <MonthCalendar {...calendarProps} />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  // Narrow padding leaves seven touch targets as wide as a 360 dp screen allows.
  card: { gap: 0, padding: theme.spacing.xs, paddingBottom: theme.spacing.sm },
});
