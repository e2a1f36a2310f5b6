import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/support/renderApp';

it.each([
  ['manager', ['Today', 'Customers', 'Billing', 'Stock', 'More']],
  ['staff', ['Today', 'Customers', 'Settings']],
])('shows the tabs of the %s role', async (role, expected) => {
  await renderApp({ member: { role } });

  const tabs = await screen.findAllByLabelText(/^(Today|Customers|Billing|Stock|More|Settings)$/);

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected);
});
