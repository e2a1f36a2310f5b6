import { describe, expect, it } from 'vitest';

import * as fields from '../../src/domain/fields.ts';
import { parsePhone, parseRupeesToPaise } from '../../src/domain/typedInput.ts';

describe('parseRupeesToPaise', () => {
  it.each([
    ['1,500', 150_000],
    ['₹ 60.5', 6050],
    ['Rs. 200/-', 20_000],
    ['१,००,०००', 10_000_000],
    ['100,000', 10_000_000],
    ['-₹ 19.99', -1999],
    ['.5', 50],
  ])('reads %s as %i paise', (text, expected) => {
    expect(parseRupeesToPaise(text)).toBe(expected);
  });

  it.each(['', '₹', '1,5', '1.234', '1.500,00', '1e3', '12 50', '12 Rs 50', 'ten'])(
    'refuses %j',
    (text) => {
      expect(parseRupeesToPaise(text)).toBeNull();
    },
  );
});

describe('parsePhone', () => {
  it.each([
    '+91 98765 43210',
    '098765-43210',
    '919876543210',
    '९८७६५४३२१०',
    '\u202a+91 98765 43210\u202c',
  ])('reads %j', (text) => {
    expect(parsePhone(text)).toBe('9876543210');
  });

  it('keeps a leading 91 that is part of the number', () => {
    expect(parsePhone('9198765432')).toBe('9198765432');
  });

  it.each(['5876543210', '987654321', '98765432101', '+1 9876543210'])('refuses %j', (text) => {
    expect(parsePhone(text)).toBeNull();
  });
});

describe('field rules', () => {
  it.each([
    ['nameField', '  ', 'REQUIRED'],
    ['nameField', 'क'.repeat(81), 'NAME_TOO_LONG'],
    ['nameField', 'a\0b', 'TEXT_INVALID'],
    ['nameField', 'a\ud83d', 'TEXT_INVALID'],
    ['dateField', '2027-02-29', 'DATE_INVALID'],
    ['gstinField', '27AAPFU0939F1ZO', 'GSTIN_INVALID'],
    ['positiveAmountPaiseField', 0, 'NUMBER_NOT_POSITIVE'],
    ['positiveAmountPaiseField', 100_000_001, 'AMOUNT_TOO_LARGE'],
    ['lineQuantityField', 99.001, 'QUANTITY_TOO_LARGE'],
    ['lineQuantityField', 0.0005, 'TOO_MANY_DECIMALS'],
  ] as const)('%s refuses %j with %s', (fieldName, value, expectedCode) => {
    expect(fields[fieldName].safeParse(value).error?.issues[0]?.message).toBe(expectedCode);
  });

  it.each([
    ['nameField', ' कऱ्हाडे 🥛 ', 'कऱ्हाडे 🥛'],
    ['gstinField', '27aapfu0939f1zv', '27AAPFU0939F1ZV'],
    ['positiveAmountPaiseField', 100_000_000, 100_000_000],
  ] as const)('%s accepts %j', (fieldName, value, expected) => {
    expect(fields[fieldName].parse(value)).toBe(expected);
  });
});
