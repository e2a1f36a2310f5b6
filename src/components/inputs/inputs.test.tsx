import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { pickDate, renderWithProviders } from '../../../test/support/render';
import { DateField } from './DateField';
import { MonthCalendar } from './MonthCalendar';
import { MonthSwitch } from './MonthSwitch';
import { QuantityStepper } from './QuantityStepper';

describe('QuantityStepper', () => {
  it.each([
    ['adds decimal steps exactly', { value: 0.2, step: 0.1 }, 'Increase Milk', 0.3],
    ['stops at 99', { value: 98.5, step: 1 }, 'Increase Milk', 99],
    ['stops at min', { value: 1, step: 1, min: 0.5 }, 'Decrease Milk', 0.5],
  ])('%s', async (_name, props, buttonName, expected) => {
    const onChange = jest.fn();
    await renderWithProviders(<QuantityStepper label="Milk" onChange={onChange} {...props} />);

    await pressButton(buttonName);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('DateField', () => {
  it('opens an empty field on the allowed date nearest to today', async () => {
    const { device } = await renderWithProviders(
      <DateField label="To" value={null} minDate="2026-11-20" />,
    );

    await pressButton('To: Choose');

    expect(device.DatePicker.mock.lastCall[0].date).toBe('2026-11-20');
  });

  it('reports the picked date', async () => {
    const onChange = jest.fn();
    const { device } = await renderWithProviders(
      <DateField label="To" value="2026-11-10" onChange={onChange} />,
    );

    await pressButton('To: 10 Nov 2026');
    await pickDate(device, '2026-11-12');

    expect(onChange).toHaveBeenCalledWith('2026-11-12');
  });
});

describe('MonthSwitch', () => {
  it('does not go past maxMonth', async () => {
    await renderWithProviders(<MonthSwitch month="2026-11" maxMonth="2026-11" />);

    expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('MonthCalendar', () => {
  it.each([
    ['2026-02', 28],
    ['2028-02', 29],
    ['2026-08', 31],
  ])('has a cell for each day of %s', async (month, dayCount) => {
    await renderWithProviders(
      <MonthCalendar month={month} getDay={() => ({})} onPressDay={jest.fn()} />,
    );

    expect(await screen.findAllByRole('button')).toHaveLength(dayCount);
  });
});
