import { completedTest } from '../../../core/test/support/records';
import { crashInjectors, expectCrashLogged } from '../../support/crashes';
import { api } from '../../support/test';
import type { Tour } from '../tour';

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
  await tour.signInChild(
    (await api.family(age, { locale: tour.locale })).child,
  );
  await tour.pressButton('child.home.startTest');
  await crashInjectors.scene(tour.page);
  await tour.pressButton('child.test.begin');
  await tour.captureScreen(`A crashed exercise at ${age}`);
  expectCrashLogged(tour.problems, 'scene');
};

async function captureFullDiskAsChild(tour: Tour) {
  const { child } = await api.family(7, { locale: tour.locale });
  await (await api.childDevice(child)).sync([completedTest(new Date())]);
  await fillDisk(tour);
  await tour.signInChild(child);
  await tour.captureScreen(
    'Child home on a full disk',
    'common.saveFailed.child',
  );
}

async function captureFullDiskAsParent(tour: Tour) {
  await fillDisk(tour);
  await tour.signInParent((await api.family(7)).parent);
  await tour.captureScreen(
    'Dashboard on a full disk',
    'common.saveFailed.parent',
  );
}

async function captureStartFailure({ page, captureScreen }: Tour) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('parent/')) {
        throw new Error('Injected storage read failure');
      }
      return getItem.call(this, key);
    };
  });
  await page.clock.runFor(1000);
  await page.reload();
  await captureScreen('Unreadable storage', 'welcome.startFailed');
}

export const faultTours = [
  ...[4, 7, 13].map(createCrashTour),
  captureFullDiskAsChild,
  captureFullDiskAsParent,
  captureStartFailure,
];
