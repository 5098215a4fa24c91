import type { Page } from '@playwright/test';
import { button, signInParent } from './app';

export const getTab = (page: Page, name: string) =>
  page.getByRole('tab', { name });
export const getVisibleText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });
export const getWelcomeButton = (page: Page) => button(page, /I’m a parent/);

export async function openSettings(page: Page, email: string) {
  await signInParent(page, email);
  await getTab(page, 'Settings').click();
}
