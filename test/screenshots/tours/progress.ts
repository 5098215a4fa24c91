import { addedDaysAgo } from '../../support/history';
import { api } from '../../support/test';
import type { Tour } from '../tour';
import { uploadHistory } from './history';

async function createFamilyWithHistory() {
  const { parent, child } = await api.family(8, {
    nickname: 'Тэмүүлэн',
    reminderTime: '18:30',
  });
  await api.addChild(parent, 4, { nickname: 'Анужин', avatar: 'rabbit-face' });
  await api.confirmAddress(parent);
  await uploadHistory(child, 8, 35);
  await addedDaysAgo(parent, child, 42);
  return parent;
}

async function captureProgress(tour: Tour) {
  const { page, t, pressButton, selectRadio, captureScreen, captureOpened } =
    tour;
  const captureSection = (caption, headingKey) =>
    tour.captureScrolled(
      caption,
      page.getByRole('heading', { name: t(headingKey) }),
    );

  await tour.signInParent(await createFamilyWithHistory());
  await captureScreen('Dashboard', 'common.minutesToday');
  await tour.captureScrolled(
    'A child’s card',
    page.getByRole('group', { name: 'Тэмүүлэн', exact: true }),
  );
  await tour.captureScrolled(
    'Skills and links',
    tour.getText('skills.spatial'),
  );
  await pressButton('progress.open');
  await captureScreen('Before the test', 'progress.report.none');
  await pressButton('common.back');
  await tour.captureScrolled(
    'Dashboard, bottom',
    tour.getText('common.notice'),
  );

  await pressButton('skills.planning');
  await page.getByTestId('level-chart').tap();
  await captureScreen('Child detail');
  await captureSection('Together', 'progress.together');
  await captureSection('Today’s skills', 'progress.plan.title');
  await captureSection('Calendar', 'progress.calendar.title');
  await captureSection('Reports', 'progress.report.list');
  await page
    .getByRole('group', { name: t('progress.report.list') })
    .getByRole('button')
    .first()
    .click();
  await captureScreen('Weekly report');
  await pressButton('common.back');
  await pressButton('progress.report.earlier');
  await captureOpened('A week with no practice', 'progress.report.empty');
  await captureSection('Managing', 'progress.manage.signingIn');
  await captureOpened(
    'New code',
    'progress.manage.newCode.action',
    'common.cancel',
  );
  await captureOpened(
    'Remove the child',
    'progress.manage.remove.action',
    'common.cancel',
  );
  await captureOpened('New PIN', 'progress.manage.resetPin');
  await captureOpened('Edit', 'progress.manage.edit');
  await captureOpened('Daily practice', 'progress.settings.title');
  await captureOpened('About levels', 'progress.levels.title');
  await pressButton('progress.chart.asText');
  await captureScreen('The chart as text');

  await page.context().setOffline(true);
  await selectRadio('progress.chart.periods.year');
  await captureScreen('Offline', 'progress.notLoaded');
  await pressButton('progress.manage.edit');
  await pressButton('progress.save');
  await tour.captureScrolled('A form, offline', page.getByRole('alert'));
  await pressButton('common.back');
  await pressButton('common.back');
  await tour.captureScrolled(
    'Dashboard, offline',
    tour.getText('common.stale'),
  );
  await tour.openTab('parent.tabs.settings');
  await captureScreen('Settings');
}

export const progressTours = [captureProgress];
