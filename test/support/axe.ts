import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

// Axe yields with `setTimeout`, which never fires under a paused clock, so its copy is bound to the scheduler.
const axeScript = `(setTimeout => { ${axe.source} })((callback, delay) => scheduler.postTask(callback, { delay }))`;

/** Returns one line for each element of `page` that violates a WCAG 2.2 A or AA rule. */
export async function findAccessibilityViolations(page: Page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axeScript);
  }
  return page.evaluate(async runOnly => {
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary.replace(/\s+/g, ' ')}`,
      ),
    );
  }, WCAG_22_AA_TAGS);
}
