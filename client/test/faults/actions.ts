import { randomUUID } from 'node:crypto';
import {
  answerExercise,
  answerTest,
  currentBlock,
  currentExercise,
  elapse,
  endExercise,
  placementBlock,
  setRunning,
  startPlaying,
  startTest,
} from '@unaga/core';
import { chat } from '../../src/store/chat';

export const CHILD_AGE = 7;
export const TARGET_MINUTES = 15;

/**
 * What the users did, recorded before the app saves or sends it.
 * An entry is `saved` once the app has outlived its write. Any other may arrive once or not at all.
 */
export const createHistory = () => ({
  attempts: [],
  sessions: new Map(),
  messages: [],
});

export const applyRule = (device, rule, ...inputs) =>
  device
    .getPracticeController()
    .apply((practice, moment) => rule(practice, ...inputs, moment));

/** The reaction time identifies the attempt, so one that is stored under two ids is detected. */
async function submitAnswers(history, device, rule, results, details) {
  const attempt = {
    ...details,
    device,
    reactionMs: 1000 + history.attempts.length,
    correct: results.filter(Boolean).length,
    total: results.length,
    playedAtMs: device.getTime().getTime() - device.clockOffsetMs,
  };
  history.attempts.push(attempt);
  applyRule(device, rule, { results, reactionMs: attempt.reactionMs });
  attempt.saved = await device.waitForSaves();
  return attempt.saved;
}

/** Returns false if the app was killed. */
async function finishPlacement(history, device, results) {
  while (!device.getPractice().progress.skills) {
    applyRule(device, startTest, CHILD_AGE);
    const { record } = device.getPractice().test;
    const { skillKey, placedLevel: level } = placementBlock(
      { age: CHILD_AGE, answers: [...record.answers, ...results] },
      currentBlock(record),
    );
    const details = { isPlacement: true, skillKey, level };
    if (!(await submitAnswers(history, device, answerTest, results, details))) {
      return false;
    }
  }
  return true;
}

/** Returns false if the app was killed or the day has no time left. */
async function playExercise(history, device, { results, seconds }) {
  applyRule(device, startPlaying, {
    age: CHILD_AGE,
    targetMin: TARGET_MINUTES,
  });
  const { session, progress } = device.getPractice();
  if (!session?.running) {
    return false;
  }
  const recordedSession = history.sessions.get(session.id) ?? {
    device,
    startedAtMs: device.getTime().getTime() - device.clockOffsetMs,
    savedSeconds: 0,
    playedSeconds: 0,
  };
  history.sessions.set(session.id, recordedSession);

  const { skillKey } = currentExercise(session);
  const { level } = progress.skills[skillKey];
  const details = { isPlacement: false, skillKey, level };
  if (
    !(await submitAnswers(history, device, answerExercise, results, details))
  ) {
    return false;
  }

  applyRule(device, elapse, seconds * 1000);
  const addedSeconds =
    (device.getPractice().session.activeMs - session.activeMs) / 1000;
  recordedSession.playedSeconds += addedSeconds;
  applyRule(device, endExercise);
  applyRule(device, setRunning, false);
  const saved = await device.waitForSaves();
  recordedSession.savedSeconds += saved ? addedSeconds : 0;
  return saved;
}

export async function play(history, device, { exercises }) {
  let canContinue = await finishPlacement(
    history,
    device,
    exercises[0].results,
  );
  for (const exercise of exercises) {
    canContinue &&= await playExercise(history, device, exercise);
  }
}

/** After a restart, ends an exercise whose answers were saved. */
export async function finishInterruptedExercise(device) {
  if (
    device.getPracticeController() &&
    device.getPractice().session?.tally.total > 0
  ) {
    applyRule(device, endExercise);
    await device.waitForSaves();
  }
}

export async function sendMessage(history, device) {
  const message = { device, body: `Сайн уу ${history.messages.length}` };
  history.messages.push(message);
  device.app.store.dispatch(
    chat.actions.queued({ id: randomUUID(), body: message.body }),
  );
  message.saved = await device.waitForSaves();
}

export function resendFailedMessages(device) {
  device
    .getState()
    .chat.own.outbox.filter(({ status }) => status === 'failed')
    .forEach(message =>
      device.app.store.dispatch(chat.actions.queued(message)),
    );
}
