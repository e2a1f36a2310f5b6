import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { PickedContact } from './device';

export async function pickContact(): Promise<PickedContact | 'denied' | null> {
  // The picker returns only an id, and reading that contact needs the permission.
  const { granted } = await requestPermissionsAsync();
  if (!granted) return 'denied';

  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const phones = await contact.getPhones();
  return {
    // Android resolves with null for a contact that has only a number.
    name: (await contact.getFullName()) ?? '',
    phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
  };
}
