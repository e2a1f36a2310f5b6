import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { pickContact } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const requestPermission = requestPermissionsAsync as jest.Mock;
const presentPicker = Contact.presentPicker as jest.Mock;

beforeEach(() => {
  requestPermission.mockResolvedValue({ granted: true });
  presentPicker.mockReset();
});

it('opens no picker without the permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await pickContact()).toBe('denied');
  expect(presentPicker).not.toHaveBeenCalled();
});

it('resolves with null when the user cancels', async () => {
  presentPicker.mockResolvedValue(null);

  expect(await pickContact()).toBeNull();
});

it("reads the picked contact's name and numbers", async () => {
  presentPicker.mockResolvedValue({
    getFullName: async () => 'Ravi Joshi',
    getPhones: async () => [{ id: '1', number: '+91 98765 43210' }, { id: '2' }],
  });

  expect(await pickContact()).toEqual({ name: 'Ravi Joshi', phoneNumbers: ['+91 98765 43210'] });
});
