import { PEEK_MS } from '@unaga/core/exercises/working-memory/peekOnce';
import {
  playStep,
  centreOf,
  holdClock,
  readSnapshot,
  openExercise,
} from '../support/player';
import { expect, test } from '../support/test';

test('no touch counts while the targets move to new places', async ({
  page,
}) => {
  await holdClock(page);
  await openExercise(page, { exercise: 'peek_once', level: 5, band: 'middle' });
  await playStep(page, await readSnapshot(page));
  const { x, y } = centreOf(await readSnapshot(page), '0');

  const counted = [];
  for (const waitMs of [0, PEEK_MS - 100, 100]) {
    await page.clock.fastForward(waitMs);
    await page.touchscreen.tap(x, y);
    counted.push((await readSnapshot(page)).tapCount);
  }
  expect(counted).toEqual([1, 1, 2]);
});
