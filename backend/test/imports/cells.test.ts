import { describe, expect, it } from 'vitest';

import { IMPORT_FIELD_TITLES, IMPORT_FIELDS, IMPORT_KINDS } from '../../src/domain/importFields.ts';
import {
  parseAmountCell,
  parseBalanceCell,
} from '../../src/modules/spreadsheets/imports/cells/amounts.ts';
import { parseDateCell } from '../../src/modules/spreadsheets/imports/cells/dates.ts';
import { toMatchKey } from '../../src/domain/matchKey.ts';
import {
  parseMeasureCell,
  parseQuantityCell,
} from '../../src/modules/spreadsheets/imports/cells/measures.ts';
import { parseRecurrenceCell } from '../../src/modules/spreadsheets/imports/cells/schedules.ts';
import { parseTitle } from '../../src/modules/spreadsheets/imports/cells/headers.ts';
import { HEADER_SYNONYMS } from '../../src/modules/spreadsheets/imports/cells/headerSynonyms.ts';

it.each([
  ['(1,250.50)', -125_050],
  ['−200', -20_000],
  ['INR 1,000,000', 100_000_000],
  ['-200 Cr', null],
  ['1 500', null],
  ['5k', null],
])('parseAmountCell(%j) is %j', (text, expected) => {
  expect(parseAmountCell(text)).toBe(expected);
});

it.each([
  ['03/04/2026', '2026-04-03'],
  ['2026/4/3', '2026-04-03'],
  ['3rd April, 2026', '2026-04-03'],
  ['03/04/2026 12:00:00 AM', '2026-04-03'],
  ['2026-04-02T18:30:00Z', null],
  ['29/02/2027', null],
  ['03/04', null],
])('parseDateCell(%j) is %j', (text, expected) => {
  expect(parseDateCell(text)).toBe(expected);
});

it.each([
  ['1 1/2', { value: 1.5, unit: null }],
  ['1/2 लिटर', { value: 0.5, unit: 'L' }],
  ['250 gm.', { value: 250, unit: 'g' }],
  ['11/2', null],
  ['1+1', null],
  ['2 x 500 ml', null],
])('parseMeasureCell(%j) is %j', (text, expected) => {
  expect(parseMeasureCell(text)).toEqual(expected);
});

it.each([
  ['500 बाकी', 50_000],
  ['२०० जमा', -20_000],
  ['Rs. 200 adv.', -20_000],
  ['-200 जमा', null],
  ['200 paid', null],
  ['जमा', null],
])('parseBalanceCell(%j) is %j', (text, expected) => {
  expect(parseBalanceCell(text)).toBe(expected);
});

it.each([
  ['अर्धा', { value: 0.5, unit: null }],
  ['डेढ़ लीटर', { value: 1.5, unit: 'L' }],
  ['सवा दो', null],
  ['सवा 2', null],
])('parseQuantityCell(%j) is %j', (text, expected) => {
  expect(parseQuantityCell(text)).toEqual(expected);
});

it.each([
  ['Mon to Sat', [1, 2, 3, 4, 5, 6]],
  ['Fri - Sun', [0, 5, 6]],
  ['Mon-Wed-Fri', [1, 3, 5]],
  ['सोम ते बुध, रवि', [0, 1, 2, 3]],
])('parseRecurrenceCell(%j) has the weekdays %j', (text, weekdays) => {
  expect(parseRecurrenceCell(text)).toEqual({ pattern: 'weekdays', weekdays });
});

describe('toMatchKey', () => {
  it('ignores case, spacing, punctuation and digit script', () => {
    expect(toMatchKey('A-१२,  Shanti Soc.')).toBe(toMatchKey('a 12 shanti soc'));
  });

  it('keeps numbers apart', () => {
    expect(toMatchKey('Flat 1/12')).not.toBe(toMatchKey('Flat 11/2'));
  });
});

it.each(IMPORT_KINDS)('gives no title of a %s file to two fields', (kind) => {
  for (const field of IMPORT_FIELDS[kind]) {
    const titles = [
      ...Object.values(IMPORT_FIELD_TITLES[field]),
      ...(HEADER_SYNONYMS[kind][field]?.split(',') ?? []),
    ];

    expect(new Set(titles.map((title) => parseTitle(title, kind).field))).toEqual(new Set([field]));
  }
});
