import { addDays, dayAt, daysFrom, mondayOf } from '@unaga/core';
import { format, parseISO } from 'date-fns';
import { PIN } from '../../backend/test/support/client';
import { completedTest, session } from '../../core/test/support/records';
import { simulatedDevice } from '../../dev/sample/simulatedDevice';
import {
  button,
  enterCode,
  enterPin,
  field,
  fillIn,
  signInChild,
  signInParent,
} from '../support/app';
import { addedDaysAgo } from '../support/history';
import { allowStatuses, api, expect, test } from '../support/test';

const spelt = (day, form = 'd MMM') => format(parseISO(day), form);

/** For a child whose clock stands at about noon. */
function childsDay() {
  const hoursAhead = 12 - new Date().getUTCHours();
  const utcOffsetMin = hoursAhead * 60;
  return { hoursAhead, utcOffsetMin, today: dayAt(Date.now(), utcOffsetMin) };
}

/** Is placed at level 1, then gets everything right up to level 6. */
const slowStarter = {
  placementItem: () => false,
  timeBox: (_, level, ms) => ({ ms, results: [true, level <= 6] }),
};

async function openChildDetail(phone, parent) {
  await signInParent(phone, parent.email);
  await phone.getByRole('heading', { name: 'Сүхээ' }).click();
  await button(phone, 'Edit details').waitFor();
}

test('check 11: a new code returns the child’s device to sign-in, and the old code is rejected', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent, child } = await api.family();
  const [phone, tablet] = [await newPhone(), await newPhone()];
  await signInChild(tablet, child.code);
  await openChildDetail(phone, parent);

  await button(phone, 'Regenerate the code').click();
  await button(phone, 'Get a new code').click();
  const code = await phone.getByTestId('child-code').innerText();
  await expect(button(tablet, /I’m a child/)).toBeVisible();

  await enterCode(tablet, child.code);
  await enterPin(tablet, PIN);
  await expect(tablet.getByRole('alert')).toContainText(
    'That code or PIN isn’t right.',
  );
  await signInChild(tablet, code);
});

test('three offline weeks, synced late, come right for a parent on another date', async ({
  newPhone,
}) => {
  const { hoursAhead, utcOffsetMin, today } = childsDay();
  const firstMonday = addDays(mondayOf(today), -21);
  const days = daysFrom(firstMonday, today);
  const { parent, child } = await api.family(7, { utcOffsetMin });
  const { sync } = await api.childDevice(child);
  const tablet = simulatedDevice(
    7,
    slowStarter,
    () => crypto.randomUUID(),
    utcOffsetMin,
  );
  const logic = () => tablet.practice().progress.skills.logic.level;
  tablet.takeTest(firstMonday);
  await sync(tablet.records(), { utcOffsetMin });
  await addedDaysAgo(parent, child, days.length - 1);

  const phone = await newPhone({
    timezoneId:
      hoursAhead > 0
        ? `Etc/GMT+${13 - hoursAhead}`
        : `Etc/GMT-${13 + hoursAhead}`,
  });
  await signInParent(phone, parent.email);
  await button(phone, 'Visual memory 1').click();
  await expect(
    phone.getByRole('radio', { name: 'Visual memory', checked: true }),
  ).toBeInViewport();
  await phone.getByRole('radio', { name: 'Logic' }).click();
  await expect(button(phone, /No practice this week/)).toHaveCount(3);

  const levels = days.map(day => {
    tablet.playDay(day);
    return logic();
  });
  await sync(tablet.records().slice(0, 100), { utcOffsetMin });
  await sync(tablet.records().slice(100), { utcOffsetMin });

  await expect(button(phone, /105 minutes · 7 sessions/)).toHaveCount(3);
  await expect(
    phone.getByLabel(
      `${spelt(today, 'EEEE, d MMMM')}, 15 minutes, Target reached`,
    ),
  ).toBeVisible();
  const chart = phone.getByTestId('level-chart');
  await expect(chart).toContainText(`${spelt(today)} · Level ${logic()}`);
  await chart.tap({ position: { x: 20, y: 100 } });
  await expect(chart).toContainText(
    `${spelt(firstMonday)} · Level ${levels[0]}`,
  );
  await expect(phone.getByRole('group', { name: 'Logic' })).toContainText(
    `Level ${logic()}+${logic() - levels[0]}`,
  );
  await button(phone, 'Show as a list').click();
  await expect(
    phone.getByRole('group', { name: 'Logic' }).getByRole('listitem'),
  ).toHaveText(
    days.flatMap((day, place) =>
      levels[place] === levels[place - 1]
        ? []
        : `${spelt(day, 'd MMM yyyy')}Level ${levels[place]}`,
    ),
  );

  await button(phone, new RegExp(`^${spelt(firstMonday)} –`)).click();
  await expect(phone.getByText('Practised on 7 days')).toBeVisible();
  await expect(
    phone.getByRole('listitem').filter({ hasText: 'Logic' }),
  ).toHaveText(`Logic+${levels[6] - 1}`);
  await expect(
    phone.getByText('Unaga is an educational aid.').filter({ visible: true }),
  ).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await expect(phone.getByRole('group', { name: 'Сүхээ' })).toContainText(
    `${days.length} daysStreak15 / 15Minutes today`,
  );
  await expect(
    button(phone, /^Latest weekly report 105 minutes/),
  ).toBeVisible();
});

