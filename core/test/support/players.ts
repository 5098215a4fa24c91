import {
  isTrialOver,
  itemResults,
  type Exercise,
  type Phase,
  type Random,
  type Tap,
  type Trial,
  type Verdict,
} from '@unaga/core';
import { range, sumBy } from 'es-toolkit';

/** A player who cannot see the screen: when to start tapping, if at all, and where. */
export interface BlindPlayer {
  start(open: Phase[], random: Random): number | null;
  aim(targets: string[], random: Random): string;
}

const UNTIMED_MS = 3000;
/** More taps than any board allows. */
const MOST_TAPS = 400;

function atAnyMoment(open: Phase[], random: Random) {
  let moment = random.real(
    0,
    sumBy(open, phase => phase.ms ?? UNTIMED_MS),
  );
  return open.findIndex(phase => (moment -= phase.ms ?? UNTIMED_MS) <= 0);
}

const anywhere = (targets: string[], random: Random) => random.pick(targets);

const tapping = (share: number): BlindPlayer => ({
  start: (open, random) =>
    random.chance(share) ? atAnyMoment(open, random) : null,
  aim: anywhere,
});

export const blindPlayers = {
  random: tapping(1),
  mostly: tapping(0.75),
  halfTheTime: tapping(0.5),
  always: { start: () => 0, aim: anywhere },
  never: { start: () => null, aim: anywhere },
  firstPlace: { start: atAnyMoment, aim: targets => targets[0] },
  middlePlace: {
    start: atAnyMoment,
    aim: targets => targets[Math.floor(targets.length / 2)],
  },
  lastPlace: {
    start: atAnyMoment,
    aim: targets => targets[targets.length - 1],
  },
} satisfies Record<string, BlindPlayer>;

/** Plays through the real judge. A question that waits for ever is tapped in the end, even by a player who would rather not. */
export function playBlind(
  exercise: Exercise,
  question: unknown,
  player: BlindPlayer,
  random: Random,
) {
  const phases = exercise.phases(question);
  const open = phases.filter(phase => phase.open);
  const waits = phases.at(-1)?.ms === undefined;
  const start =
    player.start(open, random) ?? (waits ? open.length - 1 : open.length);
  const taps: Tap[] = [];

  for (const phase of open.slice(start)) {
    while (taps.length < MOST_TAPS) {
      const targets = exercise.targets(question, taps);
      if (targets.length === 0) {
        break;
      }
      taps.push({ target: player.aim(targets, random), phase: phase.name });
      const verdict = exercise.judge(question, taps, false);
      if (verdict) {
        return { verdict, taps };
      }
    }
  }

  const verdict = waits ? null : exercise.judge(question, taps, true);
  if (!verdict) {
    throw new Error(`${exercise.id} gave no verdict after ${taps.length} taps`);
  }
  return { verdict, taps };
}

export function playTrialBlind(
  exercise: Exercise,
  trial: Trial,
  player: BlindPlayer,
  random: Random,
) {
  const verdicts: Verdict[] = [];
  while (!isTrialOver(trial, verdicts)) {
    verdicts.push(
      playBlind(exercise, trial.questions[verdicts.length], player, random)
        .verdict,
    );
  }
  return itemResults(trial, verdicts);
}

export function blindPassRate(
  exercise: Exercise,
  trials: Trial[],
  player: BlindPlayer,
  random: Random,
) {
  const results = trials.flatMap(trial =>
    playTrialBlind(exercise, trial, player, random),
  );
  return results.filter(Boolean).length / results.length;
}

/** Taps that the judge calls wrong. */
export function wrongTaps(
  exercise: Exercise,
  question: unknown,
  random: Random,
) {
  for (const player of [
    ...range(200).map(() => blindPlayers.random),
    blindPlayers.never,
  ]) {
    const { verdict, taps } = playBlind(exercise, question, player, random);
    if (verdict === 'wrong') {
      return taps;
    }
  }
  throw new Error(`A question of ${exercise.id} cannot be got wrong`);
}
