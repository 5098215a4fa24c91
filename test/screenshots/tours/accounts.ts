import { range } from 'es-toolkit';
import { codeLetter } from '../../../backend/src/mail/codeLetter';
import { PASSWORD, PIN } from '../../../backend/test/support/client';
import { button } from '../../support/app';
import { screenSizes } from '../../support/chromium';
import { api } from '../../support/test';
import type { Tour } from '../tour';

async function captureRecoveryScreens(tour: Tour) {
  const { pressButton, fillFields, captureScreen } = tour;
  await pressButton('welcome.parent');
  await captureScreen('Sign-up');
  await pressButton('privacy.title');
  await captureScreen('Privacy');
  await tour.captureScrolled(
    'Privacy, bottom',
    tour.getText('privacy.deleting.text'),
  );
  await pressButton('common.back');
  await tour.selectRadio('welcome.signIn.tab');
  await fillFields({ 'welcome.email': `forgetful.${tour.locale}@example.com` });
  await fillFields({ 'welcome.password': PASSWORD });
  await pressButton('welcome.signIn.action');
  await tour.captureScrolled('Sign-in, refused', tour.page.getByRole('alert'));
  await pressButton('account.forgot.link');
  await captureScreen('Forgotten password');
  await pressButton('account.code.send');
  await fillFields({
    'account.code.label': '4821 0937',
    'account.password.new': PASSWORD,
  });
  await pressButton('account.forgot.save');
  await captureScreen('A wrong code', 'errors.mailed_code_wrong');
}

async function captureNewAccountScreens(tour: Tour) {
  const { pressButton, captureScreen } = tour;
  await tour.signInParent(
    await api.signUp(`new.parent.${tour.locale}@example.com`),
  );
  await captureScreen('Family setup', 'guardians.join.title');
  await tour.captureOpened('Join', 'guardians.join.title');
  await pressButton('parent.tabs.settings');
  await captureScreen('Settings with no family');
  await tour.captureOpened('Delete account', 'account.deleteAccount.title');
  await pressButton('about.title');
  await captureScreen('About');
  await tour.page.getByRole('button', { name: 'Fluent Emoji' }).click();
  await captureScreen('A licence');
  await pressButton('common.back');
  await pressButton('about.libraries');
  const libraryRow = tour.page.getByRole('button', { name: 'axios' });
  await libraryRow.waitFor();
  await captureScreen('Libraries');
  await libraryRow.click();
  await captureScreen('A library’s licence');
  await pressButton('common.back');
  // Some library names contain "back".
  await button(tour.page, tour.t('common.back')).click();
  await pressButton('common.back');
  await pressButton('welcome.email');
  await captureScreen('Confirm the address');
  await pressButton('account.confirm.correct');
  await captureScreen('Use a different email');
}

async function createFamilyWithAlerts(locale: string) {
  const parent = await api.signUp(`mum.${locale}@example.com`);
  await parent.must('POST /families', {
    name: 'Манайх',
    displayName: 'Ээж',
    disclaimerAccepted: true,
  });
  const { code } = await api.addChild(parent);
  await api.addGuardian(parent, 'Аав', `dad.${locale}@example.com`);
  await parent.must('POST /invitations', {
    email: `grandmother.with.a.long.address.${locale}@example.com`,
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
  const { page, pressButton, captureScreen } = tour;
  await tour.signInParent(await createFamilyWithAlerts(tour.locale));
  await captureScreen('Dashboard', 'guardians.alerts.seen');
  await pressButton('guardians.alerts.review');
  await captureScreen('Devices', 'guardians.devices.current');
  await page.getByRole('button', { name: 'iPad' }).click();
  await captureScreen('Sign a device out');
  await pressButton('common.cancel');
  await pressButton('common.back');

  await tour.openTab('parent.tabs.settings');
  await captureScreen('Settings');
  await tour.captureOpened('Invite', 'guardians.invite.title');
  await pressButton('guardians.title');
  await captureScreen('Guardians', 'guardians.invitation.title');
  await page.getByRole('button', { name: 'Аав' }).click();
  await captureScreen('A guardian');
  await tour.captureOpened('Hand over', 'account.transferOwnership.title');
  await page.getByRole('button', { name: 'Аав' }).click();
  await pressButton('guardians.remove.action');
  await captureScreen('Remove');
  await pressButton('common.cancel');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'grandmother' }).click();
  await pressButton('guardians.invitation.cancel');
  await captureScreen('An invitation, offline', 'errors.unreachable');
  await pressButton('common.close');
  await pressButton('common.back');

  await tour.captureOpened('Name', 'parent.setup.displayName');
  await tour.captureOpened('Password', 'account.password.title');
  await pressButton('account.deleteAccount.title');
  await captureScreen('Transfer required');
  await tour.captureOpened('Delete the family', 'account.deleteFamily.title');
  await tour.captureScrolled(
    'Settings, bottom',
    tour.getText('account.deleteFamily.title'),
  );
}

async function captureOnlyGuardianScreens(tour: Tour) {
  await tour.signInParent((await api.family()).parent);
  await tour.openTab('parent.tabs.settings');
  await tour.captureOpened('No child devices', 'guardians.devices.title');
  await tour.pressButton('account.deleteAccount.title');
  await tour.captureScreen(
    'The only guardian',
    'account.transferRequired.onlyGuardian',
  );
}

async function captureInvitedGuardianScreens(tour: Tour) {
  const { parent } = await api.family();
  await tour.signInParent(await api.addGuardian(parent, 'Аав'));
  await tour.openTab('parent.tabs.settings');
  await tour.captureScrolled(
    'Settings, not the owner',
    tour.getText('account.leave.title'),
  );
  await tour.pressButton('account.leave.title');
  await tour.captureScreen('Leave the family');
}

async function captureEmails({ page, locale, sizes, shots }: Tour) {
  await page.goto('about:blank');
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
    const imagesBySize = {};
    for (const size of sizes) {
      await page.setViewportSize(screenSizes[size]);
      imagesBySize[size] = await page.screenshot({ fullPage: true });
    }
    shots.push({ caption: subject, imagesBySize, routes: [] });
  }
}

export const accountTours = [
  captureRecoveryScreens,
  captureNewAccountScreens,
  captureEmails,
];
export const guardianTours = [
  captureOwnerScreens,
  captureOnlyGuardianScreens,
  captureInvitedGuardianScreens,
];
