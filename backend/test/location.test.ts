import { DAY_MS, MINUTE_MS } from '@unaga/core';
import { range } from 'es-toolkit';
import { pino } from 'pino';
import { routes } from '../src/routes';
import { START, testApi } from './support/api';
import { apiClient, CITY_SQUARE } from './support/client';
import { startTestBackend } from './support/server';
import {
  nextEvent,
  testSockets,
  waitForLocationEvent,
} from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);
let parent, child, device, path;

const getTimestampAtOffset = ms => new Date(START.getTime() + ms).toISOString();
const getPoint = async () =>
  (await parent.must('GET /locations')).children[0].point;
const getSharingState = () => device.must(`GET /children/${child.id}/sharing`);

beforeEach(async () => {
  ({ parent, child } = await api.family());
  device = await api.childDevice(child);
  path = `/children/${child.id}/location`;
});

it('keeps the latest point of four fields, until the child switches off', async () => {
  expect((await parent.call(`GET ${path}`)).status).toBe(404);
  await device.share({ lat: 1, recordedAt: getTimestampAtOffset(-MINUTE_MS) });
  const { status, body } = await device.share();

  const point = {
    childId: child.id,
    ...CITY_SQUARE,
    recordedAt: getTimestampAtOffset(0),
  };
  expect([status, body]).toEqual([200, point]);
  expect(await parent.must(`GET ${path}`)).toEqual(point);
  expect(await getPoint()).toEqual(point);
  expect((await parent.must('GET /dashboard')).children[0].sharingOn).toBe(
    true,
  );

  expect((await device.call(`DELETE ${path}`)).status).toBe(204);
  expect((await parent.call(`GET ${path}`)).status).toBe(404);
  expect((await parent.must(`GET /children/${child.id}`)).sharingOn).toBe(
    false,
  );
  expect(
    await api.sql('SELECT FROM locations WHERE child_id = $1', child.id),
  ).toEqual([]);
});

it('lists every guardian as a viewer', async () => {
  await api.addGuardian(parent);
  const { guardians } = await parent.must('GET /guardians');

  expect((await getSharingState()).viewers.sort()).toEqual(
    guardians.map(({ displayName }) => displayName).sort(),
  );
});

it('returns no point to another family', async () => {
  await device.share();
  const otherFamily = await api.family();

  expect(
    (await otherFamily.parent.must('GET /locations')).children,
  ).toMatchObject([{ id: otherFamily.child.id, point: null }]);
});

describe('a late PUT cannot bring back a pin', () => {
  it('with the count from before a switch-off, whatever time it claims', async () => {
    const { switchOffs } = await getSharingState();
    await device.share({ switchOffs });
    await (await api.childDevice(child)).must(`DELETE ${path}`);

    expect(
      await device.share({
        switchOffs,
        recordedAt: getTimestampAtOffset(DAY_MS),
      }),
    ).toMatchObject({
      status: 409,
      body: { error: { code: 'sharing_switched_off' } },
    });
    expect(await getPoint()).toBeNull();
    expect(
      (await device.share({ switchOffs: (await getSharingState()).switchOffs }))
        .status,
    ).toBe(200);
  });

  it('without the count, if it was recorded before the switch-off', async () => {
    await device.must(`DELETE ${path}`);
    api.wait(MINUTE_MS);

    expect(
      (await device.share({ recordedAt: '2027-03-11T11:59:59+08:00' })).status,
    ).toBe(409);
    expect(await getPoint()).toBeNull();
    expect((await device.share()).status).toBe(200);
  });

  it('when it arrives together with the DELETE', async () => {
    for (const switchOffs of range(30)) {
      const share = () => device.share({ switchOffs });
      const replies = await Promise.all([
        share(),
        device.call(`DELETE ${path}`),
        share(),
      ]);
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await getPoint()).toBeNull();
    }
  });
});

it('never replaces a newer point with an older one', async () => {
  await device.share();
  const { body } = await device.share({
    lat: 1,
    recordedAt: getTimestampAtOffset(-1),
  });
  expect([body, await getPoint()]).toMatchObject([CITY_SQUARE, CITY_SQUARE]);
});

