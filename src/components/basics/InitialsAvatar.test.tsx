import { renderAsync, screen } from '@testing-library/react-native';

import { InitialsAvatar } from './InitialsAvatar';

it.each([
  ['asha  patil deshmukh', 'AP'],
  ['आशा पाटील', 'आ'],
])('abbreviates %s as %s', async (name, expected) => {
  await renderAsync(<InitialsAvatar name={name} />);

  expect(screen.root).toHaveTextContent(expected);
});
