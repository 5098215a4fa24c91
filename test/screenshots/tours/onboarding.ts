import {
  birthDateAt,
  PASSWORD,
  PIN,
} from '../../../backend/test/support/client';
import { enterPin } from '../../support/app';
import { api } from '../../support/test';
import type { Tour } from '../tour';

async function captureOnboarding(tour: Tour) {
  const { page, locale, pressButton, fillFields, captureScreen } = tour;
  await captureScreen('Welcome', 'welcome.parent');
  await pressButton('welcome.parent');
  await fillFields({
    'welcome.email': `parent.${locale}@example.com`,
    'welcome.password': 'short',
  });
  await pressButton('welcome.signUp.action');
  await captureScreen('Sign-up, an error');
  await fillFields({ 'welcome.password': PASSWORD });
  await pressButton('welcome.signUp.action');
  await fillFields({
    'parent.setup.name': 'Our family',
    'parent.setup.displayName': 'Mum',
  });
  await pressButton('parent.setup.create');
  await tour.captureScrolled('Family setup, an error', page.getByRole('alert'));
  await page.getByRole('checkbox').click();
  await pressButton('parent.setup.create');
  await captureScreen('Add child', 'parent.addChild.nickname');
  await pressButton('parent.addChild.later');
  await captureScreen('Dashboard, empty', 'parent.dashboard.empty');

  await pressButton('parent.addChild.title');
  const [year, month, day] = birthDateAt(4).split('-');
  await fillFields({
    'parent.addChild.nickname': 'Анужин',
    'common.year': year,
    'common.month': month,
    'common.day': day,
    'parent.addChild.pin': PIN,
    'parent.addChild.pinAgain': '1',
  });
  await pressButton('parent.addChild.save');
  await tour.captureScrolled('Add child, an error', page.getByRole('alert'));
  await tour.captureOpened(
    'Unsaved changes',
    'common.back',
    'common.keepTyping',
  );
  await fillFields({ 'parent.addChild.pinAgain': PIN });
  await pressButton('parent.addChild.save');
  await captureScreen('Child code', 'parent.code.howTo');
  await pressButton('parent.code.showQr');
  await tour.captureScrolled('QR code', page.getByTestId('child-code'));
  await pressButton('common.done');
  await captureScreen('Dashboard', 'parent.placement.title');
  await pressButton('parent.account');
  await captureScreen('Account menu');
  await pressButton('common.signOut');
  await captureScreen('Sign out');
}

async function captureChildSignIn(tour: Tour) {
  const { page, captureScreen } = tour;
  const { child } = await api.family();
  await tour.captureOpened('Child code', 'welcome.child');
  await tour.enterChildCode(child.code);
  await enterPin(page, '00');
  await captureScreen('PIN');
  await enterPin(page, '00');
  await captureScreen('Wrong PIN', 'errors.wrong_code_or_pin');
  await enterPin(page, '0000'.repeat(4));
  await captureScreen('Locked', 'welcome.lockedTitle');
}

async function captureRevokedChildSignIn(tour: Tour) {
  const { parent, child } = await api.family(7, { locale: tour.locale });
  await tour.signInChild(child);
  await tour.page.clock.resume();
  const { code } = await parent.must(`POST /children/${child.id}/code`);
  await tour.captureScreen('Signed out by a new code', 'welcome.child');
  await tour.page.context().setOffline(true);
  await tour.enterChildCode(code);
  await enterPin(tour.page, PIN);
  await tour.captureScreen('PIN, offline', 'errors.unreachable');
}

export const onboardingTours = [captureOnboarding];
export const childSignInTours = [captureChildSignIn, captureRevokedChildSignIn];
