import { buildSearchIndex, searchItems } from './searchIndex';

function searchTexts(texts, searchText) {
  return searchItems(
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

it('requires every term, in any order', () => {
  expect(searchTexts(['आशा पाटील', 'रवी पाटील'], 'patil asha')).toEqual(['आशा पाटील']);
});

it.each([
  ['patil', 'Patel'],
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
