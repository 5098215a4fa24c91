import { test as base, expect } from '@playwright/test';
import { apiClient, ownNetwork } from '../../backend/test/support/client';
import { collectConsoleProblems } from './console';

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

const allowedStatuses = new Set();
const isStatusAllowed = status => allowedStatuses.has(status);

/** Declares the error statuses that the current test makes the API return to the app. Any other fails the test. */
export function allowStatuses(...statuses: number[]) {
  statuses.forEach(status => allowedStatuses.add(status));
}

/** Playwright's `test`, which also fails on an uncaught error, a console error or a console warning in any page. */
export const test = base.extend({
  /** A test that expects a console error removes it from this array and asserts on it. */
  consoleProblems: async ({}, run) => {
    const problems = [];
    allowedStatuses.clear();
    await run(problems);
    expect(problems, 'browser console').toEqual([]);
  },

  context: async ({ context, consoleProblems }, run) => {
    collectConsoleProblems(context, consoleProblems, isStatusAllowed);
    await run(context);
  },

  /** Creates pages that each have their own storage, clock and network. */
  newPhone: async ({ browser, consoleProblems }, run) => {
    const contexts = [];
    const timezoneId = zoneAtNoon();
    await run(async (options = {}) => {
      const context = await browser.newContext({
        timezoneId,
        extraHTTPHeaders: ownNetwork(),
        ...options,
      });
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems, isStatusAllowed);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
