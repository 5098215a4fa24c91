import type { Page } from '@playwright/test';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { act, look, type Sight } from './player';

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

interface Playing {
  until(): Promise<boolean>;
  knows?(sight: Sight): boolean;
  watch?(sight: Sight | null): Promise<void>;
}

/** Plays a test or a session by touch, on a held clock, going straight on from each rest. */
export async function playOn(
  page: Page,
  { until, knows = () => true, watch }: Playing,
) {
  let stepsWithoutTrial = 0;
  while (!(await until())) {
    const sight = await look(page);
    stepsWithoutTrial = sight ? 0 : stepsWithoutTrial + 1;
    if (stepsWithoutTrial > 20) {
      throw new Error(
        `Play has stopped at:\n${await page.locator('body').ariaSnapshot()}`,
      );
    }
    await watch?.(sight);
    const goOn = button(page, /^(Begin|Next game|Эхлэх|Дараагийнх)$/);
    if (!sight && (await goOn.isVisible())) {
      await goOn.click();
    } else {
      await act(page, sight, sight && knows(sight));
    }
  }
}

/** A child who thinks this long before each untimed answer fills a session in few touches. */
export const pondering =
  (page: Page, ms: number) => async (sight: Sight | null) => {
    if (
      sight?.phase &&
      !sight.demonstrating &&
      sight.phase.ms === undefined &&
      sight.tapCount === 0
    ) {
      // A touch outside every target resets the idle timeout.
      await page.touchscreen.tap(1, 1);
      await page.clock.fastForward(ms);
    }
  };

export const pageTime = (page: Page) => page.evaluate(() => Date.now());

/** Every letter and digit that is drawn. */
export const writingOn = async (page: Page) =>
  (await page.evaluate(() => document.body.innerText)).replace(
    /[^\p{L}\p{N}]/gu,
    '',
  );
