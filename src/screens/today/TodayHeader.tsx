import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatePickerDialog, Icon, Row, ScalePressable, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useBusiness, useFormatters } from '../../hooks';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';

interface TodayHeaderProps {
  date: string;
  onChangeDate: (date: string) => void;
}

export function TodayHeader({ date, onChangeDate }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dateText = useFormatters().formatWeekdayDate(date);
  const business = useBusiness();
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <View style={styles.header}>
      <Row wrap justify="space-between">
        <ScalePressable
          aria-label={`${t('common.date')}: ${dateText}`}
          onPress={() => setIsPickingDate(true)}
          style={styles.dateButton}
        >
          <Icon name="calendar-outline" color="primary" />
          <Typography variant="subheading" color="primary">
            {dateText}
          </Typography>
          <Icon name="chevron-down" size={16} color="primary" />
        </ScalePressable>
        <SyncStatusIndicator />
      </Row>
      <Typography role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {business.name}
      </Typography>
      {isPickingDate && (
        <DatePickerDialog
          title={t('common.date')}
          value={date}
          onSelect={onChangeDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
  dateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.touchTargetSize,
  },
  title: { marginTop: -theme.spacing.xs },
});
