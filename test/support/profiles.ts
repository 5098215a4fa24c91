import type { Page } from '@playwright/test';
import { button, enterPin, field } from './app';

export async function openPicker(page: Page) {
  await button(page, /^(My profile|Миний булан)$/).click();
  await button(page, /^(Switch profile|Хэрэглэгч солих)$/).click();
}

/** Signs in another child. `page` must show Child home. */
export async function addChildProfile(page: Page, child, pin: string) {
  await openPicker(page);
  await button(page, 'Add someone').click();
  await button(page, /I’m a child/).click();
  await field(page, 'Child code').fill(child.code);
  await button(page, 'Next').click();
  await enterPin(page, pin);
  await getHomeHeading(page, child).waitFor();
}

/** Opens a stored child profile. `page` must show Child home. */
export async function switchToChild(page: Page, child, pin: string) {
  await openPicker(page);
  await button(page, child.nickname).click();
  await enterPin(page, pin);
  await getHomeHeading(page, child).waitFor();
}

export const getHomeHeading = (page: Page, { nickname }) =>
  page.getByRole('heading', { name: nickname, exact: true });

export const getNotification = (page: Page) =>
  page.getByRole('alert', { name: 'Notification' });
