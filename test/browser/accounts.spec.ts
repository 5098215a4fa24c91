import type { Page } from '@playwright/test';
import {
  birthDateAt,
  newAddress,
  PASSWORD,
  PIN,
} from '../../backend/test/support/client';
import {
  button,
  field,
  fillIn,
  openApp,
  signInParent,
  submitChild,
} from '../support/app';
import { api, expect, test } from '../support/test';

const NEW_PASSWORD = 'another long password';
const getTab = (page: Page, name: string) => page.getByRole('tab', { name });
const getVisibleText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });
const getWelcomeButton = (page: Page) => button(page, /I’m a parent/);

async function signUp(page: Page, email: string) {
  await openApp(page);
  await getWelcomeButton(page).click();
  await fillIn(page, { 'E-mail address': email, Password: PASSWORD });
  await button(page, 'Create account').click();
}

test('a forgotten password is reset with the code from the mail', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  await api.confirmAddress(parent);
  const page = await newPhone();
  await signInParent(page, parent.email.toUpperCase(), 'was it this one?');
  await expect(page.getByRole('alert')).toContainText('not right');

  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  await fillIn(page, {
    'Code from the mail': '1234',
    'New password': NEW_PASSWORD,
  });
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The code in the mail is 8 digits.',
  );
  await field(page, 'Code from the mail').fill(
    await api.mailedCode(parent.email, /^Reset/),
  );
  await button(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Our family' })).toBeVisible();
  expect((await parent.call('GET /me')).status).toBe(401);
  await api.signIn(parent.email, NEW_PASSWORD);
});

test('a guardian is invited, has equal rights, cannot delete the family, and is locked out on removal', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const [ownerPage, guardianPage] = [await newPhone(), await newPhone()];
  const email = newAddress();
  await signInParent(ownerPage, parent.email);
  await getTab(ownerPage, 'Settings').click();
  await button(ownerPage, 'Invite a guardian').click();
  await fillIn(ownerPage, {
    'Their e-mail address': email,
    'The address again': `x${email}`,
  });
  await button(ownerPage, 'Send the invitation').click();
  await expect(ownerPage.getByRole('alert')).toHaveText(
    'The two addresses are not the same.',
  );
  await field(ownerPage, 'The address again').fill(email.toUpperCase());
  await button(ownerPage, 'Send the invitation').click();
  await expect(getVisibleText(ownerPage, 'Mailed · works until')).toBeVisible();

  await signUp(guardianPage, email);
  await button(guardianPage, /^Join with an invitation/).click();
  await fillIn(guardianPage, {
    'Invitation code': await api.mailedCode(email, /invited/),
    'Your name': 'Dad',
  });
  await guardianPage.getByRole('checkbox').click();
  await button(guardianPage, 'Join the family').click();
  await button(guardianPage, 'Add a child').click();
  await submitChild(guardianPage, 'Naran', birthDateAt(5));
  await button(guardianPage, 'Done').click();
  expect((await parent.must('GET /dashboard')).children).toHaveLength(2);

  await getTab(guardianPage, 'Settings').click();
  await expect(
    getVisibleText(guardianPage, 'Only the family’s owner can do this.'),
  ).toBeVisible();
  await expect(button(guardianPage, /Delete the family/)).toHaveCount(0);
  const guardianClient = await api.signIn(email);
  expect(
    (await guardianClient.call('POST /families/delete', { password: PASSWORD }))
      .status,
  ).toBe(403);

  await button(ownerPage, /^Dad/).click();
  await button(ownerPage, 'Remove from the family').click();
  await button(ownerPage, 'Remove').click();
  await expect(getWelcomeButton(guardianPage)).toBeVisible();
  expect((await guardianClient.call('GET /dashboard')).status).toBe(401);
  await expect(button(ownerPage, /^Dad/)).toHaveCount(0);
  await button(ownerPage, 'Back').click();
  await getTab(ownerPage, 'Dashboard').click();
  await expect(
    getVisibleText(ownerPage, 'A guardian has left the family'),
  ).toBeVisible();
});

test('the Dashboard asks until a mistyped address is corrected and confirmed', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const page = await newPhone();
  const email = newAddress();
  const banner = button(page, /^Confirm your address/);
  await signInParent(page, parent.email);
  await expect(banner).toContainText(parent.email);
  await banner.click();
  await button(page, 'Correct the address').click();
  await fillIn(page, { 'New address': email, Password: 'not it' });
  await button(page, 'Send the code').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not your password.',
  );
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send the code').click();
  await field(page, 'Code from the mail').fill(
    await api.mailedCode(email, /^Confirm/),
  );
  await button(page, 'Confirm').click();

  await expect(button(page, 'Add a child')).toBeVisible();
  await expect(banner).toHaveCount(0);
});

test('a guardian sees a new child device at once, and signs it out', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family(7, { nickname: 'Naran' });
  const page = await newPhone();
  await signInParent(page, parent.email);
  await button(page, 'Add a child').waitFor();
  const { body } = await api.call('POST /auth/child', {
    body: { code: child.code, pin: PIN, deviceName: 'iPad' },
  });
  await expect(
    getVisibleText(page, 'Naran signed in on a new device'),
  ).toBeVisible();

  await button(page, 'See devices').click();
  await button(page, 'Sign out: Naran · iPad').click();
  await button(page, 'Sign this device out').click();
  await expect(getVisibleText(page, 'No child is signed in')).toBeVisible();
  expect((await api.signedIn(body).call('GET /me')).status).toBe(401);
  await button(page, 'Back').click();
  await button(page, 'Got it').click();
  await expect(
    getVisibleText(page, 'Naran signed in on a new device'),
  ).toHaveCount(0);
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
  await signInParent(page, parent.email);
  await getTab(page, 'Settings').click();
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

test('an owner hands the family over and leaves, and the new owner deletes it', async ({
  newPhone,
}) => {
  const { parent } = await api.family();
  const newOwner = await api.addGuardian(parent);
  const [ownerPage, guardianPage] = [await newPhone(), await newPhone()];
  await signInParent(guardianPage, newOwner.email);
  await getTab(guardianPage, 'Settings').click();
  await signInParent(ownerPage, parent.email);
  await getTab(ownerPage, 'Settings').click();

  await button(ownerPage, 'Delete my account').click();
  await button(ownerPage, 'Choose a new owner').click();
  await button(ownerPage, /^Dad/).click();
  await button(ownerPage, 'Hand the family over').click();
  await field(ownerPage, 'Password').fill(PASSWORD);
  await button(ownerPage, 'Hand it over').click();
  await expect(
    ownerPage.getByRole('heading', { name: 'Guardians' }),
  ).toBeVisible();
  await button(ownerPage, 'Back').click();
  await button(ownerPage, 'Leave the family').click();
  await ownerPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Leave the family' })
    .click();
  await expect(getWelcomeButton(ownerPage)).toBeVisible();

  await button(guardianPage, 'Delete the family').click();
  await field(guardianPage, 'Password').fill(PASSWORD);
  await button(guardianPage, 'Delete everything').click();
  await expect(getWelcomeButton(guardianPage)).toBeVisible();
  await expect(api.signIn(newOwner.email)).rejects.toThrow('wrong_password');
  await expect
    .poll(() => guardianPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(newOwner.id);
});
