import { test as base, expect } from '@playwright/test';
import { apiClient, ownNetwork } from '../../backend/test/support/client';

export const api = apiClient(
  () => process.env.API_URL,
  () => new Date(),
  async () => (await fetch(`${process.env.PREVIEW_URL}inbox.json`)).json(),
);

/** A zone in which it is now about noon, so that no journey meets midnight by chance. */
export function zoneAtNoon() {
  const hoursAhead = 12 - new Date().getUTCHours();
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}

/** Playwright's test, failing on any error that a page leaves uncaught. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await run(page);
    expect(errors).toEqual([]);
  },

  /** Makes phones, each with its own storage, clock and network. */
  newPhone: async ({ browser }, run) => {
    const errors = [];
    const contexts = [];
    const timezoneId = zoneAtNoon();
    await run(async (options = {}) => {
      const context = await browser.newContext({
        timezoneId,
        extraHTTPHeaders: ownNetwork(),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', error => errors.push(error.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
