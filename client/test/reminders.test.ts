import { addDays, DAY_MS, localDay, MINUTE_MS, utcOffsetOf } from '@unaga/core';
import { countBy } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import { completedTest, session } from '../../core/test/support/records';
import { getTriggerTimeMs } from '../src/device/triggerTime';
import { eventually, sharedPhone } from './support/sharedPhone';

const api = testApi();
let phone, parent, child, today;

const change = ({ id }, changes) =>
  parent.must(`PATCH /children/${id}`, changes);
const waitUntil = (day, time) =>
  api.wait(getTriggerTimeMs(day, time) - api.now());
const daysRung = () => phone.push.ring().map(({ day }) => day);
const expectNext = ring =>
  eventually(() => expect(phone.push.pending[0]).toMatchObject(ring));
const expectStatus = status =>
  eventually(async () =>
    expect(await parent.must(`GET /children/${child.id}/reminder`)).toEqual({
      status,
    }),
  );

beforeEach(async () => {
  today = addDays(localDay(api.now()), 1);
  waitUntil(today, '12:00');
  ({ parent, child } = await api.family(7, {
    reminderTime: '18:00',
    locale: 'mn',
  }));
  await (await api.childDevice(child)).sync([completedTest(api.now())]);
  phone = await sharedPhone(api);
  await phone.signInChild(child);
  await expectNext({ day: today });
});
afterEach(() => phone.stop());

it('rings at its time in the child’s language, whoever has the device', async () => {
  await phone.app.signIn(await api.signIn(parent.email));
  await phone.wake();
  waitUntil(today, '17:59');
  expect(daysRung()).toEqual([]);
  waitUntil(today, '18:00');
  expect(phone.push.ring()).toMatchObject([
    { title: 'Сүхээ, дасгалын цаг боллоо' },
  ]);
});

it('skips a day completed offline, and then rings for four weeks with the app closed', async () => {
  phone.wire.cut();
  phone.practise(child, 15 * MINUTE_MS - 1000);
  await phone.wake();
  await expectNext({ day: today });
  phone.practise(child, 1000);
  await expectNext({ day: addDays(today, 1) });

  phone.app.stop();
  api.wait(40 * DAY_MS);
  const days = daysRung();
  expect([days.length, days.at(-1)]).toEqual([28, addDays(today, 28)]);
});

it('learns on a background fetch of a day completed on another device', async () => {
  phone.app.switching.askFor(null);
  await (
    await api.childDevice(child)
  ).sync([session(today, 15)], { utcOffsetMin: utcOffsetOf(api.now()) });
  await phone.wake();
  expect(phone.push.pending[0].day).toBe(addDays(today, 1));
});

it.each(['launch', 'wake'])(
  'plans again on a %s with no network',
  async cue => {
    phone.wire.cut();
    phone.push.pending = [];
    await phone[cue]();
    await eventually(() => expect(phone.push.pending).toHaveLength(28));
  },
);

it('follows a guardian’s changes over the live channel', async () => {
  await change(child, { reminderTime: '7.30', locale: 'en' });
  await expectNext({
    day: addDays(today, 1),
    reminderTime: '07:30',
    title: 'Сүхээ, it’s practice time',
  });
  await change(child, { reminderTime: null });
  await eventually(() => expect(phone.push.pending).toEqual([]));
});

it('plans nothing anew for an answer that changes no reminder', async () => {
  await phone.wake();
  phone.push.calls = [];
  phone.practise(child, MINUTE_MS);
  await phone.sync(child);
  expect(phone.push.calls).toEqual([]);
});

it('shares 48 slots among children, and frees those of one who leaves', async () => {
  const expectShares = shares =>
    eventually(() =>
      expect(
        Object.values(countBy(phone.push.pending, ring => ring.childId)),
      ).toEqual(shares),
    );
  const siblings = [];
  for (const shares of [
    [24, 24],
    [16, 16, 16],
  ]) {
    siblings.push(await api.addChild(parent, 9, { reminderTime: '19:00' }));
    await phone.signInChild(siblings.at(-1));
    await expectShares(shares);
  }
  await parent.must(`DELETE /children/${siblings[1].id}`);
  await expectShares([24, 24]);
  await phone.app.signOut(siblings[0].id);
  await expectShares([28]);
  expect(phone.push.mostPending).toBe(48);
});

it('asks for the PIN on a tap while a sibling’s profile is open', async () => {
  phone.push.tap(child.id);
  expect(phone.profiles().openId).toBe(child.id);

  const sibling = await api.addChild(parent);
  phone.push.tap(sibling.id);
  expect(phone.profiles().openId).toBe(child.id);
  await phone.signInChild(sibling);
  phone.push.tap(child.id);
  expect(phone.profiles()).toMatchObject({ openId: null, askedId: child.id });
});

it('opens the child without a PIN on a tap while their guardian’s profile is open', async () => {
  await phone.app.signIn(await api.signIn(parent.email));
  phone.push.tap(child.id);
  expect(phone.profiles().openId).toBe(child.id);
});

it('asks for the PIN on a tap while another family’s guardian’s profile is open', async () => {
  const otherFamily = await api.family();
  await phone.app.signIn(await api.signIn(otherFamily.parent.email));
  phone.push.tap(child.id);
  expect(phone.profiles()).toMatchObject({ openId: null, askedId: child.id });
});

it('lets guardians see whether it will ring', async () => {
  await expectStatus('blocked');
  phone.app.reminders.askPermission();
  phone.app.reminders.askPermission();
  await expectStatus('on_time');
  expect(
    phone.push.calls.filter(([name]) => name === 'registerToken'),
  ).toHaveLength(1);

  phone.wire.cut();
  await change(child, { reminderTime: '19:00' });
  await expectStatus('waiting');
  phone.wire.mend();
  phone.push.allowed = 'late';
  await phone.wake();
  await expectStatus('late');

  await phone.app.signOut(child.id);
  await expectStatus('waiting');
  await phone.signInChild(child);
  await expectStatus('late');
  await change(child, { reminderTime: null });
  await expectStatus('off');
});
