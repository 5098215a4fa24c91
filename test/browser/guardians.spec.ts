import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  birthDateAt,
  newAddress,
  PASSWORD,
  PIN,
} from '../../backend/test/support/client';
import {
  getTab,
  getVisibleText,
  getWelcomeButton,
  openSettings,
} from '../support/accounts';
import {
  button,
  field,
  fillIn,
  openApp,
  signInParent,
  submitChild,
} from '../support/app';
import { allowStatuses, api, expect, test } from '../support/test';

async function signUp(page: Page, email: string) {
  await openApp(page);
  await getWelcomeButton(page).click();
  await fillIn(page, { 'Email address': email, Password: PASSWORD });
  await button(page, 'Create account').click();
}

test('a guardian is invited, has equal rights, cannot delete the family, and is locked out on removal', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent } = await api.family();
  const [ownerPage, guardianPage] = [await newPhone(), await newPhone()];
  const email = newAddress();
  await openSettings(ownerPage, parent.email);
  await button(ownerPage, 'Invite a guardian').click();
  await fillIn(ownerPage, {
    'Their email address': email,
    'Repeat their email': `x${email}`,
  });
  await button(ownerPage, 'Send the invitation').click();
  await expect(ownerPage.getByRole('alert')).toHaveText(
    'The emails don’t match.',
  );
  await field(ownerPage, 'Repeat their email').fill(email.toUpperCase());
  await button(ownerPage, 'Send the invitation').click();
  await expect(getVisibleText(ownerPage, 'Sent · valid until')).toBeVisible();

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

test('a cancelled invitation admits nobody', async ({ newPhone }) => {
  const { parent } = await api.family();
  const invitee = await api.signUp();
  await parent.must('POST /invitations', {
    email: invitee.email,
    locale: 'en',
  });
  const code = await api.mailedCode(invitee.email, /invited/);
  const page = await newPhone();
  const invitation = page.getByRole('button', { name: invitee.email });
  await openSettings(page, parent.email);
  await button(page, /^Guardians/).click();
  await invitation.click();
  await button(page, 'Cancel the invitation').click();

  await expect(page.getByText(invitee.email)).toHaveCount(0);
  const { body } = await invitee.call('POST /families/join', {
    code,
    displayName: 'Dad',
    disclaimerAccepted: true,
  });
  expect(body.error.code).toBe('mailed_code_wrong');
});

test('an owner hands the family over and leaves, and the new owner deletes it', async ({
  newPhone,
}) => {
  allowStatuses(401);
  const { parent } = await api.family();
  const newOwner = await api.addGuardian(parent);
  const [ownerPage, guardianPage] = [await newPhone(), await newPhone()];
  await openSettings(guardianPage, newOwner.email);
  await openSettings(ownerPage, parent.email);

  await button(ownerPage, 'Delete my account').click();
  await button(ownerPage, 'Choose a new owner').click();
  await button(ownerPage, /^Dad/).click();
  await button(ownerPage, 'Transfer ownership').click();
  await field(ownerPage, 'Password').fill(PASSWORD);
  await button(ownerPage, 'Confirm transfer').click();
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

test('a PIN lock appears on the open Dashboard', async ({ newPhone }) => {
  const { parent, child } = await api.family(7, { nickname: 'Naran' });
  const page = await newPhone();
  await signInParent(page, parent.email);
  await button(page, 'Add a child').waitFor();
  await Promise.all(
    range(5).map(() =>
      api.call('POST /auth/child', { body: { code: child.code, pin: '0000' } }),
    ),
  );
  await expect(
    getVisibleText(page, 'Five wrong PINs locked Naran’s sign-in'),
  ).toBeVisible();
});
