import { getWelcomeButton } from '../support/accounts';
import { openApp } from '../support/app';
import { holdClock, readSnapshot, openExercise } from '../support/player';
import { expect, test } from '../support/test';

const SAMPLE_COUNT = 4;
const SAMPLE_INTERVAL_MS = 100;
const FOAL_IDLE_INTERVAL_MS = 3200;

/** Samples the transforms below `locator` as the clock runs. Returns 1 if nothing moves, and `SAMPLE_COUNT` for continuous motion. */
async function countDistinctFrames(locator) {
  const frames = new Set();
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    await locator.page().clock.runFor(SAMPLE_INTERVAL_MS);
    frames.add(
      await locator
        .locator('div')
        .evaluateAll(views => views.map(view => view.style.transform).join()),
    );
  }
  return frames.size;
}

for (const [reducedMotion, behaviour, expectedFrameCount] of [
  ['no-preference', 'moves', SAMPLE_COUNT],
  ['reduce', 'stands still', 1],
]) {
  test(`the foal ${behaviour} when reduced motion is "${reducedMotion}"`, async ({
    newPhone,
  }) => {
    const page = await newPhone({ reducedMotion });
    await holdClock(page);
    await openApp(page);
    await getWelcomeButton(page).waitFor();
    await readSnapshot(page);
    await page.clock.runFor(FOAL_IDLE_INTERVAL_MS);

    expect(await countDistinctFrames(page.getByRole('main'))).toBe(
      expectedFrameCount,
    );
  });
}

for (const [exercise, movingPhase] of [
  ['follow_the_lamb', 'roam'],
  ['archer', 'approach'],
]) {
  test(`${exercise} keeps moving under reduced motion`, async ({
    newPhone,
  }) => {
    const page = await newPhone({ reducedMotion: 'reduce' });
    await holdClock(page);
    await openExercise(page, { exercise, level: 3, band: 'middle' });
    await page.clock.fastForward((await readSnapshot(page)).phase.ms);
    expect((await readSnapshot(page)).phase.name).toBe(movingPhase);

    expect(await countDistinctFrames(page.getByTestId(/^trial\//))).toBe(
      SAMPLE_COUNT,
    );
  });
}
