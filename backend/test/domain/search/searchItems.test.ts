import { describe, expect, it } from 'vitest';

import {
  buildSearchIndex,
  getCustomerSearchTexts,
} from '../../../src/domain/search/searchIndex.ts';
import { filterItems, searchItems } from '../../../src/domain/search/searchItems.ts';

function searchTexts(texts: string[], searchText: string, selectItems = searchItems) {
  return selectItems(
    buildSearchIndex(texts, (text) => [text]),
    searchText,
  );
}

describe.each([
  ['Patil', 'पाटील'],
  ['Kulkarni', 'कुलकर्णी'],
  ['Deshpande', 'देशपांडे'],
  ['Chavan', 'चव्हाण'],
  ['Gaikwad', 'गायकवाड'],
  ['Kamble', 'कांबळे'],
  ['Choudhary', 'चौधरी'],
  ['Singh', 'सिंह'],
  ['Laxmi', 'लक्ष्मी'],
  ['Dnyaneshwar', 'ज्ञानेश्वर'],
  ['Pooja', 'पूजा'],
  ['Deepak', 'दीपक'],
  ['Karhade', 'कऱ्हाडे'],
  ['Fatima', 'फ़ातिमा'],
  ['Asha', 'आशा'],
  ['Krishna', 'कृष्णा'],
  ['Society', 'सोसायटी'],
  ['Colony', 'कॉलनी'],
  ['Chowk', 'चौक'],
  ['Lakshmi Rao', 'लक्ष्मी राव'],
  ['Baburao Jadhav', 'बाबुराव जाधव'],
  ['Omkar Kulkarni', 'ओंकार कुलकर्णी'],
  ['Hotel Annapurna', 'होटल अन्नपूर्णा'],
  ['Nagar', 'नगर'],
  ['Station Road', 'स्टेशन रोड'],
  ['Iyer', 'अय्यर'],
  ['Deo', 'देव'],
  ['Heights', 'हाइट्स'],
  ['Chawl', 'चाळ'],
])('%s and %s', (latin, devanagari) => {
  it('finds the Devanagari spelling from the Latin one', () => {
    expect(searchTexts([devanagari, 'मोरे'], latin)).toEqual([devanagari]);
  });

  it('finds the Latin spelling from the Devanagari one', () => {
    expect(searchTexts([latin, 'More'], devanagari)).toEqual([latin]);
  });
});

it('matches the start of a word in the other script', () => {
  expect(searchTexts(['कुलकर्णी', 'कदम'], 'kul')).toEqual(['कुलकर्णी']);
});

it('lists literal matches before phonetic ones', () => {
  expect(searchTexts(['आशा पाटील', 'Ravi Patil'], 'patil')).toEqual(['Ravi Patil', 'आशा पाटील']);
});

it('omits partial matches when an item has every term, in any order', () => {
  expect(searchTexts(['आशा पाटील', 'रवी पाटील'], 'patil asha')).toEqual(['आशा पाटील']);
});

it.each([
  ['shah', 'Sunita'],
  ['b-12', 'B-13'],
  ['.*', 'Asha'],
  ['्', 'Asha'],
])('does not match %s to %s', (searchText, text) => {
  expect(searchTexts([text], searchText)).toEqual([]);
});

it.each(['43210', '+91 98765 43210', '९८७६५'])('finds a phone number typed as %s', (searchText) => {
  expect(searchTexts(['9876543210', '9000000001'], searchText)).toEqual(['9876543210']);
});

it.each(['r', 'ram', 'shar', 'ramesh s', 'ramseh', 'sharna', 'ramesh uncle'])(
  'finds रमेश शर्मा by %s',
  (searchText) => {
    expect(searchTexts(['आशा पाटील', 'रमेश शर्मा'], searchText)).toEqual(['रमेश शर्मा']);
  },
);

it('ranks the same word, then the same sound, then a prefix, then a typo', () => {
  expect(searchTexts(['Patel', 'Patilwadi', 'पाटील', 'Patil'], 'patil')).toEqual([
    'Patil',
    'पाटील',
    'Patilwadi',
    'Patel',
  ]);
});

it('returns at most 20 weak matches', () => {
  expect(searchTexts(Array<string>(50).fill('Patel'), 'patil')).toHaveLength(20);
});

it('matches a name in a third script literally', () => {
  expect(searchTexts(['પટેલ', 'શાહ'], 'પટે')).toEqual(['પટેલ']);
});

describe('filterItems', () => {
  it('keeps the order of the items and omits weak matches', () => {
    expect(searchTexts(['पाटील', 'Patel', 'पटेल', 'Patil'], 'patil', filterItems)).toEqual([
      'पाटील',
      'Patil',
    ]);
  });

  it('requires every term', () => {
    expect(searchTexts(['Shanti Nagar'], 'shanti heights', filterItems)).toEqual([]);
  });
});

describe('addresses', () => {
  const index = buildSearchIndex(
    [
      { name: 'Bhosale', building: 'Shanti Heights A', flat: '502', phone: null },
      { name: 'Joshi', building: 'Shanti Heights B', flat: '502', phone: null },
      { name: 'Shinde', building: 'Shanti Heights B', flat: '101', phone: '9850212345' },
      { name: 'कदम', building: 'गोकुळ', flat: 'बी-५०२', phone: null },
    ].map((customer) => ({ ...customer, addressLine: null, landmark: null })),
    getCustomerSearchTexts,
  );

  it.each([
    ['B-502', ['Joshi', 'कदम']],
    ['b 502', ['Joshi', 'कदम']],
    ['b502', ['Joshi', 'कदम']],
    ['बी ५०२', ['कदम', 'Joshi']],
    ['502', ['Bhosale', 'Joshi', 'कदम']],
    ['शांती हाइट्स 101', ['Shinde']],
    ['sh', ['Shinde']],
  ])('%s finds %j', (searchText, expectedNames) => {
    expect(searchItems(index, searchText).map(({ name }) => name)).toEqual(expectedNames);
  });
});
