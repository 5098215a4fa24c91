import { apiUrlFrom, localeFrom } from '../../src/device/native/settings';

test("the server's address is taken as people type it", () => {
  expect(apiUrlFrom({ API_URL: ' https://api.example.mn/ ' }, false)).toBe(
    'https://api.example.mn',
  );
});

test('only a debug build may talk plain HTTP', () => {
  const config = { API_URL: 'http://localhost:3000' };
  expect(apiUrlFrom(config, true)).toBe(config.API_URL);
  expect(() => apiUrlFrom(config, false)).toThrow('https://');
});

test.each([undefined, '', 'api.example.mn', 'https://'])(
  'the address %p is refused with what to set',
  API_URL => {
    expect(() => apiUrlFrom({ API_URL }, true)).toThrow(
      'API_URL in client/.env',
    );
  },
);

test.each([
  ['mn', 'mn'],
  ['mn-Cyrl-MN', 'mn'],
  ['en-MN', 'mn'],
  ['en-US', 'en'],
  ['ko-KR', 'en'],
  ['mni-IN', 'en'],
])('a phone set to %s opens in %s', (tag, locale) => {
  expect(localeFrom(tag)).toBe(locale);
});
