import { amountPaiseField } from '@domain/fields';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/render';
import { Button } from '../basics/Button';
import { useZodForm } from './formContainer';
import { FormSheet } from './FormSheet';
import { FormAmountField } from './textFields';

const schema = z.object({ amountPaise: amountPaiseField.nullable() });

function AmountSheet({ onSubmit, onClose }) {
  const form = useZodForm(schema, { amountPaise: 100 });
  return (
    <FormSheet title="Charge" form={form} onSubmit={onSubmit} onClose={onClose}>
      <FormAmountField control={form.control} name="amountPaise" label="Amount" isOptional />
      <Button label="Full amount" onPress={() => form.setValue('amountPaise', 6050)} />
    </FormSheet>
  );
}

async function renderSheet(typedText, onSubmit = jest.fn()) {
  const onClose = jest.fn();
  await renderWithProviders(<AmountSheet onSubmit={onSubmit} onClose={onClose} />);
  await fireEventAsync.changeText(await screen.findByLabelText('Amount'), typedText);
  return { onSubmit, onClose };
}

it.each([
  ['1,500', 150_000],
  ['६०.५', 6050],
  ['', null],
])('submits the amount "%s" as %p paise and closes', async (typedText, amountPaise) => {
  const { onSubmit, onClose } = await renderSheet(typedText);

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ amountPaise });
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('rejects an unparsable optional amount instead of treating it as blank', async () => {
  const { onSubmit } = await renderSheet('1,5');

  await pressButton('Save');

  expect(screen.getByText('Enter an amount such as 60 or 60.50')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
});

it.each(['60.', '1,5'])('keeps the incomplete amount "%s" as typed', async (typedText) => {
  await renderSheet(typedText);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(typedText);
});

it('replaces the typed text when the form sets the value', async () => {
  await renderSheet('5');

  await pressButton('Full amount');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60.50');
});

it('stays open after a failed submit', async () => {
  const { onClose } = await renderSheet('5', jest.fn().mockRejectedValue(new Error('failed')));

  await pressButton('Save');

  expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

it('asks before the Android back button discards changes', async () => {
  const { onClose } = await renderSheet('5');

  await fireEventAsync(screen.getByText('Charge'), 'requestClose');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
