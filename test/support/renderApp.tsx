import { RootNavigator } from '../../src/navigation/RootNavigator';
import { renderWithProviders } from './render';
import type { TestApp, TestAppOptions } from './testApp';

export function renderApp(options?: TestAppOptions): Promise<TestApp> {
  return renderWithProviders(<RootNavigator />, options);
}
