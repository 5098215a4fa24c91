import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { exerciseById, exercises } from '@unaga/core';
import { groupBy } from 'es-toolkit';
import { launchOptions, screenSizes } from '../support/chromium';
import { holdClock } from '../support/player';
import { servePreview } from '../support/preview';
import { shootExercise } from './exercises';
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
const chosen =
  positionals.length > 0 ? positionals.map(exerciseById) : exercises;

const preview = await servePreview();
const browser = await chromium.launch(launchOptions);
try {
  const sheets = groupBy(chosen, exercise =>
    options.story ? exercise.id : exercise.skillKey,
  );
  for (const [name, onSheet] of Object.entries(sheets)) {
    const page = await browser.newPage({
      baseURL: preview.url,
      viewport: screenSizes[size],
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
    await saveSheet(
      browser,
      `exercises/${name}-${size}-${options.locale}`,
      shots,
      6,
    );
  }
} finally {
  await browser.close();
  await preview.stop();
}
