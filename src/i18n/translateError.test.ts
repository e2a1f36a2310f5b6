import { AppError } from '../api/appError';
import { i18n } from './i18n';
import { translateError } from './translateError';

it.each([
  [
    'RETURN_EXCEEDS_HELD',
    { heldCount: 2, type: 'bottle' },
    'Only 2 bottles are with this customer.',
  ],
  ['RETURN_EXCEEDS_HELD', { heldCount: 1, type: 'can' }, 'Only 1 can is with this customer.'],
  ['RETURN_EXCEEDS_HELD', { heldCount: -1, type: 'can' }, 'This customer has none to return.'],
  ['RETURN_EXCEEDS_HELD', undefined, 'That is more than this customer has.'],
  ['AMOUNT_EXCEEDS_DEPOSIT', { depositPaise: 30_000 }, 'The deposit is only ₹300.'],
  ['RATE_LIMITED', { retryAfterSeconds: 61 }, 'Too many tries. Try again in 2 minutes.'],
  [
    'VALIDATION_FAILED',
    { issues: [{ message: 'QUANTITY_TOO_LARGE' }] },
    'The quantity can be at most 99',
  ],
  ['PERIOD_LOCKED', { isSentForReview: true }, 'Sent to the owner'],
])('describes %s with the details %j', (code, details, expected) => {
  expect(translateError(i18n.t, new AppError(code, 'message', { details }))).toBe(expected);
});

it('uses the language of the translation function', () => {
  const error = { code: 'RETURN_EXCEEDS_HELD', details: { heldCount: 2, type: 'bottle' } };

  expect(translateError(i18n.getFixedT('mr'), error)).toBe('या ग्राहकाकडे फक्त 2 बाटल्या आहेत.');
});

it.each([
  new TypeError('row is undefined'),
  { code: 'ADDED_LATER' },
  { code: 'toString' },
  'text',
  null,
])('gives the generic message for %p', (error) => {
  expect(translateError(i18n.t, error)).toBe('Something went wrong. Try again.');
});
