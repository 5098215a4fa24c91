import { routes } from '../src/routes';
import { testApi } from './support/api';

const api = testApi();

const everyone = [
  'stranger',
  'otherGuardian',
  'otherChild',
  'sibling',
  'child',
  'owner',
];
const signedIn = everyone.filter(who => who !== 'stranger');
const guardians = ['otherGuardian', 'owner'];

const admitted = {
  'GET /health': everyone,
  'POST /auth/signup': everyone,
  'POST /auth/login': everyone,
  'POST /auth/child': everyone,
  'POST /auth/refresh': everyone,
  'POST /auth/logout': signedIn,
  'GET /me': signedIn,
  'POST /families': guardians,
  'GET /dashboard': guardians,
  'GET /messages': signedIn,
  'PUT /messages/read': signedIn,
  'POST /children': guardians,
  'GET /children/:id': ['child', 'owner'],
  'GET /children/:id/levels': ['owner'],
  'GET /children/:id/calendar': ['owner'],
  'GET /children/:id/plan': ['owner'],
  'GET /children/:id/reports': ['owner'],
  'PATCH /children/:id': ['owner'],
  'DELETE /children/:id': ['owner'],
  'GET /children/:id/location': ['child', 'owner'],
  'PUT /children/:id/location': ['child'],
  'DELETE /children/:id/location': ['child'],
  'GET /children/:id/sharing': ['child'],
  'GET /locations': guardians,
  'POST /children/:id/code': ['owner'],
  'POST /children/:id/sync': ['child'],
};

it.each(
  routes.map(
    ({ endpoint }) => `${endpoint.method.toUpperCase()} ${endpoint.path}`,
  ),
)('%s admits only those it should', async name => {
  const [ours, theirs] = await Promise.all([api.family(), api.family()]);
  const callers = {
    stranger: api,
    otherGuardian: theirs.parent,
    otherChild: await api.childDevice(theirs.child),
    sibling: await api.childDevice(await api.addChild(ours.parent)),
    child: await api.childDevice(ours.child),
    owner: ours.parent,
  };
  await callers.child.share();

  const gotIn = [];
  for (const who of everyone) {
    const { status } = await callers[who].call(
      name.replace(':id', ours.child.id),
    );
    expect(status).toBeLessThan(500);
    if (![401, 403, 404].includes(status)) {
      gotIn.push(who);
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
