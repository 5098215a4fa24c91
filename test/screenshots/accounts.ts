import { range } from 'es-toolkit';
import { codeLetter } from '../../backend/src/mail/codeLetter';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { api } from '../support/test';
import type { Tour } from './screens';

const getLocale = ({ page }: Tour) => page.evaluate(() => navigator.language);

async function signIn(tour: Tour, account) {
  const { page, t, press, fill } = tour;
  await account.must('PATCH /me', { locale: await getLocale(tour) });
  // Query results render on an animation frame, which a paused clock withholds.
  await page.clock.resume();
  await press('welcome.parent');
  await page.getByRole('radio', { name: t('welcome.signIn.tab') }).click();
  await fill({ 'welcome.email': account.email, 'welcome.password': PASSWORD });
  await press('welcome.signIn.action');
}

async function captureScreen(
  { press, shoot }: Tour,
  caption: string,
  buttonKey: string,
) {
  await press(buttonKey);
  await shoot(caption);
  await press('common.back');
}

async function captureRecoveryScreens({ page, t, press, fill, shoot }: Tour) {
  await press('welcome.parent');
  await shoot('Sign-up');
  await press('privacy.title');
  await shoot('Privacy');
  await page.getByText(t('privacy.deleting.text')).scrollIntoViewIfNeeded();
  await shoot('Privacy, bottom');
  await press('common.back');
  await page.getByRole('radio', { name: t('welcome.signIn.tab') }).click();
  await fill({ 'welcome.email': 'forgetful@example.com' });
  await shoot('Sign-in');
  await press('account.forgot.link');
  await shoot('Forgotten password');
  await press('account.code.send');
  await fill({
    'account.code.label': '4821 0937',
    'account.password.new': PASSWORD,
  });
  await press('account.forgot.save');
  await shoot('A wrong code', 'errors.mailed_code_wrong');
}

async function captureNewAccountScreens(tour: Tour) {
  const { press, shoot } = tour;
  await signIn(tour, await api.signUp('new.parent@example.com'));
  await shoot('Family setup', 'guardians.join.title');
  await captureScreen(tour, 'Join', 'guardians.join.title');
  await press('parent.tabs.settings');
  await shoot('Settings with no family');
  await captureScreen(tour, 'Delete account', 'account.deleteAccount.title');
  await press('welcome.email');
  await shoot('Confirm the address');
  await press('account.confirm.correct');
  await shoot('Use a different email');
}

async function createFamilyWithAlerts() {
  const parent = await api.signUp('mum@example.com');
  await parent.must('POST /families', {
    name: 'Манайх',
    displayName: 'Ээж',
    disclaimerAccepted: true,
  });
  const { code } = await api.addChild(parent);
  await api.addGuardian(parent, 'Аав', 'dad@example.com');
  await parent.must('POST /invitations', {
    email: 'grandmother.with.a.long.address@example.com',
  });
  await api.call('POST /auth/child', {
    body: { code, pin: PIN, deviceName: 'iPad' },
  });
  await Promise.all(
    range(5).map(() =>
      api.call('POST /auth/child', {
        body: { code, pin: '0000', deviceName: 'Android' },
      }),
    ),
  );
  return parent;
}

async function captureOwnerScreens(tour: Tour) {
  const { page, t, press, shoot } = tour;
  await signIn(tour, await createFamilyWithAlerts());
  await shoot('Dashboard', 'guardians.alerts.seen');
  await press('guardians.alerts.review');
  await shoot('Devices', 'guardians.devices.current');
  await page.getByRole('button', { name: 'iPad' }).click();
  await shoot('Sign a device out');
  await press('common.cancel');
  await press('common.back');

  await page.getByRole('tab', { name: t('parent.tabs.settings') }).click();
  await shoot('Settings');
  await captureScreen(tour, 'Invite', 'guardians.invite.title');
  await press('guardians.title');
  await shoot('Guardians', 'guardians.invitation.title');
  await page.getByRole('button', { name: 'Аав' }).click();
  await shoot('A guardian');
  await captureScreen(tour, 'Hand over', 'account.transferOwnership.title');
  await page.getByRole('button', { name: 'Аав' }).click();
  await press('guardians.remove.action');
  await shoot('Remove');
  await press('common.cancel');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'grandmother' }).click();
  await press('guardians.invitation.cancel');
  await shoot('An invitation, offline', 'errors.unreachable');
  await press('common.close');
  await press('common.back');

  await captureScreen(tour, 'Name', 'parent.setup.displayName');
  await captureScreen(tour, 'Password', 'account.password.title');
  await press('account.deleteAccount.title');
  await shoot('Transfer required');
  await captureScreen(tour, 'Delete the family', 'account.deleteFamily.title');
  await page.getByText(t('common.notice')).last().scrollIntoViewIfNeeded();
  await shoot('Settings, bottom');
}

async function captureEmails(tour: Tour) {
  const { page, shots } = tour;
  const locale = await getLocale(tour);
  for (const [purpose, emailConfirmed, familyName] of [
    ['confirm', false],
    ['reset', true],
    ['reset', false],
    ['invitation', true, 'Манайх'],
  ]) {
    const guardian = {
      displayName: 'Ээж',
      email: 'mum@example.com',
      emailConfirmed,
    };
    const { subject, html } = codeLetter(
      { purpose, locale, familyName, guardian },
      '48210937',
    );
    await page.setContent(html);
    shots.push({
      caption: subject,
      image: await page.screenshot({ fullPage: true }),
    });
  }
}

export const accountTours = {
  account: [captureRecoveryScreens, captureNewAccountScreens],
  guardians: [captureOwnerScreens, captureEmails],
};
