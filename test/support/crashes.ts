import { expect, type Page } from '@playwright/test';

/** Each function makes one part of every exercise throw, by breaking a built-in that only this part calls. */
export const crashInjectors = {
  generator: (page: Page) =>
    page.evaluate(() => {
      const { imul } = Math;
      addEventListener('restore-built-ins', () => (Math.imul = imul));
      // Seeding a generator's random numbers calls it.
      Math.imul = () => {
        throw new Error('Injected generator crash');
      };
    }),

  scene: (page: Page) =>
    page.evaluate(() => {
      const { setAttribute } = Element.prototype;
      addEventListener('restore-built-ins', () => {
        Element.prototype.setAttribute = setAttribute;
      });
      Element.prototype.setAttribute = function (name, value) {
        if (name === 'data-testid' && value.startsWith('trial/')) {
          throw new Error('Injected scene crash');
        }
        setAttribute.call(this, name, value);
      };
    }),
};

export const restoreBuiltIns = (page: Page) =>
  page.evaluate(() => dispatchEvent(new Event('restore-built-ins')));

/** React logs each error that a boundary catches. Asserts that the injected one is the only log entry, and consumes it. */
export function expectCrashLogged(consoleProblems, part) {
  const firstLines = consoleProblems.splice(0).map(text => text.split('\n')[0]);
  expect(new Set(firstLines)).toEqual(
    new Set([`Error: Injected ${part} crash`]),
  );
}
