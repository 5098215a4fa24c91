import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { mapValues } from 'es-toolkit';
import {
  attempt,
  completedTest,
  session,
} from '../../../core/test/support/records';
import { anyone, theChild } from '../../src/auth/access';
import { START } from '../support/api';
import { ownNetwork, PASSWORD, PIN } from '../support/client';
import { generateBadToken, mutateValue, serializeJson } from './values';

const MAX_MUTATION_COUNT = 50;
const UNKNOWN_ID = '5b1f0c1e-7a0d-4c55-9d57-0e6f3a2b8c91';
const BAD_IDS = [
  UNKNOWN_ID,
  '1',
  'null',
  '%',
  '%zz',
  '%00',
  '%c0%af',
  '%ed%a0%80',
  '%252f',
  "'",
  'x'.repeat(5000),
];

export const createValidRecords = () => [
  completedTest(START.toISOString()),
  attempt(START.toISOString()),
  session('2027-03-11', 15),
];

/** Gives each field of `schema` the first candidate that it accepts, so a new route needs no entry here. */
function createValidInput(schema, { child, callers: { owner } }) {
  const namedValues = {
    password: PASSWORD,
    newPassword: PASSWORD,
    refreshToken: owner.refreshToken,
    utcOffsetMin: 480,
  };
  const candidates = [
    'en',
    15,
    true,
    PIN,
    child.code,
    '12345678',
    owner.email,
    UNKNOWN_ID,
    '2020-01-01',
    START.toISOString(),
    '18:00',
    'fox',
    'month',
    createValidRecords(),
  ];
  const input = mapValues(
    schema.shape,
    (field, name) =>
      namedValues[name] ??
      [...candidates, ...(field.options ?? [])].find(
        value => field.safeParse(value).success,
      ),
  );
  schema.parse(input);
  return input;
}

const toQueryValue = value =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** Returns the request's parts and the input that the server reads from them. */
function encodeInput({ method }, input) {
  if (method !== 'get') {
    const body = serializeJson(input);
    return { body, receivedInput: JSON.parse(body) };
  }
  const parameters =
    typeof input === 'object' ? mapValues({ ...input }, toQueryValue) : {};
  return {
    query: `?${new URLSearchParams(parameters)}`,
    receivedInput: parameters,
  };
}

/** A request that the route would carry out. */
export function createValidRequest({ endpoint, access }, fixture) {
  const { callers, ids } = fixture;
  const input = endpoint.input && createValidInput(endpoint.input, fixture);
  const guardian = ['/families', '/families/join'].includes(endpoint.path)
    ? callers.guardianWithoutFamily
    : callers.owner;
  return {
    endpoint,
    method: endpoint.method,
    isPublic: access === anyone,
    id: ids[endpoint.path.split('/')[1]],
    token: (access === theChild ? callers.child : guardian).accessToken,
    input,
    ...(input && encodeInput(endpoint, input)),
  };
}

/** Mutates the input until its validity equals `isValid`. Returns undefined if no mutation does. */
export function mutateInput(random, { endpoint, input }, isValid: boolean) {
  for (let count = 0; input && count < MAX_MUTATION_COUNT; count++) {
    const encoded = encodeInput(endpoint, mutateValue(random, input));
    if (endpoint.input.safeParse(encoded.receivedInput).success === isValid) {
      return encoded;
    }
  }
}

/** Each returns the parts that make a valid request bad, or nothing if it does not apply to the route. */
export const defects = {
  input: (random, request) => mutateInput(random, request, false),

  json: (random, { body = '{"a":1}' }) => ({
    body: random.pick([
      body.slice(0, random.int(1, body.length - 1)),
      body + body,
      `${body}\0`,
      body.replaceAll('"', "'"),
      body.padEnd(129 * 1024),
      '['.repeat(50_000),
      Buffer.from(body, 'utf16le'),
      Buffer.from([0xff, 0xfe, 0xc0, 0x80]),
      gzipSync(body),
    ]),
  }),

  encoding: (random, { body = '{"a":1}' }) => ({
    body,
    headers: random.pick([
      ...['gzip', 'deflate', 'br', 'zstd', 'gzip, gzip', 'constructor'].map(
        encoding => ({ 'Content-Encoding': encoding }),
      ),
      ...['utf-16', 'utf-32', 'utf-99', 'latin1'].map(charset => ({
        'Content-Type': `application/json; charset=${charset}`,
      })),
    ]),
  }),

  contentType: (random, { body }) =>
    body && {
      headers: {
        'Content-Type': random.pick([
          '',
          ';;=',
          'text/plain',
          'application/x-www-form-urlencoded',
          'multipart/form-data; boundary=',
        ]),
      },
    },

  id: (random, { endpoint, id }) =>
    endpoint.path.includes(':id') && {
      id: random.pick(['', id]) + random.pick(BAD_IDS),
    },

  token: (random, { isPublic }, { callers, revokedToken }) =>
    !isPublic && {
      token: generateBadToken(
        random,
        random.pick([callers.owner, callers.child]),
        revokedToken,
      ),
    },

  method: random => ({ method: random.pick(['OPTIONS', 'TRACE', 'PROPFIND']) }),
};

/** Uses node:http, because fetch normalizes paths and refuses a GET with a body. */
export async function sendRequest(
  serverUrl,
  { endpoint, method, id, query = '', token, headers, body = '' },
) {
  const request = createRequest(serverUrl, {
    method,
    path: endpoint.path.replace(':id', id) + query,
    headers: {
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(body),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...ownNetwork(),
      ...headers,
    },
  });
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, text: await readText(response) };
}
