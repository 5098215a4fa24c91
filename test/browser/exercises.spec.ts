import { exercises, leastTouchSize } from '@unaga/core';
import { flattenObject } from 'es-toolkit';
import { screenSizes } from '../support/chromium';
import { holdClock, openExercise, playTrial } from '../support/player';
import { expect, test } from '../support/test';
import { preventOrphan, translations } from '../support/words';

// The smallest phone, less its status bar.
const smallest = { width: 320, height: 568 - 24 };
const ROUNDING = 1;

function layoutFaults({ targets, trial }, screen) {
  const least = leastTouchSize(trial.level, targets.length);
  const open = targets.filter(target => target.open);
  const overlap = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) >
      ROUNDING &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) >
      ROUNDING;

  return open.flatMap((target, index) =>
    [
      Math.min(target.width, target.height) < least - ROUNDING &&
        `is ${target.width}×${target.height}, under ${least}`,
      Math.min(
        target.left,
        target.top,
        screen.width - target.right,
        screen.height - target.bottom,
      ) < -ROUNDING && 'leaves the screen',
      open.slice(index + 1).some(other => overlap(target, other)) &&
        'overlaps another',
    ]
      .filter(Boolean)
      .map(fault => `At level ${trial.level}, target ${target.name} ${fault}`),
  );
}

for (const exercise of exercises) {
  test(`${exercise.id} plays right and wrong, and fits small and large screens`, async ({
    page,
  }) => {
    await holdClock(page);
    const youngest = exercise.minAge < 6 ? 'little' : 'middle';

    for (const level of [2, 20]) {
      await page.setViewportSize(smallest);
      await openExercise(page, {
        exercise: exercise.id,
        level,
        band: youngest,
        locale: 'mn',
      });
      let scored = '';

      for (const [right, screen] of [
        [true, smallest],
        [false, screenSizes.tablet],
      ]) {
        await page.setViewportSize(screen);
        await expect(page.getByTestId(/^trial\//)).toHaveCSS(
          'width',
          `${screen.width}px`,
        );

        const trial = await playTrial(page, right, async snapshot => {
          if (snapshot.tapCount === 0) {
            expect(layoutFaults(snapshot, screen)).toEqual([]);
          }
          if (youngest === 'little' && snapshot.questionIndex === 0) {
            const drawn = await page.evaluate(() => ({
              text: document.body.textContent,
              deadline:
                document.querySelector('[data-testid="deadline"]') !== null,
            }));
            expect(drawn).toEqual({
              text: expect.not.stringMatching(/[\p{L}\p{N}]/u),
              deadline: false,
            });
          }
        });
        scored += String(Number(right)).repeat(trial.items.length);
        await expect(page.locator('body')).toHaveAttribute(
          'data-scored',
          scored,
        );
      }
    }
  });
}

test('every prompt fits its bubble on the smallest phone', async ({ page }) => {
  await holdClock(page);
  await page.setViewportSize(smallest);
  const prompts = Object.values(translations).flatMap(({ exercises: words }) =>
    Object.entries(flattenObject(words)).flatMap(([key, text]) =>
      /\.say\..*prompt/i.test(key) ? [preventOrphan(text)] : [],
    ),
  );
  expect(prompts.length).toBeGreaterThanOrEqual(2 * exercises.length);

  await openExercise(page, { exercise: exercises[0].id, band: 'middle' });
  const clipped = await page.getByTestId('prompt').evaluate(
    (line, texts) =>
      texts.filter(text => {
        line.textContent = text;
        return line.scrollHeight > line.clientHeight + 4;
      }),
    prompts,
  );
  expect(clipped).toEqual([]);
});
