import { completedTest } from '../../core/test/support/records';
import { button, field, openApp, signInChild } from '../support/app';
import { setAppState } from '../support/lifecycle';
import {
  getPlayingClips,
  getUtterance,
  installSpeechRecorder,
} from '../support/speech';
import { api, expect, test } from '../support/test';
import { createTranslator } from '../support/words';

const MIN_PLAYED_SECONDS = 0.2;

const { t } = createTranslator('mn');

const selectLanguage = (page, name) =>
  page.getByRole('radio', { name }).click();

/** Latin-script words in visible text and accessibility labels, apart from the language toggle's. */
async function getLatinWords(page) {
  const texts = await page.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label]')].map(
      element => element.ariaLabel,
    ),
  ]);
  const words = texts.join(' ').match(/[a-z]{2,}/gi) ?? [];
  return words.filter(word => !['MN', 'EN', 'English'].includes(word));
}

async function expectClipToPlay(page, clipName) {
  await expect
    .poll(async () =>
      (await getPlayingClips(page)).map(({ url, playedSeconds }) => ({
        url,
        hasAdvanced: playedSeconds > MIN_PLAYED_SECONDS,
      })),
    )
    .toEqual([{ url: expect.stringContaining(clipName), hasAdvanced: true }]);
}

async function openChildHome(newPhone, records = []) {
  const { parent } = await api.family();
  const child = await api.addChild(parent, 8, {
    nickname: 'Номин',
    locale: 'en',
  });
  const device = await api.childDevice(child);
  await device.sync(records);
  const phone = await newPhone();
  await installSpeechRecorder(phone);
  await signInChild(phone, child.code);
  return phone;
}

async function openMongolianCodeScreen(newPhone) {
  const phone = await newPhone();
  await installSpeechRecorder(phone);
  await openApp(phone);
  await selectLanguage(phone, 'Монгол');
  await button(phone, /Би хүүхэд/).click();
  await expectClipToPlay(phone, 'mn_welcome_say_code');
  return phone;
}

async function switchChildToMongolian(page) {
  await button(page, 'My profile').click();
  await selectLanguage(page, 'Монгол');
  await button(page, t('common.close')).click();
}

test('check 12: switching to Mongolian on Welcome changes the labels and the spoken instruction', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await installSpeechRecorder(phone);
  await openApp(phone);
  await button(phone, /I’m a child/).click();
  await expect.poll(() => getUtterance(phone)).toContain('Type the code');
  await button(phone, 'Back').click();
  expect(await getLatinWords(phone)).toContain('parent');

  await selectLanguage(phone, 'Монгол');
  await expect.poll(() => getLatinWords(phone)).toEqual([]);
  await button(phone, /Би хүүхэд/).click();
  await expectClipToPlay(phone, 'mn_welcome_say_code');
  expect(await getUtterance(phone)).toBeNull();
  expect(await getLatinWords(phone)).toEqual([]);
});

test('check 12: a signed-in child who switches to Mongolian reads and hears the test in it', async ({
  newPhone,
}) => {
  const phone = await openChildHome(newPhone);
  expect(await getLatinWords(phone)).toContain('Start');

  await switchChildToMongolian(phone);
  expect(await getLatinWords(phone)).toEqual([]);
  await button(phone, 'Сорил эхлүүлэх').click();
  await expectClipToPlay(phone, 'mn_child_say_test_begins_middle');
  expect(await getUtterance(phone)).toBeNull();
  expect(await getLatinWords(phone)).toEqual([]);

  await button(phone, t('player.sayAgain')).click();
  await expectClipToPlay(phone, 'mn_exercises_');
});

test('a change of language stops the device’s voice', async ({ newPhone }) => {
  const phone = await openChildHome(newPhone);
  await expect.poll(() => getUtterance(phone)).toContain('Tap the big button');
  await switchChildToMongolian(phone);
  expect(await getUtterance(phone)).toBeNull();
});

test('a change of language stops a clip', async ({ newPhone }) => {
  const phone = await openChildHome(newPhone, [completedTest(new Date())]);
  await switchChildToMongolian(phone);
  await button(phone, t('chat.name')).click();
  await button(phone, t('common.back')).click();
  await button(phone, t('child.home.menu')).click();
  await expectClipToPlay(phone, 'mn_child_say_home_practise');

  await selectLanguage(phone, 'English');
  await expect.poll(() => getPlayingClips(phone)).toEqual([]);
});

test('leaving a screen stops its clip', async ({ newPhone }) => {
  const phone = await openMongolianCodeScreen(newPhone);
  await button(phone, t('common.back')).click();
  await expect.poll(() => getPlayingClips(phone)).toEqual([]);
});

test('a screen that opens over a speaking one plays its own clip', async ({
  newPhone,
}) => {
  const phone = await openMongolianCodeScreen(newPhone);
  await field(phone, t('welcome.code')).fill('ACE234');
  await button(phone, t('common.next')).click();
  await expectClipToPlay(phone, 'mn_welcome_say_pin');
});

test('moving to the background stops a clip', async ({ newPhone }) => {
  const phone = await openMongolianCodeScreen(newPhone);
  await setAppState(phone, 'background');
  await expect.poll(() => getPlayingClips(phone)).toEqual([]);
});
