import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { depart } from '../src/auth/membership';
import { hashSecret } from '../src/auth/secrets';
import { deleteChild } from '../src/db/children';
import { lockFamily } from '../src/db/families';
import { updateGuardian } from '../src/db/guardians';
import { switchOff } from '../src/db/locations';
import { inTransaction } from '../src/db/pool';
import { deleteChildSignIns, deleteGuardianSignIns } from '../src/db/signIns';
import { testApi } from './support/api';
import { birthDateAt, PASSWORD, PIN, ULAANBAATAR } from './support/client';
import { waitForBlockedQuery } from './support/database';

const api = testApi();

/** Sends a request that passes its access check before `change` commits, and continues after it. */
async function sendDuringChange(sendRequest, change) {
  const { response } = await inTransaction(api.backend().pool, async db => {
    await change(db);
    const pendingResponse = sendRequest();
    await Promise.race([pendingResponse, waitForBlockedQuery(api.sql)]);
    return { response: pendingResponse };
  });
  return response;
}

const createChildInput = () => ({
  nickname: 'Ану',
  birthDate: birthDateAt(7, api.now()),
  avatar: 'fox',
  pin: PIN,
});

const createEmptyUpload = () => ({
  deviceId: randomUUID(),
  sentAt: api.now(),
  utcOffsetMin: ULAANBAATAR,
  records: [],
});

it.each([
  { caller: 'guardian', route: 'GET /dashboard' },
  { caller: 'guardian', route: 'GET /children/:id' },
  { caller: 'guardian', route: 'POST /children', getBody: createChildInput },
  {
    caller: 'guardian',
    route: 'PATCH /children/:id',
    getBody: () => ({ pin: '1111' }),
  },
  { caller: 'guardian', route: 'DELETE /children/:id' },
  { caller: 'guardian', route: 'POST /children/:id/code' },
  {
    caller: 'guardian',
    route: 'POST /children/:id/hand-over',
    getBody: () => ({}),
  },
  { caller: 'child', route: 'GET /me' },
  {
    caller: 'child',
    route: 'POST /children/:id/sync',
    getBody: createEmptyUpload,
  },
])(
  'refuses $route from a $caller whom a departure signs out mid-request',
  async ({ caller, route, getBody }) => {
    const { parent, child } = await api.family();
    const guardian = await api.addGuardian(parent);
    const member = caller === 'child' ? await api.childDevice(child) : guardian;

    const { status } = await sendDuringChange(
      () => member.call(route.replace(':id', child.id), getBody?.()),
      async db => {
        await lockFamily(db, child.familyId);
        await depart(db, child.familyId, guardian, api.now());
        // Every read of a child joins this table, and the access check does not.
        await db.query('LOCK TABLE locations');
      },
    );

    expect(status).toBe(401);
  },
);

describe('while a password is being reset', () => {
  let parent, resetPassword;
  beforeEach(async () => {
    parent = await api.signUp();
    const { id } = (await parent.must('GET /me')).guardian;
    const passwordHash = await hashSecret('the reset password');
    resetPassword = async db => {
      await updateGuardian(db, id, { passwordHash });
      await deleteGuardianSignIns(db, id);
    };
  });

  it('refuses a sign-in with the old password', async () => {
    const body = { email: parent.email, password: PASSWORD };

    const { status } = await sendDuringChange(
      () => api.call('POST /auth/login', { body }),
      resetPassword,
    );

    expect(status).toBe(401);
  });

  it('refuses a password change from a device that the reset signs out', async () => {
    const body = { password: PASSWORD, newPassword: 'another password' };

    const { status } = await sendDuringChange(
      () => parent.call('PUT /me/password', body),
      resetPassword,
    );

    expect(status).toBe(401);
    await api.signIn(parent.email, 'the reset password');
  });
});

describe('a location report that waits for a lock', () => {
  let child, device;
  beforeEach(async () => {
    ({ child } = await api.family());
    device = await api.childDevice(child);
  });
  const readPoints = () =>
    api.sql('SELECT lat FROM locations WHERE child_id = $1', child.id);

  it.each([0, undefined])(
    'is refused after a concurrent switch-off, with switchOffs %p',
    async switchOffs => {
      const { status } = await sendDuringChange(
        () => device.share({ switchOffs }),
        db => switchOff(db, child.id, new Date(api.now().getTime() + 1)),
      );

      expect(status).toBe(409);
      expect(await readPoints()).toEqual([]);
    },
  );

  it('is refused after a concurrent sign-out', async () => {
    const { status } = await sendDuringChange(
      () => device.share(),
      db => deleteChildSignIns(db, child.id),
    );

    expect(status).toBe(401);
    expect(await readPoints()).toEqual([]);
  });
});

it('answers 404 when the child is deleted mid-request', async () => {
  const { parent, child } = await api.family();

  const { status } = await sendDuringChange(
    () => parent.call(`POST /children/${child.id}/hand-over`, {}),
    db => deleteChild(db, child.id),
  );

  expect(status).toBe(404);
});

it('keeps a family to 20 children under concurrent requests', async () => {
  const { parent } = await api.family();

  const responses = await Promise.all(
    range(24).map(() => parent.call('POST /children', createChildInput())),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({
    201: 19,
    409: 5,
  });
});
