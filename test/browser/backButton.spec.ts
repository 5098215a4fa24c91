import { birthDateAt } from '../../backend/test/support/client';
import { completedTest } from '../../core/test/support/records';
import {
  button,
  field,
  signInChild,
  startFamily,
  submitChild,
} from '../support/app';
import { pressAndroidBack } from '../support/lifecycle';
import { openPicker } from '../support/profiles';
import { api, expect, test } from '../support/test';

const getTab = (page, name) => page.getByRole('tab', { name });

async function openSettings(page) {
  await startFamily(page);
  await button(page, 'Not now').click();
  await getTab(page, 'Settings').click();
}

async function signInPlacedChild(page) {
  const { child } = await api.family();
  const device = await api.childDevice(child);
  await device.sync([completedTest(new Date())]);
  await signInChild(page, child.code);
}

test('back leads from a tab to the Dashboard, then out of the app', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await openSettings(phone);
  await pressAndroidBack(phone);
  await expect(getTab(phone, 'Dashboard')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  expect(await pressAndroidBack(phone)).toBe(false);
});

test('back asks before discarding typed text, and saving does not', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await openSettings(phone);
  await button(phone, /^Your name/).click();
  await field(phone, 'Your name').fill('Mother');
  await pressAndroidBack(phone);
  await button(phone, 'Keep editing').click();
  await button(phone, 'Save').click();
  await expect(button(phone, /^Your name.*Mother/)).toBeVisible();
});

test('back is ignored while a form is saving', async ({ newPhone }) => {
  const phone = await newPhone();
  await startFamily(phone);
  await phone.route('**/children', async route => {
    if (route.request().method() === 'POST') {
      await pressAndroidBack(phone);
      await expect(phone.getByRole('dialog')).toBeHidden();
      await expect(field(phone, 'Year')).toBeVisible();
    }
    await route.continue();
  });
  await submitChild(phone, 'Nomin', birthDateAt(8));
  await button(phone, 'Done').click();
  await expect(phone.getByRole('group', { name: 'Nomin' })).toBeVisible();
});

test('back never leads from a handed-over phone to the parent’s screens', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await startFamily(phone);
  await submitChild(phone, 'Nomin', birthDateAt(8));
  await button(phone, 'Done').click();
  await button(phone, 'Play on this phone').click();
  await button(phone, 'Hand over').click();
  await button(phone, 'Start test').waitFor();
  expect(await pressAndroidBack(phone)).toBe(false);

  await openPicker(phone);
  await button(phone, /needs a password/).click();
  await field(phone, 'Password').waitFor();
  await pressAndroidBack(phone);
  await expect(button(phone, /needs a password/)).toBeVisible();
  expect(await pressAndroidBack(phone)).toBe(false);
});

test('back pauses a session, then leaves it', async ({ newPhone }) => {
  const phone = await newPhone();
  await signInPlacedChild(phone);
  await button(phone, 'Today’s practice').click();
  await button(phone, 'Pause').waitFor();
  await pressAndroidBack(phone);
  await expect(button(phone, 'Keep going')).toBeVisible();
  await pressAndroidBack(phone);
  await expect(button(phone, 'My profile')).toBeVisible();
});

test('a chat draft survives back and a restart', async ({ newPhone }) => {
  const phone = await newPhone();
  await signInPlacedChild(phone);
  await button(phone, 'Chat').click();
  await field(phone, 'Message').fill('Draft text');
  await pressAndroidBack(phone);
  await button(phone, 'My profile').waitFor();
  await phone.reload();
  await button(phone, 'Chat').click();
  await expect(field(phone, 'Message')).toHaveValue('Draft text');
});
