import { PASSWORD, PIN } from '../../backend/test/support/client';
import { completedTest } from '../../core/test/support/records';
import { enterPin } from '../support/app';
import { crashInjectors } from '../support/crashes';
import { api } from '../support/test';
import type { Tour } from './screens';

async function openChildHome({ page, t, press, fill }: Tour, code: string) {
  await press('welcome.child');
  await fill({ 'welcome.code': code });
  await press('common.next');
  await enterPin(page, PIN);
  await page
    .getByRole('button', { name: t('child.home.startTest') })
    .or(page.getByRole('button', { name: t('child.home.practise') }))
    .waitFor();
}

const fillDisk = ({ page }: Tour) =>
  page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (!key.includes('-secrets/')) {
        throw new DOMException('Disk is full', 'QuotaExceededError');
      }
      setItem.call(this, key, value);
    };
  });

const createCrashTour = (age: number) => async (tour: Tour) => {
  await openChildHome(tour, (await api.family(age)).child.code);
  await tour.press('child.home.startTest');
  await crashInjectors.scene(tour.page);
  await tour.press('child.test.begin');
  await tour.shoot(`A crashed exercise at ${age}`);
};

async function tourFullDiskAsChild(tour: Tour) {
  const { child } = await api.family(7);
  await (await api.childDevice(child)).sync([completedTest(new Date())]);
  await fillDisk(tour);
  await openChildHome(tour, child.code);
  await tour.shoot('Child home on a full disk', 'common.saveFailed.child');
}

async function tourFullDiskAsParent(tour: Tour) {
  const { page, t, press, fill, shoot } = tour;
  const { email } = (await api.family(7)).parent;
  await page.clock.resume();
  await fillDisk(tour);
  await press('welcome.parent');
  await page.getByRole('radio', { name: t('welcome.signIn.tab') }).click();
  await fill({ 'welcome.email': email, 'welcome.password': PASSWORD });
  await press('welcome.signIn.action');
  await shoot('Dashboard on a full disk', 'common.saveFailed.parent');
}

export const faultTours = [
  ...[4, 7, 13].map(createCrashTour),
  tourFullDiskAsChild,
  tourFullDiskAsParent,
];
