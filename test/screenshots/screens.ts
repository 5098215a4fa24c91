import type { Browser, Page } from '@playwright/test';
import {
  birthDateAt,
  ownNetwork,
  PASSWORD,
  PIN,
} from '../../backend/test/support/client';
import { createTranslator } from '../../client/src/i18n';
import { playedHistory } from '../../dev/sample/family';
import {
  button,
  enterPin,
  fillIn,
  openApp,
  playOn,
  pondering,
} from '../support/app';
import { holdClock, look } from '../support/player';
import { api } from '../support/test';
import { accountTours } from './accounts';
import { chatTours } from './chat';
import { faultTours } from './faults';
import { locationTours } from './location';
import { profilesTour } from './profiles';
import { progressTour } from './progress';
import type { Shot } from './sheet';

export type Tour = Awaited<ReturnType<typeof startTour>>;

/** A fresh phone in one language, with the means to walk through it and take pictures. */
export async function startTour(browser: Browser, viewport, locale) {
  const page: Page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    viewport,
    locale,
    hasTouch: true,
    extraHTTPHeaders: ownNetwork(),
  });
  page.on('pageerror', error => console.error(error));
  const { t } = createTranslator(locale);
  const shots: Shot[] = [];
  await holdClock(page);
  await openApp(page);
  await page
    .getByRole('radio', { name: t(`common.languages.${locale}`) })
    .click();

  return {
    page,
    t,
    shots,
    press: key =>
      page
        .getByRole('button', { name: t(key) })
        .last()
        .click(),
    fill: values =>
      fillIn(
        page,
        Object.fromEntries(
          Object.entries(values).map(([key, value]) => [t(key), value]),
        ),
      ),
    /** Waits for the words of `key`, if given, and for springs to settle. */
    async shoot(caption: string, key?: string) {
      if (key) {
        await page
          .getByText(t(key))
          .filter({ visible: true })
          .first()
          .waitFor();
      }
      await look(page);
      await page.clock.runFor(1200);
      shots.push({ caption, image: await page.screenshot() });
    },
  };
}

async function childWithHistory(parent, nickname, age, avatar, daysOfHistory) {
  const child = await api.addChild(parent, age, { nickname, avatar });
  const records = playedHistory(
    { age, ability: age * 0.8, daysOfHistory },
    new Date(),
  );
  await (
    await api.childDevice(child)
  ).sync(records, { utcOffsetMin: -new Date().getTimezoneOffset() });
  return child;
}

async function reachPin({ press, fill }: Tour, code: string) {
  await press('welcome.child');
  await fill({ 'welcome.code': code });
  await press('common.next');
}

async function parentTour({ page, t, press, fill, shoot }: Tour) {
  const email = `${crypto.randomUUID().slice(0, 8)}@example.com`;
  await shoot('Welcome', 'welcome.parent');
  await press('welcome.parent');
  await fill({ 'welcome.email': email, 'welcome.password': 'short' });
  await press('welcome.signUp.action');
  await shoot('Sign-up');
  await fill({ 'welcome.password': PASSWORD });
  await press('welcome.signUp.action');
  await fill({
    'parent.setup.name': 'Our family',
    'parent.setup.displayName': 'Mum',
  });
  await page.getByRole('checkbox').click();
  await shoot('Family setup');
  await press('parent.setup.create');
  await shoot('Add child', 'parent.addChild.nickname');
  await press('parent.addChild.later');
  await shoot('Dashboard, empty', 'parent.dashboard.empty');

  await press('parent.addChild.title');
  const [year, month, day] = birthDateAt(4).split('-');
  await fill({
    'parent.addChild.nickname': 'Анужин',
    'common.year': year,
    'common.month': month,
    'common.day': day,
    'parent.addChild.pin': PIN,
    'parent.addChild.pinAgain': '1',
  });
  await press('parent.addChild.save');
  await shoot('Add child, an error');
  await fill({ 'parent.addChild.pinAgain': PIN });
  await childWithHistory(await api.signIn(email), 'Тэмүүлэн', 8, 'owl', 20);
  await press('parent.addChild.save');
  await press('parent.code.showQr');
  await shoot('Child code');
  await press('common.done');
  await shoot('Dashboard', 'common.minutesToday');
  await page.getByText(t('common.notice')).scrollIntoViewIfNeeded();
  await shoot('Dashboard, foot');
  await press('parent.account');
  await shoot('Account');
}

async function signInTour(tour: Tour) {
  const { page, press, shoot } = tour;
  const { child } = await api.family();
  await press('welcome.child');
  await shoot('Child code');
  await press('common.back');
  await reachPin(tour, child.code);
  await enterPin(page, '00');
  await shoot('PIN');
  await enterPin(page, '00');
  await shoot('Wrong PIN', 'errors.wrong_code_or_pin');
  await enterPin(page, '0000'.repeat(4));
  await shoot('Locked', 'welcome.lockedTitle');
}

const testTour = (age: number) => async (tour: Tour) => {
  const { page, press, shoot } = tour;
  await reachPin(tour, (await api.family(age)).child.code);
  await enterPin(page, PIN);
  await shoot(`Home at ${age}, before the test`, 'child.home.startTest');
  await press('child.home.startTest');

  let rests = 0;
  const turnsShot = new Set();
  await playOn(page, {
    until: () => page.getByTestId('radar').isVisible(),
    knows: ({ trial, exercise }) =>
      trial.level <= age * 0.4 + (exercise.id.length % 4),
    async watch(sight) {
      const turn =
        sight && (sight.demonstrating ? 'demonstration' : sight.trial.purpose);
      if (!sight && [0, 3].includes(rests++)) {
        await shoot('Before a block');
      } else if (sight?.phase?.open && !turnsShot.has(turn)) {
        turnsShot.add(turn);
        await shoot(turn);
      }
    },
  });
  await shoot('Result');
};

const sessionTour = (age: number) => async (tour: Tour) => {
  const { page, t, press, shoot } = tour;
  const child = await childWithHistory(
    (await api.family()).parent,
    'Номин',
    age,
    'rabbit-face',
    age + 2,
  );
  await reachPin(tour, child.code);
  await enterPin(page, PIN);
  await shoot(`Home at ${age}`, 'child.home.practise');
  await press('child.home.practise');
  await shoot('Title');
  await press('player.pause');
  await shoot('Paused');
  await press('player.resume');

  const watch = pondering(page, 40_000);
  await playOn(page, {
    watch,
    until: () =>
      page
        .getByRole('img', { name: t('child.stars', { count: 3 }) })
        .isVisible(),
  });
  await shoot('Stars');
  await playOn(page, {
    watch,
    until: () => button(page, t('child.summary.stop')).isVisible(),
  });
  await shoot('Summary');
  await page.context().setOffline(true);
  await press('child.summary.stop');
  await shoot('Home, done and offline', 'child.home.offline');
};

export const tours = {
  ...accountTours,
  chat: chatTours,
  faults: faultTours,
  parent: [parentTour],
  profiles: [profilesTour],
  progress: [progressTour],
  signIn: [signInTour],
  ...locationTours,
  test: [4, 12].map(testTour),
  session: [4, 7, 13].map(sessionTour),
};
