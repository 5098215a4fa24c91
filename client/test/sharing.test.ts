import { authApi, DAY_MS, MINUTE_MS } from '@unaga/core';
import { testApi } from '../../backend/test/support/api';
import { CITY_SQUARE, PIN } from '../../backend/test/support/client';
import { isSwitchedOn, selectSharing } from '../src/store/sharing';
import { startLine } from './support/line';
import { testPhone } from './support/phone';
import { waitUntil } from './support/waitUntil';

const api = testApi();
const phones = [];
let proxy, phone, parent, child;

const signIn = async (target, code = child.code) =>
  target.app.signIn(
    await target.app.api.send(authApi.signInChild, {
      input: { code, pin: PIN },
    }),
  );

async function launchChildPhone(url = api.url(), now = api.now) {
  const newPhone = testPhone(url, now);
  phones.push(newPhone);
  await newPhone.launch();
  await signIn(newPhone);
  return newPhone;
}

const getSharingState = (target = phone) =>
  selectSharing(target.app.store.getState(), child.id);
const getStoredPoint = async () =>
  (await api.sql('SELECT * FROM locations WHERE child_id = $1', child.id))[0];

/** Also awaits the first report, since `wake()` waits for a report in flight. */
async function switchOn(target = phone) {
  await target.app.sharing.switchOn(child.id);
  await target.wake();
}

/** Moves `target` to `lat`, advances the clock by 15 minutes and runs a background fetch. */
async function moveAndRunFetch(lat, target = phone) {
  target.locator.place = { ...CITY_SQUARE, lat };
  api.wait(15 * MINUTE_MS);
  await target.wake();
}

/** Starts a report and blocks it inside `locate()`. Returns a function that unblocks and awaits it. */
async function startBlockedReport() {
  let resolveFix;
  const requestCount = phone.locator.fixesAsked;
  phone.locator.searching = new Promise(resolve => (resolveFix = resolve));
  const reporting = moveAndRunFetch(48);
  await waitUntil(() =>
    expect(phone.locator.fixesAsked).toBe(requestCount + 1),
  );
  return () => Promise.all([resolveFix(), reporting]);
}

beforeEach(async () => {
  proxy = await startLine(api.url);
  // Blocks the socket, so that this phone gets server state only from HTTP replies.
  proxy.fault = path => (path.includes('socket.io') ? 'down' : null);
  ({ parent, child } = await api.family());
  phone = await launchChildPhone(proxy.url);
});

afterEach(() => {
  phones.splice(0).forEach(({ app }) => app.stop());
  proxy.stop();
});

it('sends the first point at once, and resumes from storage after a background launch', async () => {
  await moveAndRunFetch(47);
  expect(phone.locator.fixesAsked).toBe(0);
  await switchOn();
  expect((await getStoredPoint()).lat).toBe(47);

  phone.app.stop();
  phone.inFront = false;
  await moveAndRunFetch(48);
  await phone.launch();
  await phone.wake();
  expect((await getStoredPoint()).lat).toBe(48);
});

it('stays off when permission is refused', async () => {
  phone.locator.granted = 'refused';
  await switchOn();
  expect([isSwitchedOn(getSharingState()), getSharingState().access]).toEqual([
    false,
    'refused',
  ]);
  expect(await getStoredPoint()).toBeUndefined();
});

it('reports in the foreground when only the background permission is refused', async () => {
  phone.locator.granted = 'inFront';
  await switchOn();
  phone.inFront = false;
  await moveAndRunFetch(48);
  expect(phone.locator.fixesAsked).toBe(1);
  phone.inFront = true;
  await moveAndRunFetch(49);
  expect((await getStoredPoint()).lat).toBe(49);
});

it('switches off when the permission is withdrawn, and stays off when it is back', async () => {
  await switchOn();
  phone.locator.granted = 'refused';
  await moveAndRunFetch(48);
  expect(await getStoredPoint()).toBeUndefined();
  phone.locator.granted = 'always';
  await moveAndRunFetch(49);
  expect([await getStoredPoint(), isSwitchedOn(getSharingState())]).toEqual([
    undefined,
    false,
  ]);
});

it('switches off when the permission is withdrawn while another profile is open', async () => {
  await switchOn();
  await phone.app.signIn(parent);
  phone.locator.granted = 'refused';
  phone.app.catchUp();
  await waitUntil(async () => expect(await getStoredPoint()).toBeUndefined());
});

