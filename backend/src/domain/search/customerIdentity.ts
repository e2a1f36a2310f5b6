import type { Customer } from '../customer.ts';
import { createWordSet, splitWords, toMatchKey } from '../matchKey.ts';
import { isDevanagari } from './phoneticKeys.ts';

export type Contact = Pick<Customer, 'name' | 'phone' | 'addressLine' | 'building' | 'flat'>;

/** Match keys. A blank part is ''. A phone alone identifies nobody: two households may share it. */
export interface Identity {
  name: string;
  phone: string;
  address: string;
  addressText: string;
}

type Agreement = 'equal' | 'blank' | 'near' | 'different';

/** In a shorter name or address, one character is more often a real difference than a slip. */
const MIN_SLIP_LENGTH = 6;

const isHonorific = createWordSet(
  'mr, mrs, ms, dr, shri, smt, sau, ji, sir, madam, kaka, kaku, tai, bhai, uncle, aunty, श्री, श्रीमती, सौ, डॉ, जी, सर, मॅडम, काका, काकू, ताई, भाई',
);

export function isFullName(name: string): boolean {
  return splitWords(name).filter((word) => !isHonorific(word)).length > 1;
}

function joinAddress({ flat, building, addressLine }: Contact): string {
  return [flat, building, addressLine].filter(Boolean).join(', ');
}

export function describeContact(contact: Contact): string {
  return [contact.name, contact.phone, joinAddress(contact)].filter(Boolean).join(' · ');
}

export function buildIdentity(contact: Contact): Identity {
  const addressText = joinAddress(contact);
  return {
    name: toMatchKey(contact.name),
    phone: contact.phone ?? '',
    address: toMatchKey(addressText),
    addressText,
  };
}

export function getIdentityKey({ name, phone, address }: Identity): string {
  return [name, phone, address].join();
}

/** Returns what remains of both texts without their common prefix and suffix. */
function trimCommonEnds(first: string, second: string): [string, string] {
  const length = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < length && first[prefixLength] === second[prefixLength]) prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < length &&
    first.at(-1 - suffixLength) === second.at(-1 - suffixLength)
  )
    suffixLength += 1;
  return [
    first.slice(prefixLength, first.length - suffixLength),
    second.slice(prefixLength, second.length - suffixLength),
  ];
}

/** A slip adds, drops or replaces one character, or swaps two. Each must match `slipPattern`. */
function compareKeys(first: string, second: string, slipPattern: RegExp): Agreement {
  if (!first || !second) return 'blank';
  if (first === second) return 'equal';
  const [removed, added] = trimCommonEnds(first, second);
  const isSwap = removed.length === 2 && added === `${removed[1]}${removed[0]}`;
  const isOneEdit = isSwap || Math.max(removed.length, added.length) === 1;
  return isOneEdit && first.length >= MIN_SLIP_LENGTH && slipPattern.test(removed + added)
    ? 'near'
    : 'different';
}

function containsAddress(whole: Identity, part: Identity): boolean {
  const words = splitWords(whole.addressText.toLowerCase());
  return splitWords(part.addressText.toLowerCase()).every((word) => words.includes(word));
}

/** Another digit in an address is another home. The order of its words does not matter. */
function compareAddresses(first: Identity, second: Identity): Agreement {
  const agreement = compareKeys(first.address, second.address, /^\D+$/);
  if (agreement !== 'different') return agreement;
  const containments = [containsAddress(first, second), containsAddress(second, first)];
  if (containments.every(Boolean)) return 'equal';
  return containments.some(Boolean) ? 'near' : 'different';
}

/**
 * `same` agrees on two of name, phone and address. `similar` differs only by blanks or one slip,
 * or has the same phone and a name in the other script, which match keys cannot compare.
 */
export function compareIdentities(
  first: Identity,
  second: Identity,
): 'same' | 'similar' | 'different' {
  const name = compareKeys(first.name, second.name, /^\D+$/);
  const phone = compareKeys(first.phone, second.phone, /^\d+$/);
  if (name === 'different' && phone !== 'equal') return 'different';
  const agreements = [name, phone, compareAddresses(first, second)];
  const countParts = (expected: Agreement): number =>
    agreements.filter((agreement) => agreement === expected).length;
  if (countParts('equal') >= 2) return 'same';
  if (phone === 'equal' && isDevanagari(first.name) !== isDevanagari(second.name)) return 'similar';
  return countParts('different') === 0 && countParts('near') <= 1 ? 'similar' : 'different';
}

/** Returns the parts of `contact` that correct `stored` or add to it. A blank erases nothing. */
export function pickContactChanges(contact: Contact, stored: Contact): Partial<Contact> {
  const [identity, storedIdentity] = [buildIdentity(contact), buildIdentity(stored)];
  const isAddressKnown =
    identity.address === storedIdentity.address || containsAddress(storedIdentity, identity);
  const keys: (keyof Contact)[] = isAddressKnown
    ? ['name', 'phone']
    : ['name', 'phone', 'addressLine', 'building', 'flat'];
  return Object.fromEntries(
    keys
      .filter((key) => contact[key] && toMatchKey(contact[key]) !== toMatchKey(stored[key] ?? ''))
      .map((key) => [key, contact[key]]),
  );
}
