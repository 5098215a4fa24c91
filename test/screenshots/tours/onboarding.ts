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
  await page.getByRole('checkbox').click();
  await captureScreen('Family setup');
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
  await pressButton('parent.code.showQr');
  await captureScreen('Child code');
  await pressButton('common.done');
  await captureScreen('Dashboard', 'parent.dashboard.untested');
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

export const onboardingTours = [captureOnboarding];
export const childSignInTours = [captureChildSignIn];
