import type { PickedContact } from '../../src/lib/device';

export async function pickContact(): Promise<PickedContact | null> {
  const text = window.prompt(
    'A phone shows its contacts here. Type a name and numbers, separated by commas.',
  );
  if (!text) return null;
  const [name = '', ...phoneNumbers] = text.split(',');
  return { name, phoneNumbers };
}
