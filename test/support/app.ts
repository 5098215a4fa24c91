import type { Locator, Page } from '@playwright/test';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { playStep, readSnapshot, type TrialSnapshot } from './player';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const openApp = (page: Page) => page.goto('phone.html');

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

export async function signInParent(
  page: Page,
  email: string,
  password = PASSWORD,
) {
  await openApp(page);
  await button(page, /I’m a parent/).click();
  await page.getByRole('radio', { name: 'I have an account' }).click();
  await fillIn(page, { 'Email address': email, Password: password });
  await button(page, 'Sign in').click();
}

export async function startFamily(page: Page) {
  await openApp(page);
  await button(page, /I’m a parent/).click();
  await fillIn(page, {
    'Email address': `${crypto.randomUUID()}@example.com`,
    Password: PASSWORD,
  });
  await button(page, 'Create account').click();
  await fillIn(page, { 'Family name': 'Our family', 'Your name': 'Mum' });
  await page.getByRole('checkbox').click();
  await button(page, 'Create family').click();
}

export async function submitChild(
  page: Page,
  nickname: string,
  birthDate: string,
) {
  const [Year, Month, Day] = birthDate.split('-');
  await fillIn(page, {
    'First name or nickname': nickname,
    Year,
    Month,
    Day,
    '4-digit PIN': PIN,
    'PIN again': PIN,
  });
  await button(page, 'Save and get the code').click();
}

export async function enterCode(page: Page, code: string) {
  await openApp(page);
  await button(page, /I’m a child/).click();
  await field(page, 'Child code').fill(code);
  await button(page, 'Next').click();
}

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) {
    await button(page, digit).click();
  }
}

export async function signInChild(page: Page, code: string, pin = PIN) {
  await enterCode(page, code);
  await enterPin(page, pin);
  await button(page, 'My profile').waitFor();
}

/** Each callback's `snapshot` is null while no trial is on screen. */
interface PlayOptions {
  isDone(snapshot: TrialSnapshot | null): boolean | Promise<boolean>;
  isAnswerRight?(snapshot: TrialSnapshot): boolean;
  onStep?(snapshot: TrialSnapshot | null): Promise<void>;
}

/** Plays a test or a session by touch, on a held clock, going straight on from each rest. */
export async function playUntil(
  page: Page,
  { isDone, isAnswerRight = () => true, onStep }: PlayOptions,
) {
  const nextButton = button(page, /^(Begin|Next game|Эхлэх|Тоглох)$/);
  let stepsWithoutTrial = 0;
  let snapshot = await readSnapshot(page);
  while (!(await isDone(snapshot))) {
    stepsWithoutTrial = snapshot ? 0 : stepsWithoutTrial + 1;
    if (stepsWithoutTrial > 20) {
      throw new Error(
        `Play has stopped at:\n${await page.locator('body').ariaSnapshot()}`,
      );
    }
    await onStep?.(snapshot);
    if (!snapshot && (await nextButton.isVisible())) {
      await nextButton.click();
    } else {
      await playStep(page, snapshot, snapshot && isAnswerRight(snapshot));
    }
    snapshot = await readSnapshot(page);
  }
}

/** An `isDone` for an element that appears between trials. It skips the slow locator query during one. */
export const createVisibilityCheck =
  (locator: Locator) => async (snapshot: TrialSnapshot | null) =>
    snapshot === null && locator.isVisible();

/** An `onStep` that fills a session in few steps: `ms` pass after the first answer of each scored trial. */
export const createThinkingDelay =
  (page: Page, ms: number) => async (snapshot: TrialSnapshot | null) => {
    if (
      snapshot?.trial.purpose === 'practice' &&
      snapshot.questionIndex === 0 &&
      snapshot.step === 'judged'
    ) {
      // A touch outside every target resets the idle timeout.
      await page.touchscreen.tap(1, 1);
      await page.clock.fastForward(ms);
      await page.touchscreen.tap(1, 1);
    }
  };

export const pageTime = (page: Page) => page.evaluate(() => Date.now());

/** Every letter and digit that is drawn. */
export const writingOn = async (page: Page) =>
  (await page.evaluate(() => document.body.innerText)).replace(
    /[^\p{L}\p{N}]/gu,
    '',
  );
