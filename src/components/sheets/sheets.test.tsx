import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/render';
import { ActionMenuSheet } from './ActionMenuSheet';
import { BottomSheet } from './BottomSheet';
import { ConfirmationSheet } from './ConfirmationSheet';
import { RemovalButton } from './RemovalButton';
import { SelectSheet } from './SelectSheet';

describe('ConfirmationSheet', () => {
  async function renderConfirmation(props) {
    await renderWithProviders(
      <ConfirmationSheet
        title="Delete business?"
        message="This cannot be undone."
        confirmLabel="Delete"
        {...props}
      />,
    );
    return screen.findByRole('button', { name: 'Delete' });
  }

  it('enables the button once the confirmation text is typed', async () => {
    const button = await renderConfirmation({ confirmationText: 'Gokul Dairy' });
    expect(button).toBeDisabled();

    await fireEventAsync.changeText(
      screen.getByLabelText('Type Gokul Dairy to confirm'),
      'gokul dairy ',
    );

    expect(button).toBeEnabled();
  });

  it('shows the error and stays open when the action fails', async () => {
    const onClose = jest.fn();
    const button = await renderConfirmation({
      onConfirm: jest.fn().mockRejectedValue({ code: 'NOT_FOUND' }),
      onClose,
    });

    await fireEventAsync.press(button);

    expect(screen.getByText('This is no longer available.')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('RemovalButton', () => {
  it('calls onConfirm only after the confirmation', async () => {
    const onConfirm = jest.fn();
    await renderWithProviders(
      <RemovalButton
        icon="trash-outline"
        label="Delete product"
        message="Milk will be deleted."
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />,
    );

    await pressButton('Delete product');
    expect(onConfirm).not.toHaveBeenCalled();
    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('SelectSheet', () => {
  it('selects the option that a search in the other script finds', async () => {
    const options = [
      ...Array.from({ length: 20 }, (_, index) => ({ value: index, label: `Customer ${index}` })),
      { value: 20, label: 'आशा पाटील' },
    ];
    const onSelect = jest.fn();
    await renderWithProviders(
      <SelectSheet title="Customer" options={options} onSelect={onSelect} onClose={jest.fn()} />,
    );

    await fireEventAsync.changeText(await screen.findByLabelText('Search'), 'patil');
    await fireEventAsync.press(screen.getByRole('radio'));

    expect(onSelect).toHaveBeenCalledWith(20);
  });
});

describe('ActionMenuSheet', () => {
  function MenuWithSheet() {
    const [openSheet, setOpenSheet] = useState('menu');
    const actions = [{ label: 'Edit', onPress: () => setOpenSheet('editor') }];
    if (openSheet === 'editor') return <BottomSheet title="Editor" />;
    return <ActionMenuSheet title="Menu" actions={actions} onClose={() => setOpenSheet(null)} />;
  }

  it('is replaced by the sheet that its action opens', async () => {
    await renderWithProviders(<MenuWithSheet />);

    await pressButton('Edit');

    expect(await screen.findByText('Editor')).toBeVisible();
  });
});
