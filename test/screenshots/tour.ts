import type { Locator } from '@playwright/test';
import { mapKeys } from 'es-toolkit';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { createTranslator } from '../../client/src/i18n';
import { button, enterPin, fillIn, openApp } from '../support/app';
import { readSnapshot } from '../support/player';
import type { Recorder } from './recorder';

const ANIMATION_MS = 1200;

export type Tour = Awaited<ReturnType<typeof startTour>>;

/** Opens the app in the recorder's locale. Every `key` parameter of the returned helpers is a translation key. */
export async function startTour(recorder: Recorder) {
  const { page, locale } = recorder;
  const { t } = createTranslator(locale);

  const getText = key =>
    page.getByText(t(key)).filter({ visible: true }).first();
  const pressButton = key =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  const selectRadio = key => page.getByRole('radio', { name: t(key) }).click();
  const openTab = key => page.getByRole('tab', { name: t(key) }).click();
  const fillFields = valuesByKey =>
    fillIn(
      page,
      mapKeys(valuesByKey, (_, key) => t(key)),
    );

  /** Captures the screen once its animations have ended, with `scrollTarget` at the top. */
  async function captureScrolled(caption: string, scrollTarget?: Locator) {
    await readSnapshot(page);
    await page.clock.runFor(ANIMATION_MS);
    await recorder.capture(caption, scrollTarget);
  }

  /** Captures the screen, after the text of `key` has appeared if `key` is given. */
  async function captureScreen(caption: string, key?: string) {
    if (key) {
      await getText(key).waitFor();
    }
    await captureScrolled(caption);
  }

  /** Captures the screen or dialog that the button `openKey` opens, then closes it. */
  async function captureOpened(caption, openKey, closeKey = 'common.back') {
    await pressButton(openKey);
    await captureScreen(caption);
    await pressButton(closeKey);
  }

  async function signInParent(parent) {
    await parent.must('PATCH /me', { locale });
    // Query results render on an animation frame, which a paused clock withholds.
    await page.clock.resume();
    await pressButton('welcome.parent');
    await selectRadio('welcome.signIn.tab');
    await fillFields({
      'welcome.email': parent.email,
      'welcome.password': PASSWORD,
    });
    await button(page, t('welcome.signIn.action')).click();
  }

  async function enterChildCode(code: string) {
    await pressButton('welcome.child');
    await fillFields({ 'welcome.code': code });
    await pressButton('common.next');
  }

  async function signInChild({ code }) {
    await enterChildCode(code);
    await enterPin(page, PIN);
    await button(page, t('child.home.menu')).waitFor();
  }

  await openApp(page);
  await selectRadio(`common.languages.${locale}`);

  return {
    ...recorder,
    t,
    getText,
    pressButton,
    selectRadio,
    openTab,
    fillFields,
    captureScreen,
    captureScrolled,
    captureOpened,
    signInParent,
    enterChildCode,
    signInChild,
  };
}
