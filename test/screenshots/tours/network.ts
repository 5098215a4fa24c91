import { addedDaysAgo } from '../../support/history';
import { api } from '../../support/test';
import type { Tour } from '../tour';
import { uploadHistory } from './history';

/** Visits every parent screen that queries the API, while `handleQuery` intercepts each GET request. */
const createQueryStateTour =
  (state: string, handleQuery) => async (tour: Tour) => {
    const { page, t, openTab, captureScreen, captureOpened } = tour;
    const { parent, child } = await api.family(8);
    await api.confirmAddress(parent);
    await uploadHistory(child, 8, 1);
    await addedDaysAgo(parent, child, 7);
    const interceptQueries = () =>
      page.route('**/api/**', route =>
        route.request().method() === 'GET'
          ? handleQuery(route)
          : route.continue(),
      );

    await interceptQueries();
    // Sign-in itself needs this query.
    await page.route('**/api/me', route => route.continue());
    await tour.signInParent(parent);
    await captureScreen(`Dashboard, ${state}`, 'parent.tabs.dashboard');
    await openTab('chat.name');
    await captureScreen(`Chat, ${state}`);
    await openTab('location.map.tab');
    await captureScreen(`Map, ${state}`);
    // Restarts the Dashboard's query, which Settings shares, before it times out.
    await page.reload();
    await openTab('parent.tabs.settings');
    await captureScreen(`Settings, ${state}`);
    await captureOpened(`Guardians, ${state}`, 'guardians.title');
    await captureOpened(`Devices, ${state}`, 'guardians.devices.title');

    await page.unrouteAll();
    await page.reload();
    const childHeading = page.getByRole('heading', { name: child.nickname });
    await tour.getText('parent.dashboard.latestReport').waitFor();
    await interceptQueries();
    await captureOpened(
      `Weekly report, ${state}`,
      'parent.dashboard.latestReport',
    );
    await childHeading.click();
    await captureScreen(`Child detail, ${state}`);
    await tour.captureScrolled(
      `Calendar and reports, ${state}`,
      page.getByRole('heading', { name: t('progress.calendar.title') }),
    );
  };

export const networkTours = [
  createQueryStateTour('loading', () => {}),
  createQueryStateTour('unreachable', route => route.abort()),
];
