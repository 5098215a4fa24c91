import type { Page } from '@playwright/test';
import { createRandom, exerciseById, pace } from '@unaga/core';
import { memoize } from 'es-toolkit';
import { wrongTaps } from '../../core/test/support/players';

/** Stops the page's clock, so that time passes only when a test says so. Call it before the page loads. */
export async function holdClock(page: Page, time = new Date()) {
  await page.clock.install({ time: time.getTime() - 60_000 });
  await page.clock.pauseAt(time);
}

const trialNamed = memoize((name: string) => {
  const [exerciseId, level, seed, purpose] = name.split('/');
  return exerciseById(exerciseId).generate(
    Number(level),
    Number(seed),
    purpose,
  );
});

/** Lets React finish its work, then reads which trial is on screen and where its targets are. */
export async function readSnapshot(page: Page) {
  const seen = await page.evaluate(async () => {
    const { port1, port2 } = new MessageChannel();
    for (let task = 0; task < 8; task++) {
      await new Promise(resolve => {
        port1.onmessage = resolve;
        port2.postMessage(null);
      });
    }
    const stage = document.querySelector<HTMLElement>(
      '[data-testid^="trial/"]',
    );
    const targets = [
      ...document.querySelectorAll<HTMLElement>('[data-testid^="target/"]'),
    ].map(target => ({
      name: target.dataset.testid.slice('target/'.length),
      open: target.ariaDisabled !== 'true',
      ...target.getBoundingClientRect().toJSON(),
    }));
    return stage?.checkVisibility()
      ? { id: stage.dataset.testid, targets }
      : null;
  });
  if (!seen) {
    return null;
  }

  const parts = seen.id.split('/');
  const [who, questionIndex, step, phaseIndex, tapCount] = parts.slice(5);
  const trial = trialNamed(parts.slice(1, 5).join('/'));
  const exercise = exerciseById(trial.exerciseId);
  const question = trial.questions[Number(questionIndex)];
  return {
    exercise,
    trial,
    question,
    questionIndex: Number(questionIndex),
    demonstrating: who === 'foal',
    step,
    phase:
      step === 'asking' ? exercise.phases(question)[Number(phaseIndex)] : null,
    tapCount: Number(tapCount),
    targets: seen.targets,
  };
}

export type TrialSnapshot = NonNullable<
  Awaited<ReturnType<typeof readSnapshot>>
>;

export function centreOf({ targets, exercise }: TrialSnapshot, name: string) {
  const target = targets.find(candidate => candidate.name === name);
  if (!target) {
    throw new Error(`${exercise.id} does not draw the target "${name}"`);
  }
  return { x: target.x + target.width / 2, y: target.y + target.height / 2 };
}

/** Does the one next thing that a child would: a touch on the screen, or a wait. */
export async function playStep(
  page: Page,
  snapshot: TrialSnapshot | null,
  right = true,
) {
  if (!snapshot?.phase || snapshot.demonstrating) {
    await page.clock.fastForward(1000);
    return;
  }
  const { exercise, trial, question, phase, tapCount } = snapshot;
  const taps = right
    ? exercise.solve(question)
    : wrongTaps(exercise, question, createRandom(trial.seed));
  const tap = taps[tapCount];

  if (tap?.phase === phase.name) {
    const waited =
      tapCount === 0 && exercise.phases(question)[0].name !== phase.name;
    await page.clock.fastForward(waited ? 20 : pace.SETTLE_MS);
    const { x, y } = centreOf(snapshot, tap.target);
    // The session can end while the clock advances, and the tap would then hit the next screen.
    if (await page.getByTestId(/^trial\//).isVisible()) {
      await page.touchscreen.tap(x, y);
    }
  } else {
    if (trial.purpose === 'placement' && !right && taps.length === 0) {
      // A touch outside every target distinguishes a miss from an absence.
      await page.touchscreen.tap(1, 1);
    }
    await page.clock.fastForward(Math.ceil(phase.ms));
  }
}

/** Plays the trial on screen to its end, and returns it. `onStep` sees every step on the way. */
export async function playTrial(
  page: Page,
  right: boolean,
  onStep = async (_: TrialSnapshot) => {},
) {
  let snapshot = await readSnapshot(page);
  const { trial } = snapshot;
  for (let steps = 0; snapshot?.trial === trial; steps++) {
    if (steps > 600) {
      throw new Error(
        `${trial.exerciseId} is stuck at question ${snapshot.questionIndex}, ${snapshot.step}`,
      );
    }
    await onStep(snapshot);
    await playStep(page, snapshot, right);
    snapshot = await readSnapshot(page);
  }
  return trial;
}

export async function openExercise(
  page: Page,
  query: Record<string, string | number>,
) {
  await page.goto(`gallery.html?${new URLSearchParams(query)}`);
  await page.getByTestId(/^trial\//).waitFor();
}
