import { DAY_MS } from '@unaga/core';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { button, enterPin } from '../support/app';
import { getNotification } from '../support/profiles';
import { api } from '../support/test';
import type { Tour } from './screens';

const reminderTime = '18:00';

export async function profilesTour({ page, t, press, fill, shoot }: Tour) {
  const locale = await page.evaluate(() => navigator.language);
  const { parent, child } = await api.family(4, {
    nickname: 'Анужин',
    avatar: 'rabbit-face',
    reminderTime,
    locale,
  });
  const siblings = [];
  for (const [nickname, avatar, delivery] of [
    ['Тэмүүлэн', 'fox', 'on_time'],
    ['Мөнх-Эрдэнэ Баяраа', 'owl', 'blocked'],
  ]) {
    const sibling = await api.addChild(parent, 9, {
      nickname,
      avatar,
      reminderTime,
      locale,
    });
    await (
      await api.childDevice(sibling)
    ).must(`PUT /children/${sibling.id}/reminder`, { reminderTime, delivery });
    siblings.push(sibling);
  }

  // Query results render on animation frames, which a paused clock suspends.
  await page.clock.resume();
  await press('welcome.parent');
  await page.getByRole('radio', { name: t('welcome.signIn.tab') }).click();
  await fill({ 'welcome.email': parent.email, 'welcome.password': PASSWORD });
  await button(page, t('welcome.signIn.action')).click();
  await page.getByRole('tab', { name: t('parent.tabs.settings') }).click();
  await shoot('Reminders in Settings', 'reminders.status.blocked');
  await page.getByRole('tab', { name: t('parent.tabs.dashboard') }).click();
  const handOverButton = button(page, t('profiles.handOver.action')).first();
  await handOverButton.scrollIntoViewIfNeeded();
  await shoot('A child’s card');
  await handOverButton.click();
  await shoot('Handing over');
  await press('profiles.handOver.confirm');
  await press('child.home.menu');
  await shoot('A child’s menu');
  await press('profiles.switch');
  await shoot('Picker', 'profiles.pickTitle');

  for (const { code } of siblings) {
    await press('profiles.add');
    await press('welcome.child');
    await fill({ 'welcome.code': code });
    await press('common.next');
    await enterPin(page, PIN);
    await press('child.home.menu');
    await press('profiles.switch');
  }
  await shoot('Picker, four people', 'profiles.pickTitle');
  await press('profiles.add');
  await shoot('Add someone');
  await press('common.back');

  await button(page, t('profiles.needsPassword', { name: 'Mum' })).click();
  await fill({ 'welcome.password': 'a guess' });
  await button(page, t('profiles.open')).click();
  await shoot('Wrong password', 'errors.password_incorrect');
  await press('common.back');

  await page.clock.fastForward(DAY_MS);
  await shoot('Reminders ring');
  await page.context().setOffline(true);
  await getNotification(page).getByText(child.nickname).click();
  for (const { nickname } of siblings) {
    await button(
      getNotification(page).filter({ hasText: nickname }),
      'Dismiss',
    ).click();
  }
  await enterPin(page, '0000');
  await shoot('Wrong PIN, offline', 'errors.wrong_pin');
  await enterPin(page, '0000'.repeat(4));
  await shoot('Locked, offline', 'welcome.lockedTitle');
}
