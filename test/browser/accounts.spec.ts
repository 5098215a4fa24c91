import type { Page } from '@playwright/test';
import { NEW_PASSWORD } from '../../backend/test/support/accounts';
import { newAddress, PASSWORD, PIN } from '../../backend/test/support/client';
import {
  getTab,
  getVisibleText,
  getWelcomeButton,
  openSettings,
} from '../support/accounts';
import { button, enterPin, field, fillIn, signInParent } from '../support/app';
import { allowStatuses, api, expect, test } from '../support/test';

test('a forgotten password is reset with the code from the mail', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent } = await api.family();
  await api.confirmAddress(parent);
  const page = await newPhone();
  await signInParent(page, parent.email.toUpperCase(), 'was it this one?');
  await expect(page.getByRole('alert')).toContainText('Incorrect');

  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  await fillIn(page, {
    'Code from the email': '1234',
    'New password': NEW_PASSWORD,
  });
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter the 8-digit code from the email.',
  );
  await field(page, 'Code from the email').fill(
    await api.mailedCode(parent.email, /^Reset/),
  );
  await button(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Our family' })).toBeVisible();
  expect((await parent.call('GET /me')).status).toBe(401);
  await api.signIn(parent.email, NEW_PASSWORD);
});

test('the Dashboard asks until a mistyped address is corrected and confirmed', async ({
  newPhone,
}) => {
  allowStatuses(403);
  const { parent } = await api.family();
  const page = await newPhone();
  const email = newAddress();
  const banner = button(page, /^Confirm your email/);
  await signInParent(page, parent.email);
  await expect(banner).toContainText(parent.email);
  await banner.click();
  await button(page, 'Use a different email').click();
  await fillIn(page, { 'New email': email, Password: 'not it' });
  await button(page, 'Send the code').click();
  await expect(page.getByRole('alert')).toHaveText('Incorrect password.');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send the code').click();
  await field(page, 'Code from the email').fill(
    await api.mailedCode(email, /^Confirm/),
  );
  await button(page, 'Confirm').click();

  await expect(button(page, 'Add a child')).toBeVisible();
  await expect(banner).toHaveCount(0);
});

test('a language chosen offline reaches the account later', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const page = await newPhone();
  const getSavedLocale = async () =>
    (await parent.must('GET /me')).guardian.locale;
  const selectLanguage = (name: RegExp) =>
    page.getByRole('radio', { name }).click();
  await openSettings(page, parent.email);
  await page.context().setOffline(true);
  await selectLanguage(/^MN/);
  await expect(getTab(page, 'Тохиргоо')).toBeVisible();
  expect(await getSavedLocale()).toBe('en');
  await page.context().setOffline(false);
  await expect.poll(getSavedLocale).toBe('mn');

  await selectLanguage(/^EN/);
  await expect.poll(getSavedLocale).toBe('en');
  await expect(getTab(page, 'Settings')).toBeVisible();
});

test('the banner disappears when the address is confirmed on another device', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const page = await newPhone();
  const banner = button(page, /^Confirm your email/);
  await signInParent(page, parent.email);
  await expect(banner).toBeVisible();
  await api.confirmAddress(parent);
  await expect(banner).toHaveCount(0);
});

test('changing the password signs out only the other devices', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const page = await newPhone();
  await openSettings(page, parent.email);
  await button(page, 'Change your password').click();
  await fillIn(page, {
    'Current password': PASSWORD,
    'New password': NEW_PASSWORD,
  });
  await button(page, 'Save').click();

  await button(page, 'Signed-in devices').click();
  await expect(getVisibleText(page, 'This device')).toBeVisible();
  await expect(button(page, /^Sign out: /)).toHaveCount(0);
  expect((await parent.call('GET /me')).status).toBe(401);
});

test('a guardian deletes their account, and the family remains', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent } = await api.family();
  const guardian = await api.addGuardian(parent);
  const page = await newPhone();
  await openSettings(page, guardian.email);
  await button(page, 'Delete my account').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete permanently').click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect(api.signIn(guardian.email)).rejects.toThrow('wrong_password');
  expect((await parent.must('GET /dashboard')).children).toHaveLength(1);
});

/** Leaves `page` holding both profiles, at the guardian's password prompt. */
async function shareDeviceWithChild(
  page: Page,
  email: string,
  childCode: string,
) {
  await signInParent(page, email);
  await button(page, 'Account').click();
  await button(page, 'Switch profile').click();
  await button(page, 'Add someone').click();
  await button(page, /I’m a child/).click();
  await field(page, 'Child code').fill(childCode);
  await button(page, 'Next').click();
  await enterPin(page, PIN);
  await button(page, 'My profile').click();
  await button(page, 'Switch profile').click();
  await button(page, 'Mum, needs a password').click();
}

test('a password is reset from the prompt on a shared device', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent, child } = await api.family();
  await api.confirmAddress(parent);
  const page = await newPhone();
  await shareDeviceWithChild(page, parent.email, child.code);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  await fillIn(page, {
    'Code from the email': await api.mailedCode(parent.email, /^Reset/),
    'New password': NEW_PASSWORD,
  });
  await button(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Our family' })).toBeVisible();
});

test('deleting the family erases the child profiles on the same device', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent, child } = await api.family();
  const page = await newPhone();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await shareDeviceWithChild(page, parent.email, child.code);
  expect(await readStorage()).toContain(child.id);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Open').click();
  await getTab(page, 'Settings').click();
  await button(page, 'Delete the family').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete everything').click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(readStorage).not.toContain(child.id);
  await expect.poll(readStorage).not.toContain(child.familyId);
});
