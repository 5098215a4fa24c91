import { DAY_MS, dayAt } from '@unaga/core';
import { PIN } from '../../backend/test/support/client';
import { completedTest, session } from '../../core/test/support/records';
import {
  button,
  createVisibilityCheck,
  enterPin,
  playUntil,
  createThinkingDelay,
  signInChild,
  signInParent,
} from '../support/app';
import { holdClock } from '../support/player';
import {
  addChildProfile,
  getHomeHeading,
  getNotification,
  switchToChild,
} from '../support/profiles';
import { api, expect, test } from '../support/test';

const NOTIFICATIONS_GRANTED = { permissions: ['notifications'] };
// Chromium denies every permission that is not in the list.
const NOTIFICATIONS_DENIED = { permissions: ['geolocation'] };

/** Advances the paused clock of `page` to the next local `time`, given as `HH:mm:ss`. */
async function advanceClockTo(page, time) {
  const offsetMs = await page.evaluate(
    parts => new Date().setHours(...parts) - Date.now(),
    time.split(':').map(Number),
  );
  await page.clock.fastForward((offsetMs + DAY_MS) % DAY_MS);
}

async function openSettings(page, parent) {
  await signInParent(page, parent.email);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('check 8: a reminder set to 18:00 arrives at 18:00 on a day with no session', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const phone = await newPhone();
  const tablet = await newPhone(NOTIFICATIONS_GRANTED);
  await holdClock(tablet);
  await signInChild(tablet, child.code);

  await openSettings(phone, parent);
  await button(phone, /No reminder/).click();
  await phone.getByRole('switch', { name: 'Daily reminder' }).click();
  await button(phone, 'Save').click();
  await expect(phone.getByRole('group', { name: 'Children' })).toContainText(
    /18:00.*Set on your child’s device\./,
  );

  await advanceClockTo(tablet, '17:59:59');
  await expect(getNotification(tablet)).toBeHidden();
  await advanceClockTo(tablet, '18:00:01');
  await expect(getNotification(tablet)).toContainText(
    'Сүхээ, it’s practice time',
  );
});

test('check 8: no reminder arrives after a completed session, and the next day’s does', async ({
  newPhone,
}) => {
  const { child } = await api.family(7, { reminderTime: '18:00' });
  const tablet = await newPhone(NOTIFICATIONS_GRANTED);
  const utcOffsetMin = await tablet.evaluate(
    () => -new Date().getTimezoneOffset(),
  );
  // 14 minutes from another device leave 1 minute to play in the browser.
  const otherDevice = await api.childDevice(child);
  await otherDevice.sync(
    [completedTest(new Date()), session(dayAt(Date.now(), utcOffsetMin), 14)],
    { utcOffsetMin },
  );
  await holdClock(tablet);
  await signInChild(tablet, child.code);
  // Only the tablet's clock advances, and a sync would correct that as clock skew.
  await tablet.context().setOffline(true);

  const finishButton = button(tablet, 'That’s all for today');
  await button(tablet, 'Today’s practice').click();
  await playUntil(tablet, {
    isDone: createVisibilityCheck(finishButton),
    onStep: createThinkingDelay(tablet, 20_000),
  });
  await finishButton.click();
  await advanceClockTo(tablet, '18:30:00');
  await expect(getNotification(tablet)).toBeHidden();

  await advanceClockTo(tablet, '18:00:01');
  await expect(getNotification(tablet)).toBeVisible();
});

test('a tapped reminder leads from a sibling’s screens to that child’s PIN', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family(7, {
    reminderTime: '18:00',
    locale: 'mn',
  });
  const sister = await api.addChild(parent, 9, { nickname: 'Номин' });
  const tablet = await newPhone(NOTIFICATIONS_GRANTED);
  await holdClock(tablet);
  await signInChild(tablet, sister.code);
  await addChildProfile(tablet, child, PIN);
  await switchToChild(tablet, sister, PIN);
  await button(tablet, 'Start test').click();

  await advanceClockTo(tablet, '18:00:01');
  await button(tablet, /Сүхээ, дасгалын цаг боллоо/).click();
  await expect(
    tablet.getByRole('heading', { name: 'Чиний ПИН' }),
  ).toBeVisible();
  await enterPin(tablet, PIN);
  await expect(getHomeHeading(tablet, child)).toBeVisible();
});

test('Settings show why a reminder cannot be delivered', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family(7, { reminderTime: '18:00' });
  const phone = await newPhone();
  await openSettings(phone, parent);
  await expect(
    phone.getByText('Waiting for your child’s device.'),
  ).toBeVisible();

  await signInChild(await newPhone(NOTIFICATIONS_DENIED), child.code);
  await expect(
    phone.getByText('Notifications are off on your child’s device.'),
  ).toBeVisible();
});

test('the profile menu offers to allow reminders that the device blocks', async ({
  newPhone,
}) => {
  const { child } = await api.family(7, { reminderTime: '18:00' });
  const tablet = await newPhone(NOTIFICATIONS_DENIED);
  await signInChild(tablet, child.code);
  await button(tablet, 'My profile').click();
  await expect(button(tablet, 'Allow reminders')).toBeVisible();
});
