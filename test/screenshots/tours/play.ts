import {
  button,
  createVisibilityCheck,
  playUntil,
  createThinkingDelay,
} from '../../support/app';
import { api } from '../../support/test';
import type { Tour } from '../tour';
import { uploadHistory } from './history';

const createPlacementTour = (age: number) => async (tour: Tour) => {
  const { page, locale, captureScreen } = tour;
  await tour.signInChild((await api.family(age, { locale })).child);
  await captureScreen(
    `Home at ${age}, before the test`,
    'child.home.startTest',
  );
  await tour.pressButton('child.home.startTest');

  let blockIntroCount = 0;
  const capturedTurns = new Set();
  await playUntil(page, {
    isDone: createVisibilityCheck(page.getByTestId('radar')),
    isAnswerRight: ({ trial, exercise }) =>
      trial.level <= age * 0.4 + (exercise.id.length % 4),
    async onStep(snapshot) {
      const turn =
        snapshot &&
        (snapshot.demonstrating ? 'demonstration' : snapshot.trial.purpose);
      if (!snapshot && [0, 3].includes(blockIntroCount++)) {
        await captureScreen('Before a block');
      } else if (snapshot?.phase?.open && !capturedTurns.has(turn)) {
        capturedTurns.add(turn);
        await captureScreen(turn);
      }
    },
  });
  await captureScreen('Result');
};

const createSessionTour = (age: number) => async (tour: Tour) => {
  const { page, locale, t, pressButton, captureScreen } = tour;
  const { child } = await api.family(age, {
    nickname: 'Номин',
    avatar: 'rabbit-face',
    locale,
  });
  await uploadHistory(child, age, age + 2);
  await tour.signInChild(child);
  await captureScreen(`Home at ${age}`, 'child.home.practise');
  await pressButton('child.home.practise');
  await captureScreen('Title');
  await tour.captureOpened('Paused', 'player.pause', 'player.resume');

  const onStep = createThinkingDelay(page, 30_000);
  await playUntil(page, {
    onStep,
    isDone: createVisibilityCheck(
      page.getByRole('img', { name: t('child.stars', { count: 3 }) }),
    ),
  });
  await captureScreen('Stars');
  await playUntil(page, {
    onStep,
    isDone: createVisibilityCheck(button(page, t('child.summary.stop'))),
  });
  await captureScreen('Summary');
  await page.context().setOffline(true);
  await pressButton('child.summary.stop');
  await captureScreen('Home, done and offline', 'child.home.offline');
};

export const placementTours = [4, 12].map(createPlacementTour);
export const sessionTours = [4, 7, 13].map(createSessionTour);