it('stops at once when switched off offline, and tells the server after a restart', async () => {
  await switchOn();
  proxy.fault = () => 'down';
  await phone.app.sharing.switchOff(child.id);
  expect(phone.locator.awake).toBe(false);
  await phone.launch();
  await moveAndRunFetch(48);
  expect([isSwitchedOn(getSharingState()), getSharingState().offOwed]).toEqual([
    false,
    true,
  ]);
  expect((await getStoredPoint()).lat).toBe(CITY_SQUARE.lat);

  proxy.fault = () => null;
  phone.app.catchUp();
  await waitUntil(() => expect(getSharingState().offOwed).toBe(false));
  expect([await getStoredPoint(), phone.locator.fixesAsked]).toEqual([
    undefined,
    1,
  ]);
});

it('does not let a pending switch-off undo the next switch-on', async () => {
  await switchOn();
  proxy.fault = () => 'replyLost';
  await phone.app.sharing.switchOff(child.id);
  proxy.fault = () => null;
  await switchOn();
  await moveAndRunFetch(48);
  expect((await getStoredPoint()).lat).toBe(48);
});

it('cannot be switched on offline', async () => {
  proxy.fault = () => 'down';
  await expect(switchOn()).rejects.toThrow();
  proxy.fault = () => null;
  await moveAndRunFetch(48);
  expect(await getStoredPoint()).toBeUndefined();
});

it('ends off after a quick on and off', async () => {
  await Promise.all([switchOn(), phone.app.sharing.switchOff(child.id)]);
  await moveAndRunFetch(48);
  expect([await getStoredPoint(), phone.locator.fixesAsked]).toEqual([
    undefined,
    0,
  ]);
});

it('keeps no point while offline, and sends a new one on reconnection', async () => {
  await switchOn();
  proxy.fault = path => (path.endsWith('/location') ? 'down' : null);
  await moveAndRunFetch(48.123456);
  expect(getSharingState().trouble).toBe('unsent');
  expect([...phone.storage.entries.values()].join()).not.toMatch(
    /48\.123456|106\.9176/,
  );

  proxy.fault = () => null;
  phone.locator.place.lat = 49;
  phone.app.catchUp();
  await phone.wake();
  expect([(await getStoredPoint()).lat, getSharingState().trouble]).toEqual([
    49,
    null,
  ]);
});

it('stays off after a restart though the disk was full', async () => {
  await switchOn();
  proxy.fault = () => 'down';
  phone.storage.full = true;
  await phone.app.sharing.switchOff(child.id);
  await phone.launch();
  expect(phone.locator.awake).toBe(false);
});

it('shows the switch on at the child’s other device, which never reports but can switch off', async () => {
  const tablet = await launchChildPhone();
  await switchOn();
  await waitUntil(() =>
    expect(isSwitchedOn(getSharingState(tablet))).toBe(true),
  );
  await moveAndRunFetch(48, tablet);
  expect(tablet.locator.fixesAsked).toBe(0);

  const finishReport = await startBlockedReport();
  await tablet.app.sharing.switchOff(child.id);
  await finishReport();
  expect([
    await getStoredPoint(),
    isSwitchedOn(getSharingState()),
    phone.locator.awake,
  ]).toEqual([undefined, false, false]);
});

it('stops a connected device as soon as another switches off', async () => {
  const tablet = await launchChildPhone();
  await switchOn(tablet);
  await phone.app.sharing.switchOff(child.id);
  await waitUntil(() => expect(tablet.locator.awake).toBe(false));
});

it('sends nothing once a parent has the phone back, not even a report in flight', async () => {
  await switchOn();
  const finishReport = await startBlockedReport();
  await phone.app.signIn(await api.signIn(parent.email));
  await finishReport();
  await phone.launch();
  await moveAndRunFetch(49);
  expect([(await getStoredPoint()).lat, phone.locator.awake]).toEqual([
    CITY_SQUARE.lat,
    false,
  ]);
});

it('is off after the code is regenerated, also once the child is back', async () => {
  await switchOn();
  const { code } = await parent.must(`POST /children/${child.id}/code`);
  await moveAndRunFetch(48);
  expect(phone.locator.awake).toBe(false);
  await signIn(phone, code);
  await moveAndRunFetch(49);
  expect([await getStoredPoint(), phone.locator.fixesAsked]).toEqual([
    undefined,
    1,
  ]);
});

it('deletes the point on reconnection after signing out offline', async () => {
  await switchOn();
  proxy.fault = () => 'down';
  await phone.app.signOut(child.id);
  expect(phone.locator.awake).toBe(false);
  proxy.fault = () => null;
  await phone.launch();
  await waitUntil(async () => expect(await getStoredPoint()).toBeUndefined());
});

it('corrects recordedAt for a clock skew of days', async () => {
  await switchOn(
    await launchChildPhone(api.url(), () => new Date(api.now() - 3 * DAY_MS)),
  );
  expect((await getStoredPoint()).recorded_at).toBe(api.now().toISOString());
});
