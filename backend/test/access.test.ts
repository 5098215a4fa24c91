import { routes } from '../src/routes';
import { testApi } from './support/api';
import { newAddress, PASSWORD } from './support/client';

const api = testApi();

const everyone = [
  'stranger',
  'otherGuardian',
  'otherChild',
  'sibling',
  'child',
  'guardian',
  'owner',
];
const signedIn = everyone.filter(who => who !== 'stranger');
const ourGuardians = ['guardian', 'owner'];
const guardians = ['otherGuardian', ...ourGuardians];
const owners = ['otherGuardian', 'owner'];

const admitted = {
  'GET /health': everyone,
  'POST /auth/signup': everyone,
  'POST /auth/login': everyone,
  'POST /auth/child': everyone,
  'POST /auth/refresh': everyone,
  'POST /auth/logout': signedIn,
  'GET /me': signedIn,
  'POST /auth/forgot': everyone,
  'POST /auth/reset': everyone,
  'PATCH /me': guardians,
  'PUT /me/email': guardians,
  'POST /me/email/code': guardians,
  'DELETE /me/email/code': guardians,
  'POST /me/email/confirm': guardians,
  'PUT /me/password': guardians,
  'POST /me/delete': guardians,
  'GET /devices': guardians,
  'DELETE /devices/:id': ourGuardians,
  'GET /alerts': guardians,
  'PUT /alerts/seen': guardians,
  'GET /guardians': guardians,
  'DELETE /guardians/:id': ourGuardians,
  'POST /guardians/:id/ownership': ['owner'],
  'POST /invitations': guardians,
  'DELETE /invitations/:id': ourGuardians,
  'POST /families/join': guardians,
  'POST /families/delete': owners,
  'POST /families': guardians,
  'GET /dashboard': guardians,
  'GET /messages': signedIn,
  'PUT /messages/read': signedIn,
  'POST /children': guardians,
  'GET /children/:id': ['child', ...ourGuardians],
  'GET /children/:id/levels': ourGuardians,
  'GET /children/:id/calendar': ourGuardians,
  'GET /children/:id/plan': ourGuardians,
  'GET /children/:id/reports': ourGuardians,
  'PATCH /children/:id': ourGuardians,
  'DELETE /children/:id': ourGuardians,
  'GET /children/:id/location': ['child', ...ourGuardians],
  'PUT /children/:id/location': ['child'],
  'DELETE /children/:id/location': ['child'],
  'GET /children/:id/sharing': ['child'],
  'GET /locations': guardians,
  'POST /children/:id/code': ourGuardians,
  'POST /children/:id/sync': ['child'],
  'PUT /children/:id/reminder': ['child'],
  'GET /children/:id/reminder': ourGuardians,
  'POST /children/:id/hand-over': ourGuardians,
  'PUT /children/:id/lock': ['child'],
  'POST /auth/unlock': guardians,
};

let others;
beforeAll(async () => {
  others = await api.family();
});

/** Everyone who may call, and what in our family an `:id` can name. */
async function gather() {
  const { parent: owner, child } = await api.family();
  const callers = {
    stranger: api,
    otherGuardian: await api.signIn(others.parent.email),
    otherChild: await api.childDevice(others.child),
    sibling: await api.childDevice(await api.addChild(owner)),
    child: await api.childDevice(child),
    guardian: await api.addGuardian(owner),
    owner,
  };
  await callers.child.share();

  const ids = {
    children: () => child.id,
    guardians: async () => (await api.addGuardian(owner)).id,
    devices: async () =>
      (await owner.must('GET /devices')).devices.find(
        device => device.child?.id === child.id,
      ).id,
    async invitations() {
      await owner.must('POST /invitations', { email: newAddress() });
      return (await owner.must('GET /guardians')).invitations[0].id;
    },
  };
  return { callers, ids };
}

async function prepare(name) {
  const { callers, ids } = await gather();
  const request = name.includes(':id')
    ? name.replace(':id', await ids[name.split('/')[1]]())
    : name;
  // Whose guardian the path names is looked up only once the password has been checked.
  const body = name.endsWith('/ownership') ? { password: PASSWORD } : undefined;
  return who => callers[who].call(request, body);
}

it.each(
  routes.map(
    ({ endpoint }) => `${endpoint.method.toUpperCase()} ${endpoint.path}`,
  ),
)('%s admits only those it should', async name => {
  const gotIn = [];
  let callAs = null;
  for (const who of everyone) {
    callAs ??= await prepare(name);
    const { status } = await callAs(who);
    expect(status).toBeLessThan(500);
    if (![401, 403, 404].includes(status)) {
      gotIn.push(who);
      // What one caller deleted must be there again for the next.
      callAs = name.startsWith('DELETE') ? null : callAs;
    }
  }
  expect(gotIn).toEqual(admitted[name]);
});

it('shows a guardian no other family’s children', async () => {
  const [ours] = await Promise.all([api.family(), api.family()]);
  expect(
    (await ours.parent.must('GET /dashboard')).children.map(({ id }) => id),
  ).toEqual([ours.child.id]);
});

it('returns no data of this family from any list that another family requests', async () => {
  const { callers, ids } = await gather();
  const privateValues = [
    ids.children(),
    await ids.invitations(),
    callers.owner.email,
    callers.guardian.id,
  ];
  const listRequests = Object.keys(admitted).filter(
    name => name.startsWith('GET') && !name.includes(':id'),
  );

  for (const request of listRequests) {
    for (const caller of [callers.otherGuardian, callers.otherChild]) {
      const responseText = JSON.stringify((await caller.call(request)).body);
      const leakedValues = privateValues.filter(value =>
        responseText.includes(value),
      );
      expect({ request, leakedValues }).toEqual({ request, leakedValues: [] });
    }
  }
});
