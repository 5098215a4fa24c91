import { pace } from '@unaga/core';
import { button } from '../support/app';
import {
  playStep,
  centreOf,
  holdClock,
  readSnapshot,
  openExercise,
  playTrial,
} from '../support/player';
import { expect, test } from '../support/test';

const scored = page => page.locator('body').getAttribute('data-scored');
const answerOf = ({ exercise, question }) => exercise.solve(question)[0].target;
const foilOf = snapshot =>
  snapshot.targets.find(({ name }) => name !== answerOf(snapshot)).name;

async function tap(page, snapshot, target) {
  const { x, y } = centreOf(snapshot, target);
  await page.touchscreen.tap(x, y);
}

async function openSettled(page, query) {
  await holdClock(page);
  await openExercise(page, query);
  await readSnapshot(page);
  await page.clock.fastForward(pace.SETTLE_MS);
  return readSnapshot(page);
}

async function actUntil(page, reached, right = true) {
  let snapshot = await readSnapshot(page);
  while (!reached(snapshot)) {
    await playStep(page, snapshot, right);
    snapshot = await readSnapshot(page);
  }
  return snapshot;
}

test('a burst of taps scores once, and none reaches the next item', async ({
  page,
}) => {
  const first = await openSettled(page, { exercise: 'odd_one_out' });
  for (const target of [
    answerOf(first),
    answerOf(first),
    foilOf(first),
    answerOf(first),
  ]) {
    await tap(page, first, target);
    await page.clock.fastForward(150);
  }
  const next = await actUntil(page, ({ trial }) => trial !== first.trial);
  await tap(page, first, answerOf(first));

  expect(await readSnapshot(page)).toMatchObject({
    trial: next.trial,
    step: 'asking',
    tapCount: 0,
  });
  expect(await scored(page)).toBe('1');
});

test('two fingers count as one touch, and a finger left down answers nothing more', async ({
  page,
}) => {
  await openSettled(page, { exercise: 'stepping_stones' });
  const snapshot = await actUntil(page, ({ phase }) => phase.open);
  const touchPoints = snapshot.exercise
    .solve(snapshot.question)
    .map(({ target }, id) => ({ id, ...centreOf(snapshot, target) }));
  const screen = await page.context().newCDPSession(page);

  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints,
  });
  await page.clock.fastForward(2000);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  expect(await readSnapshot(page)).toMatchObject({
    step: 'asking',
    tapCount: 1,
  });
});

test('a tap while the path is being shown is ignored', async ({ page }) => {
  const snapshot = await openSettled(page, { exercise: 'stepping_stones' });
  await tap(page, snapshot, foilOf(snapshot));
  await playTrial(page, true);
  expect(await scored(page)).toBe('1');
});

test('a tap on the horse’s track counts as a tap on its drum', async ({
  page,
}) => {
  await openSettled(page, { exercise: 'watch_the_horse' });
  const leap = await actUntil(page, ({ phase }) => phase.name === 'answer');
  const [drum] = leap.targets;
  await page.touchscreen.tap(drum.x - drum.width / 2, drum.y + drum.height / 2);
  await readSnapshot(page);
  expect(await scored(page)).toBe('1');
});

test('one question’s deadline does not end the next', async ({ page }) => {
  await openSettled(page, { exercise: 'sheep_not_wolf', level: 1 });
  const second = await actUntil(
    page,
    ({ questionIndex, phase }) => questionIndex === 1 && phase?.open,
  );
  await page.clock.fastForward(second.phase.ms - 1);
  expect((await readSnapshot(page)).step).toBe('asking');
  await page.clock.fastForward(1);
  expect((await readSnapshot(page)).step).toBe('judged');
});

test('a lesson is shown, then tried unscored, and the foal helps after three misses', async ({
  page,
}) => {
  const shown = await openSettled(page, {
    exercise: 'odd_one_out',
    lesson: 'yes',
  });
  await tap(page, shown, foilOf(shown));
  expect(await readSnapshot(page)).toMatchObject({
    demonstrating: true,
    tapCount: 0,
  });

  const turns = [];
  for (const right of [
    true,
    false,
    true,
    true,
    false,
    false,
    false,
    true,
    true,
  ]) {
    const { demonstrating, trial } = await readSnapshot(page);
    turns.push(demonstrating ? 'foal' : trial.purpose);
    await playTrial(page, right);
  }
  expect(turns.join(' ')).toBe(
    'foal lesson lesson lesson practice practice practice foal practice',
  );
  expect(await scored(page)).toBe('0001');
});

test('a teenager can skip the demonstration', async ({ page }) => {
  await openSettled(page, { exercise: 'marmot', lesson: 'yes', band: 'teen' });
  await page.getByRole('button', { name: /Skip/ }).click();
  expect(await readSnapshot(page)).toMatchObject({
    demonstrating: false,
    trial: { purpose: 'lesson' },
  });
});

test('a muted reader is shown the lesson line after the demonstration', async ({
  page,
}) => {
  await openSettled(page, {
    exercise: 'quick_twin',
    lesson: 'yes',
    band: 'teen',
  });
  for (const name of ['Pause', 'Turn sound off', 'Keep going']) {
    await button(page, name).click();
  }
  await actUntil(page, ({ step }) => step === 'over');
  await page.getByText('One picture is on both rugs.').click();
  expect((await readSnapshot(page)).demonstrating).toBe(false);
});