it('clamps a future recordedAt to the server time, so later points are accepted', async () => {
  await device.share({ recordedAt: getTimestampAtOffset(DAY_MS) });
  expect((await getPoint()).recordedAt).toBe(getTimestampAtOffset(0));
  api.wait(MINUTE_MS);
  await device.share({ lat: 1 });
  expect((await getPoint()).lat).toBe(1);
});

it.each([
  ['lat', 90.1],
  ['lat', '47.9'],
  ['lng', -181],
  ['lng', null],
  ['accuracyM', -1],
  ['recordedAt', '2027-03-11 12:00'],
  ['switchOffs', 0.5],
])('rejects %s %p with a field error', async (field, value) => {
  const { status, body } = await device.share({ [field]: value });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  expect(await getPoint()).toBeNull();
});

it.each([true, false])(
  'no guardian’s call switches sharing from %p or writes a point',
  async sharingOn => {
    await (sharingOn ? device.share() : device.must(`DELETE ${path}`));
    const before = [await getSharingState(), await getPoint()];
    const point = { ...CITY_SQUARE, lat: 1, recordedAt: api.now() };
    // These revoke a sign-in. Revoking the child's deletes the point, as tested below.
    const excludedRoutes = [
      'DELETE /children/:id',
      'POST /children/:id/code',
      'POST /auth/logout',
    ];

    for (const { endpoint } of routes) {
      const name = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
      if (excludedRoutes.includes(name)) {
        continue;
      }
      for (const body of [{ sharingOn: !sharingOn }, point]) {
        await parent.call(
          name.replace(':id', child.id),
          endpoint.method === 'get' ? undefined : body,
        );
      }
    }
    expect([await getSharingState(), await getPoint()]).toEqual(before);
  },
);

it.each([
  ['signs out', () => device.must('POST /auth/logout')],
  ['loses its code', () => parent.must(`POST /children/${child.id}/code`)],
  [
    'is signed out by a guardian',
    async () => {
      const { devices } = await parent.must('GET /devices');
      await parent.must(
        `DELETE /devices/${devices.find(entry => entry.child).id}`,
      );
    },
  ],
])(
  'deletes the point and notifies guardians when the sharing device %s',
  async (_, revokeSignIn) => {
    await device.share();
    const locationEvent = waitForLocationEvent(await connect(parent));
    await revokeSignIn();
    await locationEvent;
    expect((await device.share()).status).toBe(401);
    expect(await getPoint()).toBeNull();
  },
);

it('keeps the pin when another of the child’s devices signs out', async () => {
  await device.share();
  await (await api.childDevice(child)).must('POST /auth/logout');
  expect(await getPoint()).toMatchObject(CITY_SQUARE);
});

it('emits location events to guardians, and not to a sibling or another family', async () => {
  const guardian = await connect(parent);
  const unauthorizedSockets = [
    await connect(await api.childDevice(await api.addChild(parent))),
    await connect((await api.family()).parent),
  ];
  for (const change of [device.share, () => device.must(`DELETE ${path}`)]) {
    await Promise.all([waitForLocationEvent(guardian), change()]);
  }

  for (const socket of unauthorizedSockets) {
    // Events arrive in order, so any earlier event precedes this acknowledgement.
    await Promise.all([nextEvent(socket, 'message:ack'), socket.say('Hi')]);
    expect(
      socket.heard.filter(({ event }) => !event.startsWith('message:')),
    ).toEqual([]);
  }
});

it('logs no coordinates, even when the INSERT fails', async () => {
  let logOutput = '';
  const backend = await startTestBackend({
    log: pino({ level: 'trace' }, { write: line => (logOutput += line) }),
  });
  try {
    const client = apiClient(() => backend.url);
    const { share } = await client.childDevice((await client.family()).child);
    await share();
    await share({ accuracyM: -1 });
    await backend.pool.query(
      'ALTER TABLE locations ADD CHECK (lat < 0) NOT VALID',
    );
    expect((await share()).status).toBe(500);
  } finally {
    await backend.stop();
  }
  expect(logOutput).toContain('locations_lat_check');
  expect(logOutput).not.toContain(String(CITY_SQUARE.lat));
  expect(logOutput).not.toContain(String(CITY_SQUARE.lng));
});
