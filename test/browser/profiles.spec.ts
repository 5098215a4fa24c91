import { MINUTE_MS } from '@unaga/core';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { completedTest } from '../../core/test/support/records';
import {
  button,
  enterPin,
  field,
  signInChild,
  signInParent,
} from '../support/app';
import { holdClock } from '../support/player';
import {
  addChildProfile,
  getHomeHeading,
  openPicker,
  switchToChild,
} from '../support/profiles';
import { allowStatuses, api, expect, test } from '../support/test';
import { createTranslator } from '../support/words';

const SISTER_PIN = '1397';
const WRONG_PIN = '0000';
const LOCK_POLL_INTERVAL_MS = 10_000;

/** Signs in an English-speaking brother, then a Mongolian-speaking sister, whose profile stays open. */
async function signInSiblings(page) {
  const { parent, child: brother } = await api.family();
  const sister = await api.addChild(parent, 9, {
    nickname: 'Номин',
    avatar: 'owl',
    locale: 'mn',
  });
  for (const child of [brother, sister]) {
    const device = await api.childDevice(child);
    await device.sync([completedTest(new Date())]);
  }
  await parent.must(`PATCH /children/${sister.id}`, { pin: SISTER_PIN });
  await signInChild(page, brother.code);
  await addChildProfile(page, sister, SISTER_PIN);
  return { parent, brother, sister };
}

async function playSession(page, { locale }, durationSeconds) {
  const { t } = createTranslator(locale);
  await button(page, t('child.home.practise')).click();
  await button(page, t('player.pause')).waitFor();
  await page.clock.fastForward(durationSeconds * 1000);
  await button(page, t('player.pause')).click();
  await button(page, t('player.leave')).click();
}

async function getActiveSeconds(parent) {
  const { children } = await parent.must('GET /dashboard');
  return children.map(({ today }) => today.activeSeconds);
}

test('two siblings swap on one device offline, and each one’s practice reaches their own card', async ({
  newPhone,
}) => {
  const tablet = await newPhone();
  await holdClock(tablet);
  const { parent, brother, sister } = await signInSiblings(tablet);
  await tablet.context().setOffline(true);

  await playSession(tablet, sister, 20);
  await openPicker(tablet);
  await button(tablet, brother.nickname).click();
  await enterPin(tablet, SISTER_PIN);
  await expect(tablet.getByRole('alert')).toContainText(
    'That PIN isn’t right.',
  );
  await enterPin(tablet, PIN);
  await expect(getHomeHeading(tablet, brother)).toBeVisible();
  await expect(tablet.getByText(sister.nickname)).toHaveCount(0);
  await playSession(tablet, brother, 45);
  await switchToChild(tablet, sister, SISTER_PIN);

  await tablet.context().setOffline(false);
  await expect.poll(() => getActiveSeconds(parent)).toEqual([45, 20]);
});

test('a queued message and a draft stay with the sibling who wrote them', async ({
  newPhone,
}) => {
  const tablet = await newPhone();
  const { parent, brother, sister } = await signInSiblings(tablet);
  const { t } = createTranslator(sister.locale);
  await tablet.context().setOffline(true);

  await switchToChild(tablet, brother, PIN);
  await button(tablet, 'Chat').click();
  await field(tablet, 'Message').fill('Queued text');
  await button(tablet, 'Send').click();
  await button(tablet, 'Got it, send').click();
  await field(tablet, 'Message').fill('Draft text');
  await button(tablet, 'Back').click();

  await switchToChild(tablet, sister, SISTER_PIN);
  await tablet.context().setOffline(false);
  await button(tablet, t('chat.name')).click();
  await expect(tablet.getByText(t('chat.empty'))).toBeVisible();
  await expect(field(tablet, t('chat.message'))).toHaveValue('');
  await button(tablet, t('common.back')).click();

  await switchToChild(tablet, brother, PIN);
  await button(tablet, 'Chat').click();
  await expect(field(tablet, 'Message')).toHaveValue('Draft text');
  await expect
    .poll(() => parent.must('GET /messages'))
    .toMatchObject({
      messages: [{ senderId: brother.id, body: 'Queued text' }],
    });
});

test('five wrong PINs lock a profile across restarts, until a guardian resets the PIN', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const tablet = await newPhone();
  await holdClock(tablet);
  await signInChild(tablet, child.code);
  await openPicker(tablet);
  await button(tablet, child.nickname).click();
  await enterPin(tablet, WRONG_PIN.repeat(4));
  await button(tablet, 'Back').click();

  await tablet.reload();
  await button(tablet, child.nickname).click();
  await enterPin(tablet, WRONG_PIN);
  await expect(tablet.getByRole('timer')).toHaveText('15:00');
  await tablet.clock.fastForward(MINUTE_MS);
  await tablet.reload();
  await expect(tablet.getByRole('timer')).toHaveText('14:00');

  await parent.must(`PATCH /children/${child.id}`, { pin: '7777' });
  await tablet.clock.fastForward(LOCK_POLL_INTERVAL_MS);
  await enterPin(tablet, '7777');
  await expect(getHomeHeading(tablet, child)).toBeVisible();
});

test('a regenerated code disables the PIN unlock of a stored profile', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent, child } = await api.family();
  const tablet = await newPhone();
  await signInChild(tablet, child.code);
  await openPicker(tablet);
  await button(tablet, child.nickname).click();

  await parent.must(`POST /children/${child.id}/code`);
  await tablet.reload();
  await expect(tablet.getByText('Please sign in again.')).toBeVisible();
  await expect(button(tablet, /I’m a child/)).toBeVisible();
});

test('a parent hands the phone to a 3-year-old, and needs the password to get it back', async ({
  newPhone,
}) => {
  allowStatuses(403);
  const { parent, child } = await api.family(3);
  const phone = await newPhone();
  const childCard = phone.getByRole('group', { name: child.nickname });
  await signInParent(phone, parent.email);
  await button(phone, 'Play on this phone').click();
  await button(phone, 'Hand over').click();
  await expect(button(phone, 'Start test')).toBeVisible();

  await phone.reload();
  await openPicker(phone);
  await button(phone, 'Mum, needs a password').click();
  await field(phone, 'Password').fill('wrong password');
  await button(phone, 'Open').click();
  await expect(phone.getByRole('alert')).toHaveText('Incorrect password.');

  await phone.reload();
  await field(phone, 'Password').fill(PASSWORD);
  await expect(childCard).toBeHidden();
  await button(phone, 'Open').click();
  await expect(childCard).toBeVisible();
});
