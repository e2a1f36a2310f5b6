import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { UiProvider } from '../../src/components';
import { DeviceProvider } from '../../src/lib/DeviceContext';
import { RuntimeProvider } from '../../src/RuntimeProvider';
import type { FakeDevice } from './fakeDevice';
import { startTestApp, type TestApp, type TestAppOptions } from './testApp';

const TestStack = createNativeStackNavigator();

export async function renderWithProviders(
  element: ReactElement,
  options?: TestAppOptions,
): Promise<TestApp> {
  const app = await startTestApp(options);
  await renderAsync(
    <DeviceProvider device={app.device}>
      <UiProvider>
        <RuntimeProvider runtime={app.runtime}>{element}</RuntimeProvider>
      </UiProvider>
    </DeviceProvider>,
  );
  return app;
}

/** `onNavigate` receives each action that would leave the screen, such as `{ type: 'GO_BACK' }`. */
export async function renderStackScreen<Props extends { route: { params?: object } }>(
  Screen: ComponentType<Props>,
  params: Props['route']['params'],
  options?: TestAppOptions,
): Promise<TestApp & { onNavigate: jest.Mock }> {
  const onNavigate = jest.fn();
  const app = await renderWithProviders(
    <NavigationContainer onUnhandledAction={onNavigate}>
      <TestStack.Navigator screenOptions={{ headerShown: false }}>
        <TestStack.Screen
          name="ScreenUnderTest"
          component={Screen as ComponentType}
          initialParams={params}
        />
      </TestStack.Navigator>
    </NavigationContainer>,
    options,
  );
  return Object.assign(app, { onNavigate });
}

export function renderScreen(
  element: ReactElement,
  options?: TestAppOptions,
): ReturnType<typeof renderStackScreen> {
  return renderStackScreen(() => element, undefined, options);
}

/** Confirms `date` in the date picker that is open. */
export async function pickDate(device: FakeDevice, date: string): Promise<void> {
  const [picker] = device.DatePicker.mock.lastCall ?? [];
  if (!picker) throw new Error('No date picker has been opened');
  await act(async () => picker.onConfirm(date));
}
