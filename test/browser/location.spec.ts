import { DAY_MS, MINUTE_MS } from '@unaga/core';
import { CITY_SQUARE } from '../../backend/test/support/client';
import { completedTest } from '../../core/test/support/records';
import { button, signInChild, signInParent } from '../support/app';
import { api, expect, test } from '../support/test';

const locationGranted = {
  permissions: ['geolocation'],
  geolocation: { latitude: CITY_SQUARE.lat, longitude: CITY_SQUARE.lng },
};

const getPin = phone => button(phone, /map pin/);
const getVisibleText = (phone, text) =>
  phone.getByText(text).filter({ visible: true });
const openMap = phone => phone.getByRole('tab', { name: 'Map' }).click();

async function openSharing(phone, child) {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  await (await api.childDevice(child)).sync([completedTest(yesterday)]);
  await signInChild(phone, child.code);
  await button(phone, 'Sharing').click();
  return phone.getByRole('switch', { name: 'Share where I am' });
}

test('check 9: a pin appears when the child switches on, and goes when the child switches off', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const parentPhone = await newPhone();
  await signInParent(parentPhone, parent.email);
  await openMap(parentPhone);
  await expect(getVisibleText(parentPhone, 'Sharing off')).toBeVisible();

  const childPhone = await newPhone(locationGranted);
  const toggle = await openSharing(childPhone, child);
  await expect(getVisibleText(childPhone, 'Only Mum can see it')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(getPin(parentPhone)).toBeVisible();
  await expect(getVisibleText(parentPhone, 'Updated just now')).toBeVisible();

  await button(childPhone, 'Back').click();
  await button(childPhone, 'Sharing is on').click();
  await toggle.click();
  await expect(getPin(parentPhone)).toHaveCount(0);
  await expect(getVisibleText(parentPhone, 'Sharing off')).toBeVisible();
});

test('the explanation is spoken when the Sharing screen opens', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  // Headless Chromium has no voices, so this installs one that records its text.
  await phone.addInitScript(() => {
    window.spokenTexts = [];
    window.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
    window.speechSynthesis.getVoices = () => [
      { lang: 'en-GB', localService: true },
    ];
    window.speechSynthesis.speak = ({ text }) => window.spokenTexts.push(text);
  });

  await openSharing(phone, (await api.family(4)).child);

  await expect
    .poll(() => phone.evaluate(() => window.spokenTexts.at(-1)))
    .toContain('Tap the switch to show the grown-ups in your family.');
});

test('a refusal returns the switch to off with "Allow location in Settings"', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.context().grantPermissions([]);
  const toggle = await openSharing(phone, (await api.family(4)).child);
  await toggle.click();
  await expect(
    getVisibleText(phone, 'Allow location in Settings'),
  ).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('without the background permission, sharing works and the screen offers to request it', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const phone = await newPhone(locationGranted);
  const toggle = await openSharing(phone, child);
  await phone.goto('phone.html?location=foreground');
  await button(phone, 'Sharing').click();

  await toggle.click();

  await expect(getVisibleText(phone, 'Tap the switch to stop')).toBeVisible();
  await expect(button(phone, 'Share when closed too')).toBeVisible();
  expect(await parent.must(`GET /children/${child.id}/location`)).toMatchObject(
    { lat: CITY_SQUARE.lat, lng: CITY_SQUARE.lng },
  );
});

test('the point updates every 5 minutes, and an offline switch-off deletes it on reconnection', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const getLatitude = async () =>
    (await parent.call(`GET /children/${child.id}/location`)).body.lat;
  const phone = await newPhone(locationGranted);
  await phone.clock.install();
  const toggle = await openSharing(phone, child);
  await toggle.click();
  await expect(getVisibleText(phone, 'Tap the switch to stop')).toBeVisible();
  await phone.context().setGeolocation({ latitude: 48, longitude: 107 });
  await phone.clock.fastForward(5 * MINUTE_MS);
  await expect.poll(getLatitude).toBe(48);

  await phone.context().setOffline(true);
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expect(
    getVisibleText(phone, 'still see your last location'),
  ).toBeVisible();
  expect(await getLatitude()).toBe(48);
  await phone.context().setOffline(false);
  await expect(
    getVisibleText(phone, 'Nobody can see where you are'),
  ).toBeVisible();
  expect(await getLatitude()).toBeUndefined();
});

test('a pin turns grey after an hour, and its time shows without tiles or a key', async ({
  newPhone,
}) => {
  const { parent, child } = await api.family();
  const device = await api.childDevice(child);
  await device.share({ recordedAt: new Date(Date.now() - 50 * MINUTE_MS) });
  const phone = await newPhone();
  await phone.clock.install();
  await signInParent(phone, parent.email);
  await openMap(phone);
  await expect(button(phone, /\d, map pin$/)).toBeVisible();
  await phone.clock.fastForward(12 * MINUTE_MS);
  await expect(button(phone, /\d, map pin, over an hour old$/)).toBeVisible();

  for (const map of ['blank', 'none']) {
    await phone.goto(`phone.html?map=${map}`);
    await openMap(phone);
    await expect(getVisibleText(phone, 'Last seen 1 hour ago')).toBeVisible();
    await phone.clock.fastForward(10_000);
    await expect(getVisibleText(phone, '47.91890, 106.91760')).toBeVisible();
  }
});
