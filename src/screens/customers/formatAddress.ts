import type { Customer } from '@domain/rows';

export function formatAddress({
  addressLine,
  landmark,
}: Pick<Customer, 'addressLine' | 'landmark'>): string {
  return [addressLine, landmark].filter(Boolean).join(' · ');
}
