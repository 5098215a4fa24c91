import { button, enterPin } from '../../support/app';
import { getNotification } from '../../support/profiles';
import { api } from '../../support/test';
import type { Tour } from '../tour';

const reminderTime = '18:00';

async function captureProfiles(tour: Tour) {
  const { page, locale, t, pressButton, fillFields, captureScreen } = tour;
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

  await tour.signInParent(parent);
  await tour.openTab('parent.tabs.settings');
  await captureScreen('Reminders in Settings', 'reminders.status.blocked');
  await tour.openTab('parent.tabs.dashboard');
  const handOverButton = button(page, t('profiles.handOver.action')).first();
  await tour.captureScrolled(
    'A child’s card',
    page.getByRole('group', { name: child.nickname, exact: true }),
  );
  await handOverButton.click();
  await captureScreen('Handing over');
  await pressButton('profiles.handOver.confirm');
  await pressButton('child.home.menu');
  await captureScreen('A child’s menu');
  await pressButton('profiles.switch');
  await captureScreen('Picker', 'profiles.pickTitle');

  for (const sibling of siblings) {
    await pressButton('profiles.add');
    await tour.signInChild(sibling);
    await pressButton('child.home.menu');
    await pressButton('profiles.switch');
  }
  await captureScreen('Picker, four people', 'profiles.pickTitle');
  await pressButton('profiles.add');
  await captureScreen('Add someone');
  await pressButton('common.back');

  await button(page, t('profiles.needsPassword', { name: 'Mum' })).click();
  await fillFields({ 'welcome.password': 'a guess' });
  await button(page, t('profiles.open')).click();
  await captureScreen('Wrong password', 'errors.password_incorrect');
  await pressButton('common.back');

  // A reminder expires at midnight, so the clock stops at tomorrow's reminderTime.
  const delayMs = await page.evaluate(
    hour => new Date().setHours(24 + hour, 0, 0, 0) - Date.now(),
    parseInt(reminderTime, 10),
  );
  await page.clock.fastForward(delayMs);
  await captureScreen('Reminders ring');
  await page.context().setOffline(true);
  await getNotification(page).getByText(child.nickname).click();
  for (const { nickname } of siblings) {
    await button(
      getNotification(page).filter({ hasText: nickname }),
      'Dismiss',
    ).click();
  }
  await enterPin(page, '0000');
  await captureScreen('Wrong PIN, offline', 'errors.wrong_pin');
  await enterPin(page, '0000'.repeat(4));
  await captureScreen('Locked, offline', 'welcome.lockedTitle');
}

export const profileTours = [captureProfiles];
