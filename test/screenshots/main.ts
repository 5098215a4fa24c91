import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { exercises, locales } from '@unaga/core';
import { compact, difference, groupBy, mapAsync, uniq } from 'es-toolkit';
import { z } from 'zod';
import { launchOptions, screenSizes } from '../support/chromium';
import startEverything from '../support/globalSetup';
import { captureExercises } from './exercises';
import { createRecorder, type Recorder } from './recorder';
import { listDeclaredRoutes } from './routes';
import { saveSheet } from './sheet';
import { startTour } from './tour';
import { tours } from './tours';

interface Sheet {
  name: string;
  /** Each one runs on a fresh page. */
  scenarios: ((recorder: Recorder) => Promise<void>)[];
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(screenSizes) },
    locale: { type: 'string', multiple: true, default: [...locales] },
    'text-scale': { type: 'string', default: '1' },
    'full-page': { type: 'boolean', default: false },
    levels: { type: 'string', default: '2,8,20' },
    seed: { type: 'string', default: '1' },
    story: { type: 'boolean', default: false },
  },
});
const validFilters = [
  'screens',
  'exercises',
  ...Object.keys(tours),
  ...exercises.flatMap(({ id, skillKey }) => [id, skillKey]),
];
const filters = z.enum(validFilters).array().parse(positionals);
const selectedLocales = z.enum(locales).array().parse(values.locale);
const recorderOptions = {
  sizes: z
    .enum(Object.keys(screenSizes))
    .array()
    .parse(values.size)
    .toSorted((a, b) => screenSizes[a].width - screenSizes[b].width),
  textScale: z.coerce.number().min(1).parse(values['text-scale']),
  fullPage: values['full-page'],
};

const isSelected = (...names: string[]) =>
  filters.length === 0 || names.some(name => filters.includes(name));

const screenSheets: Sheet[] = Object.entries(tours)
  .filter(([name]) => isSelected(name, 'screens'))
  .map(([name, tourFunctions]) => ({
    name: `screens/${name}`,
    scenarios: tourFunctions.map(
      runTour => async recorder => runTour(await startTour(recorder)),
    ),
  }));

const exerciseSheets: Sheet[] = Object.entries(
  groupBy(
    exercises.filter(({ id, skillKey }) =>
      isSelected(id, skillKey, 'exercises'),
    ),
    ({ id, skillKey }) => (values.story ? id : skillKey),
  ),
).map(([name, group]) => ({
  name: `exercises/${name}`,
  scenarios: [recorder => captureExercises(recorder, group, values)],
}));

function reportProblem(message: string) {
  console.error(`✖ ${message}`);
  process.exitCode = 1;
}

/** Saves one file for each size, and returns the captured route names. */
async function recordSheet({ name, scenarios }: Sheet, locale) {
  const { sizes, textScale } = recorderOptions;
  const shots = [];
  for (const runScenario of scenarios) {
    const recorder = await createRecorder(browser, {
      ...recorderOptions,
      locale,
    });
    await runScenario(recorder).catch(error =>
      recorder.problems.push(error.stack),
    );
    await recorder.page.close();
    shots.push(...recorder.shots);
    for (const problem of uniq(recorder.problems)) {
      reportProblem(`${name} (${locale}): ${problem}`);
    }
  }
  for (const size of sizes) {
    const parts = [name, size, locale, textScale !== 1 && `x${textScale}`];
    const path = `screenshots/${compact(parts).join('-')}.png`;
    await saveSheet(browser, path, shots, size);
  }
  return shots.flatMap(shot => shot.routes);
}

const stopServers = await startEverything();
const browser = await chromium.launch(launchOptions);
try {
  const jobs = [...screenSheets, ...exerciseSheets].flatMap(sheet =>
    selectedLocales.map(locale => ({ sheet, locale })),
  );
  const routesByJob = await mapAsync(
    jobs,
    ({ sheet, locale }) => recordSheet(sheet, locale),
    { concurrency: Math.max(availableParallelism() - 1, 1) },
  );
  const capturedRoutes = routesByJob.flat();
  if (isSelected('screens')) {
    for (const route of difference(listDeclaredRoutes(), capturedRoutes)) {
      reportProblem(`No tour captures the route ${route}`);
    }
  }
} finally {
  await browser.close();
  await stopServers();
}
