import { gstinField, nameField } from '@domain/fields';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { z } from 'zod';

import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/render';
import { AppError } from '../../hooks';
import { useZodForm } from './formContainer';
import { FormScreen } from './FormScreen';
import { MoreOptions } from './MoreOptions';
import { FormTextField } from './textFields';

const Stack = createNativeStackNavigator();
const schema = z.object({ name: nameField, gstin: gstinField.nullable() });

function Editor({ onSave, gstin }) {
  const navigation = useNavigation();
  const form = useZodForm(schema, { name: '', gstin });
  async function saveAndLeave(values) {
    await onSave(values);
    navigation.goBack();
  }
  return (
    <FormScreen title="Editor" form={form} onSubmit={saveAndLeave}>
      <FormTextField control={form.control} name="name" label="Name" />
      <MoreOptions>
        <FormTextField control={form.control} name="gstin" label="GSTIN" isOptional />
      </MoreOptions>
    </FormScreen>
  );
}

async function renderEditor({ onSave = jest.fn(), gstin = null, typedName = 'Asha' } = {}) {
  await renderWithProviders(
    <NavigationContainer
      initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={View} />
        <Stack.Screen name="Editor">{() => <Editor onSave={onSave} gstin={gstin} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), typedName);
  return { onSave };
}

it('submits the parsed values and leaves without asking', async () => {
  const { onSave } = await renderEditor({ typedName: ' Asha ' });

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ name: 'Asha', gstin: null });
  expect(screen.queryByText('Editor')).toBeNull();
});

it('shows a field error instead of submitting', async () => {
  const { onSave } = await renderEditor({ typedName: '' });

  await pressButton('Save');

  expect(screen.getByText('This is required')).toBeVisible();
  expect(onSave).not.toHaveBeenCalled();
});

it('submits once when Save is pressed twice before a render', async () => {
  const { onSave } = await renderEditor();
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('shows a failed save and keeps the typed text', async () => {
  await renderEditor({ onSave: jest.fn().mockRejectedValue(new AppError('OFFLINE', 'timeout')) });

  await pressButton('Save');

  expect(screen.getByText('Could not connect. Check your internet and try again.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
});

it('opens More options when a field inside it is invalid', async () => {
  await renderEditor({ gstin: '27AAPFU0939F1ZO' });
  expect(screen.queryByLabelText('GSTIN')).toBeNull();

  await pressButton('Save');

  expect(screen.getByText('This GST number is not valid. Check all 15 characters')).toBeVisible();
});

it('leaves an unchanged form without asking', async () => {
  await renderEditor({ typedName: '' });

  await pressButton('Back');

  expect(screen.queryByText('Editor')).toBeNull();
});

it('keeps a changed form when the user declines to discard it', async () => {
  await renderEditor();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
});

it('leaves a changed form when the user discards it', async () => {
  await renderEditor();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Editor')).toBeNull();
});
