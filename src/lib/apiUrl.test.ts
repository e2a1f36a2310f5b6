import { parseApiUrl } from './apiUrl';

it('removes trailing slashes', () => {
  expect(parseApiUrl('https://api.example.in/', false)).toBe('https://api.example.in');
});

it('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:3000', true)).toBe('http://192.168.1.20:3000');
});

it.each(['http://api.example.in', 'api.example.in', 'https://', '', undefined])(
  'rejects %p in a release build',
  (value) => {
    expect(() => parseApiUrl(value, false)).toThrow('must be an https URL');
  },
);