test('a test looks the same after a right and a wrong answer, and shows no solution', async ({
  page,
}) => {
  await openSettled(page, { exercise: 'odd_one_out', purpose: 'placement' });
  const steps = new Set();
  const drawings = new Set();
  for (const right of [true, false]) {
    await playTrial(page, right, async ({ step }) => {
      steps.add(step);
      if (step === 'judged') {
        drawings.add(await page.locator('svg').count());
      }
    });
  }
  expect([[...steps], drawings.size, await scored(page)]).toEqual([
    ['asking', 'judged'],
    1,
    '10',
  ]);
});

test('tapping a wolf in a test leaves the gate closed', async ({ page }) => {
  await openSettled(page, { exercise: 'sheep_not_wolf', purpose: 'placement' });
  const readStagePaths = () =>
    page
      .getByTestId(/^trial\//)
      .locator('path')
      .evaluateAll(paths => paths.map(path => path.getAttribute('d')));
  const snapshot = await actUntil(
    page,
    ({ question, phase }) => question.wolf && phase?.open,
  );
  const pathsBeforeTap = await readStagePaths();

  await playStep(page, snapshot, false);

  expect(await readSnapshot(page)).toMatchObject({
    step: 'judged',
    tapCount: 1,
  });
  expect(await readStagePaths()).toEqual(
    expect.arrayContaining(pathsBeforeTap),
  );
});

for (const exercise of ['marmot', 'sheep_not_wolf']) {
  test(`a test of ${exercise} pauses at the second untouched timeout, and does not score it`, async ({
    page,
  }) => {
    let snapshot = await openSettled(page, {
      exercise,
      purpose: 'placement',
      level: 5,
    });
    while (snapshot) {
      await page.clock.fastForward(500);
      snapshot = await readSnapshot(page);
    }
    expect(await scored(page)).toBe('0');

    await button(page, 'Keep going').click();
    await playTrial(page, true);
    expect(await scored(page)).toBe('01');
  });
}

test('a test scores every timeout of a child who touches the screen', async ({
  page,
}) => {
  await openSettled(page, {
    exercise: 'marmot',
    purpose: 'placement',
    level: 5,
  });
  while ((await scored(page)) !== '000') {
    await page.touchscreen.tap(1, 1);
    await page.clock.fastForward(5000);
    expect(await readSnapshot(page)).not.toBeNull();
  }
});

test('a pause hides the item, keeps a puzzle as it stands, and deals a memory item afresh', async ({
  page,
}) => {
  await holdClock(page);
  for (const [exercise, kept] of [
    ['towers', true],
    ['stepping_stones', false],
  ]) {
    await openExercise(page, { exercise, level: 5 });
    const before = await actUntil(page, ({ tapCount }) => tapCount === 2);
    await button(page, 'Pause').click();
    expect(await readSnapshot(page)).toBeNull();
    await button(page, 'Keep going').click();

    const after = await readSnapshot(page);
    expect([after.trial === before.trial, after.tapCount]).toEqual([
      kept,
      kept ? 2 : 0,
    ]);
    expect(await scored(page)).toBeNull();
  }
});

test('play pauses after a minute without a touch, or two in a puzzle', async ({
  page,
}) => {
  await holdClock(page);
  for (const [exercise, limitMs] of [
    ['stepping_stones', 60_000],
    ['towers', 120_000],
  ]) {
    await openExercise(page, { exercise });
    await readSnapshot(page);
    await page.clock.fastForward(limitMs - 1);
    expect(await readSnapshot(page)).not.toBeNull();
    await page.clock.fastForward(1);
    await expect(button(page, 'Keep going')).toBeVisible();
  }
});

test('a lesson’s demonstration does not count as idle time', async ({
  page,
}) => {
  await openSettled(page, { exercise: 'stepping_stones', lesson: 'yes' });
  await actUntil(page, ({ demonstrating }) => !demonstrating);
  await page.clock.fastForward(59_000);
  expect(await readSnapshot(page)).not.toBeNull();
});

test('lines never overlap, can be heard again, and stop on pause', async ({
  page,
}) => {
  // Clips that never end by themselves show whether the player ends them.
  await page.addInitScript(() => {
    window.spoken = [];
    const { play } = window.HTMLMediaElement.prototype;
    window.HTMLMediaElement.prototype.play = function () {
      if (this.src.includes('/mn_')) {
        window.spoken.push(Object.assign(this, { loop: true }));
      }
      return play.call(this);
    };
  });
  const sounding = () =>
    page.evaluate(() =>
      window.spoken
        .filter(clip => !clip.paused)
        .map(clip => clip.src.match(/say_([a-z_]+)/)[1]),
    );

  await openSettled(page, {
    exercise: 'odd_one_out',
    lesson: 'yes',
    locale: 'mn',
  });
  for (const lines of [['lesson'], ['your_turn'], []]) {
    await expect.poll(sounding).toEqual(lines);
    await playTrial(page, true);
  }
  await expect.poll(sounding).toEqual(['prompt']);
  await button(page, 'Дахин сонсох').click();
  await expect.poll(sounding).toEqual(['lesson']);
  await playTrial(page, true);
  await expect.poll(sounding).toEqual([]);

  await button(page, 'Дахин сонсох').click();
  await button(page, 'Түр зогсоох').click();
  await expect.poll(sounding).toEqual([]);
});
