import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE_MS } from '@unaga/core';
import { countBy, range, retry } from 'es-toolkit';
import { completedTest } from '../../core/test/support/records';
import { START, testApi } from './support/api';
import { waitUntil } from './support/database';
import {
  nextEvent,
  testSockets,
  waitForLocationEvent,
} from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);
const turnedAway = code => ({ data: { code } });
const changesHeardBy = socket =>
  socket.heard
    .filter(({ event }) => event === 'changed')
    .map(({ topic }) => topic);

it('admits only a current access token', async () => {
  const { parent } = await api.family();
  for (const accessToken of [
    undefined,
    '',
    'nonsense',
    { a: 1 },
    parent.refreshToken,
  ]) {
    await expect(connect({ accessToken })).rejects.toMatchObject(
      turnedAway('signed_out'),
    );
  }
  api.wait(16 * MINUTE_MS);
  await expect(connect(parent)).rejects.toMatchObject(turnedAway('signed_out'));
});

it('tells a child’s devices and the guardians of a changed setting', async () => {
  const { parent, child } = await api.family();
  const sockets = [
    await connect(parent),
    await connect(await api.childDevice(child)),
  ];
  const told = Promise.all(sockets.map(socket => nextEvent(socket, 'changed')));

  await parent.must(`PATCH /children/${child.id}`, { dailyTargetMin: 18 });

  expect(await told).toEqual([{ topic: 'children' }, { topic: 'children' }]);
});

it('delivers every change of a batch, in order', async () => {
  const { parent, child } = await api.family();
  const socket = await connect(parent);

  // A child's sign-in publishes both topics in one tick.
  await api.childDevice(child);

  await waitUntil(() =>
    expect(changesHeardBy(socket).slice(-2)).toEqual(['family', 'children']),
  );
});

it('tells a sibling nothing of location or progress, and another family nothing at all', async () => {
  const [ours, theirs] = await Promise.all([api.family(), api.family()]);
  const siblingDevice = await api.childDevice(await api.addChild(ours.parent));
  const device = await api.childDevice(ours.child);
  const [parent, sibling, neighbour] = await Promise.all(
    [ours.parent, siblingDevice, theirs.parent].map(member => connect(member)),
  );

  await device.sync([completedTest(api.now().toISOString())]);
  await device.must(`PUT /children/${ours.child.id}/location`, {
    lat: 47.92,
    lng: 106.92,
    accuracyM: 10,
    recordedAt: api.now(),
  });
  while (
    !['children', 'location'].every(topic =>
      changesHeardBy(parent).includes(topic),
    )
  ) {
    await nextEvent(parent, 'changed');
  }
  await parent.say('ours');
  await sibling.hears('ours');
  await neighbour.say('theirs');
  await neighbour.hears('theirs');

  expect(sibling.heard).toMatchObject([{ event: 'message:new', body: 'ours' }]);
  expect(neighbour.heard).toMatchObject([
    { event: 'message:ack' },
    { event: 'message:new', body: 'theirs' },
  ]);
});

it.each([
  [
    'a new code',
    'signed_out',
    ({ parent, child }) => parent.must(`POST /children/${child.id}/code`),
  ],
  [
    'its own sign-out',
    'signed_out',
    ({ device }) => device.must('POST /auth/logout'),
  ],
  [
    'the child’s removal',
    'child_removed',
    ({ parent, child }) => parent.must(`DELETE /children/${child.id}`),
  ],
  [
    'plain SQL',
    'signed_out',
    ({ child }) =>
      api.sql('DELETE FROM sign_ins WHERE child_id = $1', child.id),
  ],
])('sends nothing more to a device revoked by %s', async (_, code, revoke) => {
  const family = await api.family();
  const device = await api.childDevice(family.child);
  const [parent, revoked] = [
    await connect(family.parent),
    await connect(device),
  ];
  await parent.say('before');
  await revoked.hears('before');

  await revoke({ ...family, device });
  await parent.say('after');

  expect(await revoked.closed).toBe('io server disconnect');
  expect(revoked.bodies()).toEqual(['before']);
  await expect(connect(device)).rejects.toMatchObject(turnedAway(code));
});

it('has a guardian connect again on getting a family, to join its room', async () => {
  const parent = await api.signUp();
  const socket = await connect(parent);
  expect(await socket.say('Anyone?')).toMatchObject({
    error: { code: 'family_missing' },
  });

  await parent.must('POST /families', {
    name: 'Ours',
    displayName: 'Dad',
    disclaimerAccepted: true,
  });

  expect(await socket.closed).toBe('io server disconnect');
});

it('lets no socket outlive a revocation that came while the server was not listening', async () => {
  const family = await api.family();
  const device = await api.childDevice(family.child);
  const revoked = await connect(device);

  const ended = await api.sql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'unaga live'`,
  );
  await api.sql('DELETE FROM sign_ins WHERE child_id = $1', family.child.id);

  expect(ended).toHaveLength(1);
  await revoked.closed;
  const parent = await retry(() => connect(family.parent), {
    delay: 100,
    retries: 300,
  });
  await expect(connect(device)).rejects.toMatchObject(turnedAway('signed_out'));
  await family.parent.must('POST /auth/logout');
  expect(await parent.closed).toBe('io server disconnect');
});

describe('with a second server process', () => {
  let other, otherUrl;
  beforeAll(async () => {
    other = fork(
      `${__dirname}/support/serverProcess.ts`,
      [api.databaseUrl(), START.toISOString()],
      { execArgv: ['--import', 'tsx'] },
    );
    [otherUrl] = await once(other, 'message');
  });
  afterAll(() => {
    other.disconnect();
    return once(other, 'exit');
  });

  it('carries messages both ways, and a revocation', async () => {
    const family = await api.family();
    const here = await connect(family.parent);
    const there = await connect(await api.childDevice(family.child), otherUrl);

    await here.say('Сайн уу?');
    await there.hears('Сайн уу?');
    await there.say('😊'.repeat(500));
    await here.hears('😊'.repeat(500));
    await family.parent.must(`POST /children/${family.child.id}/code`);
    await here.say('after');

    await there.closed;
    expect(there.bodies()).toEqual(['Сайн уу?', '😊'.repeat(500)]);
  });

  it('applies one flood limit across both processes', async () => {
    const { parent } = await api.family();
    const sockets = [await connect(parent), await connect(parent, otherUrl)];

    const outcomes = await Promise.all(
      sockets.flatMap(socket => range(50).map(() => socket.say('Hello'))),
    );

    expect(countBy(outcomes, ({ error }) => error?.code ?? 'sent')).toEqual({
      sent: 60,
      message_flood: 40,
    });
  });

  it('delivers a location event to a guardian on the other process', async () => {
    const { parent, child } = await api.family();
    const device = await api.childDevice(child);
    const socket = await connect(parent, otherUrl);
    const locationEvent = waitForLocationEvent(socket);

    await device.share();

    expect(await locationEvent).toEqual({ topic: 'location' });
  });

  it('stores a message once when its tries reach both at once', async () => {
    const { parent } = await api.family();
    const sockets = [await connect(parent), await connect(parent, otherUrl)];
    const id = crypto.randomUUID();

    const [one, two] = await Promise.all(
      sockets.map(socket => socket.say('once', id)),
    );

    expect(two).toEqual(one);
    expect(await parent.must('GET /messages')).toMatchObject({
      messages: [{ id }],
      lastSeq: 1,
    });
  });
});
