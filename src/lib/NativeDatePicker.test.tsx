import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DatePickerProps as LibraryProps } from 'react-native-date-picker';

import type { DatePickerProps } from './device';
import { NativeDatePicker } from './NativeDatePicker';

const mockRenderPicker = jest.fn((_props: LibraryProps) => null);
jest.mock('react-native-date-picker', () => (props: LibraryProps) => mockRenderPicker(props));

function renderPicker(props: Partial<DatePickerProps>): LibraryProps | undefined {
  render(
    <NativeDatePicker
      date="2026-11-10"
      language="mr"
      title="तारीख"
      confirmLabel="ठीक"
      cancelLabel="रद्द"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return mockRenderPicker.mock.lastCall?.[0];
}

it('opens a modal at noon of the date in the time zone of the phone', () => {
  expect(renderPicker({ date: '2026-11-10' })).toMatchObject({
    modal: true,
    open: true,
    mode: 'date',
    date: new Date(2026, 10, 10, 12),
  });
});

it.each([
  { language: 'mr', android: 'mr-IN-u-nu-latn', ios: 'mr_IN@numbers=latn' },
  { language: 'hi', android: 'hi-IN-u-nu-latn', ios: 'hi_IN@numbers=latn' },
])('asks for Latin digits in language $language', ({ language, android, ios }) => {
  expect(renderPicker({ language })?.locale).toBe(Platform.select({ android, ios }));
});

it('includes the whole of the minimum and maximum dates', () => {
  expect(renderPicker({ minimumDate: '2026-11-10', maximumDate: '2026-11-10' })).toMatchObject({
    minimumDate: new Date(2026, 10, 10),
    maximumDate: new Date(2026, 10, 10, 23, 59, 59, 999),
  });
});

it.each([new Date(2026, 10, 30, 0, 0), new Date(2026, 10, 30, 23, 59)])(
  'confirms the local calendar date of %p',
  (instant) => {
    const onConfirm = jest.fn();

    renderPicker({ onConfirm })?.onConfirm?.(instant);

    expect(onConfirm).toHaveBeenCalledWith('2026-11-30');
  },
);
