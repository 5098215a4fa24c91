import {
  createRandom,
  errorReply,
  fields,
  practiceApi,
  practiceRecord,
} from '@unaga/core';
import { range } from 'es-toolkit';
import openApiFile from '../../../docs/openapi.json';
import { routes } from '../../src/routes';
import { testApi } from '../support/api';
import { newAddress } from '../support/client';
import { getTableChecksums } from '../support/database';
import { flushMail } from '../support/mail';
import { sayAs } from '../support/sockets';
import {
  createValidRecords,
  createValidRequest,
  defects,
  mutateInput,
  sendRequest,
} from './requests';
import { socketDefects } from './socketEvents';
import { DATES, mutateValue, serializeJson } from './values';

const IS_LONG_RUN = process.env.LONG_RUN === '1';
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT = IS_LONG_RUN ? 8500 : 850;
const SOCKET_EVENT_COUNT = IS_LONG_RUN ? 1500 : 150;
const RECORD_COUNT = IS_LONG_RUN ? 1000 : 100;
const EXTREME_REQUEST_COUNT = IS_LONG_RUN ? 1500 : 150;
/** Low enough that the message rate limit never answers before validation does. */
const EVENTS_PER_MEMBER = 40;

if (IS_LONG_RUN) {
  jest.setTimeout(900_000);
}

const api = testApi();
const syncRoute = routes.find(({ endpoint }) => endpoint === practiceApi.sync);
let fixture, random, checksums;

async function createFixture() {
  const { parent: owner, child } = await api.family();
  const otherFamily = await api.family();
  const callers = {
    anonymous: {},
    owner,
    guardian: await api.addGuardian(owner),
    guardianWithoutFamily: await api.signUp(),
    child: await api.childDevice(child),
    sibling: await api.childDevice(await api.addChild(owner)),
    otherGuardian: otherFamily.parent,
    otherChild: await api.childDevice(otherFamily.child),
  };
  const revokedDevice = await api.signIn(owner.email);
  await revokedDevice.must('POST /auth/logout');
  await callers.child.sync(createValidRecords());
  await callers.child.share();
  await sayAs(api.url(), owner, 'Hello');
  await owner.must('POST /invitations', { email: newAddress() });

  const ids = {
    children: child.id,
    guardians: callers.guardian.id,
    devices: (await owner.must('GET /devices')).devices.at(-1).id,
    invitations: (await owner.must('GET /guardians')).invitations[0].id,
  };
  return { child, callers, ids, revokedToken: revokedDevice.accessToken };
}

async function getSettledChecksums() {
  await flushMail(api);
  return getTableChecksums(api.sql);
}

function isDocumentedError({ endpoint, method }, { status, text }) {
  const operation =
    openApiFile.paths[endpoint.path.replace(':id', '{id}')][method];
  return (
    status >= 400 &&
    status < 500 &&
    (operation ? status in operation.responses : status === 404) &&
    errorReply.safeParse(JSON.parse(text)).success
  );
}

const isValidReply = ({ endpoint }, { status, text }) =>
  status === 204 ||
  (status < 300 && endpoint.reply.safeParse(JSON.parse(text)).success);

/** Returns a description of each request whose response fails `isExpected`. */
async function findFailures(requests, isExpected) {
  const failures = [];
  for (const request of requests) {
    const response = await sendRequest(api.url(), request);
    if (!isExpected(request, response)) {
      const { method, endpoint, id, query, headers, body } = request;
      const parts = JSON.stringify({ id, query, headers, body }).slice(0, 1500);
      failures.push(
        `${method} ${endpoint.path} answered ${response.status} ${response.text.slice(0, 200)} to ${parts}`,
      );
    }
  }
  return failures;
}

function generateBadRequest(route) {
  const request = createValidRequest(route, fixture);
  const defect = random.chance(0.5)
    ? defects.input
    : random.pick(Object.values(defects));
  const badParts = defect(random, request, fixture);
  const token = random.chance(0.5)
    ? request.token
    : random.pick(Object.values(fixture.callers)).accessToken;
  return badParts
    ? { ...request, token, ...badParts }
    : generateBadRequest(route);
}

function generateUpload(isRecordValid: boolean) {
  const record = mutateValue(random, random.pick(createValidRecords()));
  if (
    practiceRecord.safeParse(JSON.parse(serializeJson(record))).success !==
    isRecordValid
  ) {
    return generateUpload(isRecordValid);
  }
  const request = createValidRequest(syncRoute, fixture);
  const input = { ...request.input, records: [record] };
  return { ...request, input, body: serializeJson(input) };
}

const isReplyOrDocumentedError = (request, response) =>
  isValidReply(request, response) || isDocumentedError(request, response);

beforeEach(async () => {
  random = createRandom(SEED);
  fixture = await createFixture();
  checksums = await getSettledChecksums();
});

it(`refuses ${REQUEST_COUNT} bad requests and changes no data`, async () => {
  const requests = range(REQUEST_COUNT).map(index =>
    generateBadRequest(routes[index % routes.length]),
  );

  expect(await findFailures(requests, isDocumentedError)).toEqual([]);
  expect(await getSettledChecksums()).toEqual(checksums);
});

it(`refuses ${SOCKET_EVENT_COUNT} bad socket events and changes no data`, async () => {
  const members = Object.values(fixture.callers).filter(
    ({ accessToken }) => accessToken,
  );
  while (members.length < SOCKET_EVENT_COUNT / EVENTS_PER_MEMBER) {
    const { parent, child } = await api.family();
    members.push(parent, await api.childDevice(child));
  }
  checksums = await getSettledChecksums();

  const outcomes = new Set();
  for (const index of range(SOCKET_EVENT_COUNT)) {
    const sendBadEvent = random.pick(Object.values(socketDefects));
    outcomes.add(
      await sendBadEvent(
        random,
        api.url(),
        members[index % members.length],
        fixture,
      ),
    );
  }

  expect([
    'closed',
    'signed_out',
    'invalid_request',
    'message_empty',
    'message_long',
    'text_unprintable',
  ]).toEqual(expect.arrayContaining([...outcomes]));
  expect(await getSettledChecksums()).toEqual(checksums);
});

it(`stores none of ${RECORD_COUNT} invalid practice records`, async () => {
  const requests = range(RECORD_COUNT).map(() => generateUpload(false));

  expect(await findFailures(requests, isReplyOrDocumentedError)).toEqual([]);
  expect(await getSettledChecksums()).toEqual(checksums);
});

it(`accepts ${RECORD_COUNT} practice records with extreme values and device clocks`, async () => {
  const deviceTimes = [
    api.now(),
    ...DATES.filter(date => fields.instant.safeParse(date).success),
  ];
  const requests = range(RECORD_COUNT).map(() => {
    const request = generateUpload(true);
    const input = {
      ...request.input,
      sentAt: random.pick(deviceTimes),
      playedAfter: random.pick(deviceTimes),
    };
    return { ...request, body: serializeJson(input) };
  });

  expect(await findFailures(requests, isValidReply)).toEqual([]);
});

it('answers no 5xx to extreme values that pass validation', async () => {
  const inputRoutes = routes.filter(({ endpoint }) => endpoint.input);
  const requests = range(EXTREME_REQUEST_COUNT).flatMap(index => {
    const request = createValidRequest(
      inputRoutes[index % inputRoutes.length],
      fixture,
    );
    const extremeParts = mutateInput(random, request, true);
    return extremeParts ? [{ ...request, ...extremeParts }] : [];
  });

  expect(await findFailures(requests, isReplyOrDocumentedError)).toEqual([]);
});
