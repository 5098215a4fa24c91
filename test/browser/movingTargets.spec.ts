import { PEEK_MS } from '@unaga/core/exercises/working-memory/peekOnce';
import {
  act,
  centreOf,
  holdClock,
  look,
  openExercise,
} from '../support/player';
import { expect, test } from '../support/test';

test('no touch counts while the targets move to new places', async ({
  page,
}) => {
  await holdClock(page);
  await openExercise(page, { exercise: 'peek_once', level: 5, band: 'middle' });
  await act(page, await look(page));
  const { x, y } = centreOf(await look(page), '0');

  const counted = [];
  for (const waitMs of [0, PEEK_MS - 100, 100]) {
    await page.clock.fastForward(waitMs);
    await page.touchscreen.tap(x, y);
    counted.push((await look(page)).tapCount);
  }
  expect(counted).toEqual([1, 1, 2]);
});