test('the Dashboard follows a sync, and shows it after a restart with no server', async ({
  newPhone,
}) => {
  const { utcOffsetMin, today } = childsDay();
  const { parent, child } = await api.family();
  const phone = await newPhone();
  const card = phone.getByRole('group', { name: 'Сүхээ' });
  await signInParent(phone, parent.email);
  await expect(card).toContainText('not signed in yet');

  await (
    await api.childDevice(child)
  ).sync([completedTest(new Date().toISOString()), session(today, 6)], {
    utcOffsetMin,
  });
  await expect(card).toContainText('6 / 15Minutes today');

  await phone.route('**/api/**', route => route.abort());
  await phone.clock.setFixedTime(new Date(addDays(today, 2)));
  await phone.reload();
  await expect(phone.getByText('Couldn’t refresh.')).toBeVisible();
  await expect(card).toContainText(`6 / 15Minutes on ${spelt(today)}`);
});

test('a child’s settings reach the child’s open device', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const [phone, tablet] = [await newPhone(), await newPhone()];
  await signInChild(tablet, child.code);
  await signInParent(phone, parent.email);
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await button(phone, /Сүхээ No reminder/).click();

  await phone.getByRole('switch', { name: 'Daily reminder' }).click();
  await fillIn(phone, { Time: '' });
  await phone.getByRole('radio', { name: '18 min' }).click();
  await phone.getByRole('radio', { name: 'Монгол' }).click();
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter a time like 18:00.');
  await fillIn(phone, { Time: '07:30' });
  await button(phone, 'Save').click();

  await expect(button(phone, /07:30 · 18 min · Монгол/)).toBeVisible();
  await expect(button(tablet, 'Сорил эхлүүлэх')).toBeVisible();

  await button(phone, /07:30/).click();
  await phone.getByRole('switch', { name: 'Daily reminder' }).click();
  await button(phone, 'Save').click();
  await expect(button(phone, /No reminder · 18 min/)).toBeVisible();
});

test('a parent edits a child, resets the PIN and removes the child', async ({
  newPhone,
}) => {
  allowStatuses(404);
  const { parent, child } = await api.family();
  const phone = await newPhone();
  const signsIn = async pin =>
    (await api.call('POST /auth/child', { body: { code: child.code, pin } }))
      .status;
  await openChildDetail(phone, parent);

  await button(phone, 'Edit details').click();
  await field(phone, 'First name or nickname').fill(' Өлзий ');
  await field(phone, 'Month').clear();
  await field(phone, 'Month').press('3');
  await expect(field(phone, 'Day')).toBeFocused();
  await parent.must(`PATCH /children/${child.id}`, { avatar: 'owl' });
  await button(phone, 'Save').click();
  await expect(phone.getByRole('heading', { name: 'Өлзий' })).toBeVisible();
  expect((await parent.must(`GET /children/${child.id}`)).avatar).toBe('owl');

  await button(phone, 'Reset the PIN').click();
  await fillIn(phone, { '4-digit PIN': '7777', 'PIN again': '7778' });
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('The PINs don’t match.');
  await fillIn(phone, { 'PIN again': '7777' });
  await button(phone, 'Save').click();
  await button(phone, 'Remove this child').click();
  expect([await signsIn(PIN), await signsIn('7777')]).toEqual([401, 200]);

  await phone.context().setOffline(true);
  await button(phone, 'Remove permanently').click();
  await expect(phone.getByRole('alert')).toContainText('Can’t reach Unaga');
  await phone.context().setOffline(false);
  await button(phone, 'Remove permanently').click();
  await expect(
    phone.getByRole('heading', { name: 'Add your first child' }),
  ).toBeVisible();
  expect(await signsIn('7777')).toBe(401);
});
