import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { InlineNotice } from '../../components';
import { useToday, useTranslate } from '../../hooks';

interface OtherDateNoticeProps extends Pick<ViewProps, 'style'> {
  date: string;
  onChangeDate: (date: string) => void;
}

/** Also appears on a screen left open overnight, before the new round is marked on the old date. */
export function OtherDateNotice({
  date,
  onChangeDate,
  style,
}: OtherDateNoticeProps): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  if (date === today) return null;

  return (
    <View style={style}>
      <InlineNotice
        tone="info"
        icon="calendar-outline"
        message={t(date < today ? 'today.pastDate' : 'today.futureDate')}
        action={{ label: t('today.backToToday'), onPress: () => onChangeDate(today) }}
      />
    </View>
  );
}
