import { isPlainObject, omit } from 'es-toolkit';

/** JSON text that JSON.stringify cannot produce. `serializeJson` puts it in place of its marker. */
const RAW_JSON = {
  '<infinity>': '1e999',
  '<negative infinity>': '-1e999',
  '<long integer>': '9'.repeat(400),
  '<deep array>': '['.repeat(20_000) + ']'.repeat(20_000),
  '<deep object>': `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
  '<prototype>': '{"__proto__":{"kind":"guardian"}}',
};

const WRONG_TYPES = [
  null,
  true,
  false,
  [],
  [null],
  [[1]],
  {},
  { length: 1e9 },
  { toString: 1, valueOf: 1 },
  { $gt: '' },
];

const NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
];

export const STRINGS = [
  '',
  ' ',
  '\0',
  'nul\0inside',
  '\ud800',
  'lone \udc00 surrogate',
  '\u200b\u202e',
  '\uffff',
  '👩‍👩‍👧‍👦',
  'ﷺ'.repeat(30),
  'line\r\nBcc: x@example.com',
  `'); SELECT 1; --`,
  '\\u0000',
  '{"a"}',
  '%s%00',
  'NaN',
  'constructor',
  '__proto__',
  '١٢٣٤',
  'a@b',
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-fffffffffffg',
  'x'.repeat(501),
  'x'.repeat(10_000),
];

export const DATES = [
  '2027-02-29',
  '2020-13-01',
  '0000-01-01',
  '0020-01-01',
  '1900-01-01',
  '2999-12-31',
  '9999-12-31',
  'infinity',
  '24:00',
  '2027-02-30T00:00:00Z',
  '2027-03-11T23:59:60Z',
  '2027-03-11T04:00:00+99:00',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  `2027-03-11T04:00:00.${'9'.repeat(300)}Z`,
];

export const generateValue = random =>
  random.pick(
    random.pick([WRONG_TYPES, NUMBERS, STRINGS, DATES, Object.keys(RAW_JSON)]),
  );

/** Keeps the type of `value`, so that the result gets past a type check. */
function generateSimilarValue(random, value) {
  if (typeof value === 'number') {
    return random.pick(NUMBERS);
  }
  return random.pick(/^\d{4}-\d\d-/.test(value) ? DATES : STRINGS);
}

/** Replaces or removes one value at any depth. */
export function mutateValue(random, value) {
  if (Array.isArray(value) && value.length > 0 && random.chance(0.8)) {
    const index = random.int(0, value.length - 1);
    return value.with(index, mutateValue(random, value[index]));
  }
  if (isPlainObject(value) && random.chance(0.9)) {
    const key = random.pick(Object.keys(value));
    return random.chance(0.15)
      ? omit(value, [key])
      : { ...value, [key]: mutateValue(random, value[key]) };
  }
  return random.chance(0.5)
    ? generateSimilarValue(random, value)
    : generateValue(random);
}

export const serializeJson = value =>
  JSON.stringify(value).replace(
    /"(<[a-z ]+>)"/g,
    (_, marker) => RAW_JSON[marker],
  );

const encodeSegment = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

export function generateBadToken(
  random,
  { accessToken, refreshToken },
  revokedToken,
) {
  const [header, payload, signature] = accessToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url'));
  return random.pick([
    '',
    'null',
    '..',
    'ÿ'.repeat(50),
    'a'.repeat(8000),
    refreshToken,
    revokedToken,
    accessToken.slice(0, random.int(1, accessToken.length - 2)),
    `${encodeSegment({ alg: 'none' })}.${payload}.`,
    `${encodeSegment(generateValue(random))}.${payload}.${signature}`,
    `${header}.${encodeSegment({ ...claims, exp: claims.exp + 1 })}.${signature}`,
  ]);
}
