import { act, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Modal } from 'react-native';

import { renderWithProviders } from '../../../test/support/render';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from './BottomSheet';

it("focuses a sheet's field only after its window is shown", async () => {
  const inputRef = createRef();
  await renderWithProviders(
    <BottomSheet title="Collect cash" onClose={jest.fn()}>
      <TextField autoFocus label="Amount" ref={inputRef} />
    </BottomSheet>,
  );
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);
  expect(inputRef.current.focus).not.toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onShow());

  await waitFor(() => expect(inputRef.current.focus).toHaveBeenCalledTimes(1));
});

it('leaves autoFocus to the platform outside a sheet', async () => {
  await renderWithProviders(<TextField autoFocus label="Amount" />);

  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});
