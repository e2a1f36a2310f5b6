import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import DatePicker from 'react-native-date-picker';

import type { DatePickerProps } from './device';

/**
 * Asks for Latin digits, as in the rest of the app. Android honours the extension only with the
 * library's patch in patches/.
 */
function getLocaleIdentifier(language: string): string {
  return Platform.OS === 'ios' ? `${language}_IN@numbers=latn` : `${language}-IN-u-nu-latn`;
}

/**
 * The picker exchanges `Date` instants in the phone's time zone. Both conversions use that zone, so
 * the calendar date is preserved wherever the phone is.
 */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { date, minimumDate, maximumDate } = props;
  return (
    <DatePicker
      modal
      open
      mode="date"
      date={dayjs(date).hour(12).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      locale={getLocaleIdentifier(props.language)}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      onConfirm={(instant) => props.onConfirm(dayjs(instant).format('YYYY-MM-DD'))}
      onCancel={props.onCancel}
    />
  );
}
