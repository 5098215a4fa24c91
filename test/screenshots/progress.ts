import { RECORDS_PER_UPLOAD, utcOffsetOf } from '@unaga/core';
import { chunk } from 'es-toolkit';
import { PASSWORD } from '../../backend/test/support/client';
import { playedHistory } from '../../dev/sample/family';
import { addedDaysAgo } from '../support/history';
import { api } from '../support/test';
import type { Tour } from './screens';

async function familyWithHistory() {
  const now = new Date();
  const { parent, child } = await api.family(8, {
    nickname: 'Тэмүүлэн',
    reminderTime: '18:30',
  });
  await api.addChild(parent, 4, { nickname: 'Анужин', avatar: 'rabbit-face' });
  const { sync } = await api.childDevice(child);
  const history = playedHistory({ age: 8, ability: 6, daysOfHistory: 35 }, now);
  for (const records of chunk(history, RECORDS_PER_UPLOAD)) {
    await sync(records, { utcOffsetMin: utcOffsetOf(now) });
  }
  await addedDaysAgo(parent, child, 42);
  return parent;
}

export async function progressTour({ page, t, press, fill, shoot }: Tour) {
  const { email } = await familyWithHistory();
  const choose = key => page.getByRole('radio', { name: t(key) }).click();
  async function shootFrom(caption, key) {
    await page.getByRole('heading', { name: t(key) }).evaluate(heading => {
      heading.style.scrollMarginTop = '44px';
      heading.scrollIntoView();
    });
    await shoot(caption);
  }
  async function visit(key, caption, leave = 'common.back') {
    await press(key);
    await shoot(caption);
    await press(leave);
  }

  await page.clock.resume();
  await press('welcome.parent');
  await choose('welcome.signIn.tab');
  await fill({ 'welcome.email': email, 'welcome.password': PASSWORD });
  await press('welcome.signIn.action');
  await shoot('Dashboard', 'common.minutesToday');
  await page
    .getByRole('group', { name: 'Тэмүүлэн', exact: true })
    .evaluate(card => {
      card.style.scrollMarginTop = '44px';
      card.scrollIntoView();
    });
  await shoot('A child’s card');
  await press('progress.open');
  await shoot('Before the test', 'progress.report.none');
  await press('common.back');
  await shoot('Dashboard, foot');

  await page.getByRole('heading', { name: 'Тэмүүлэн' }).click();
  await choose('skills.logic');
  await page.getByTestId('level-chart').tap();
  await shoot('Child detail');
  await shootFrom('Together', 'progress.together');
  await shootFrom('Today’s skills', 'progress.plan.title');
  await shootFrom('Calendar', 'progress.calendar.title');
  await shootFrom('Reports', 'progress.report.list');
  await page
    .getByRole('group', { name: t('progress.report.list') })
    .getByRole('button')
    .first()
    .click();
  await shoot('Weekly report');
  await press('common.back');
  await press('progress.report.earlier');
  await visit('progress.report.empty', 'A week with no practice');
  await shootFrom('Managing', 'progress.manage.signingIn');
  await visit('progress.manage.newCode.action', 'New code', 'common.cancel');
  await visit('progress.manage.resetPin', 'New PIN');
  await visit('progress.manage.edit', 'Edit');
  await visit('progress.settings.title', 'Daily practice');
  await visit('progress.levels.title', 'About levels');
  await press('progress.chart.asText');
  await shoot('The chart as text');

  await page.context().setOffline(true);
  await choose('progress.chart.periods.year');
  await shoot('Offline', 'progress.notLoaded');
  await press('common.back');
  await page.getByRole('tab', { name: t('parent.tabs.settings') }).click();
  await shoot('Settings');
}
