import type { Page } from '@playwright/test';

/** Gives `parent` and `child` the locale of `page`, since the account's locale applies after sign-in. */
export async function applyPageLocale(page: Page, { parent, child }) {
  const locale = await page.evaluate(() => navigator.language);
  await parent.must('PATCH /me', { locale });
  await parent.must(`PATCH /children/${child.id}`, { locale });
}
