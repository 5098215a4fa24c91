import { test as base, expect } from '@playwright/test';

/** Playwright's test, failing on any error that a page leaves uncaught. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
