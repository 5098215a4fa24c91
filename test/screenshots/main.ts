import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { exerciseById, exercises } from '@unaga/core';
import { groupBy } from 'es-toolkit';
import { launchOptions, screenSizes } from '../support/chromium';
import startEverything from '../support/globalSetup';
import { holdClock } from '../support/player';
import { shootExercise } from './exercises';
import { startTour, tours } from './screens';
import { saveSheet } from './sheet';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    levels: { type: 'string', default: '2,8,20' },
    size: { type: 'string', default: 'small' },
    locale: { type: 'string', default: 'en' },
    seed: { type: 'string', default: '1' },
    story: { type: 'boolean', default: false },
  },
});
const { levels, size, ...options } = values;
const isWanted = (...names: string[]) =>
  positionals.length === 0 || names.some(name => positionals.includes(name));
const viewport = screenSizes[size];
const suffix = `${size}-${options.locale}`;

const stop = await startEverything();
const browser = await chromium.launch(launchOptions);
try {
  for (const [name, walks] of Object.entries(tours).filter(([tour]) =>
    isWanted(tour, 'screens'),
  )) {
    const shots = [];
    for (const walk of walks) {
      const tour = await startTour(browser, viewport, options.locale);
      await walk(tour);
      await tour.page.close();
      shots.push(...tour.shots);
    }
    await saveSheet(browser, `screens/${name}-${suffix}`, shots, 6);
  }

  const chosen = exercises.filter(({ id, skillKey }) =>
    isWanted(id, skillKey, 'exercises'),
  );
  const sheets = groupBy(chosen, exercise =>
    options.story ? exercise.id : exercise.skillKey,
  );
  for (const [name, onSheet] of Object.entries(sheets)) {
    const page = await browser.newPage({
      baseURL: process.env.PREVIEW_URL,
      viewport,
      hasTouch: true,
    });
    page.on('pageerror', error => console.error(error));
    await holdClock(page);
    const shots = [];
    for (const exercise of onSheet) {
      for (const level of levels.split(',')) {
        shots.push(
          ...(await shootExercise(page, exercise, Number(level), options)),
        );
      }
    }
    await page.close();
    await saveSheet(browser, `exercises/${name}-${suffix}`, shots, 6);
  }
} finally {
  await browser.close();
  await stop();
}
