import {
  addDays,
  bySkill,
  createRandom,
  isTrialOver,
  itemResults,
  skillKeys,
  type Random,
} from '@unaga/core';
import { groupBy, mapValues, meanBy, range } from 'es-toolkit';
import { chanceOfKnowing } from '../../dev/sample/learner';
import { simulatedDevice } from '../../dev/sample/simulatedDevice';
import { blockOpeningMs } from './pace';
import { chanceOfItem, type MeasuredTrial, type TrialSource } from './trials';

export const FIRST_MONDAY = '2027-01-04';
export const WEEKS = 12;
const MISSED_DAYS = 0.25;

const bands = [
  { ages: [3, 5], trueLevels: [1, 6] },
  { ages: [6, 9], trueLevels: [3, 11] },
  { ages: [10, 15], trueLevels: [6, 16] },
];

function share() {
  let [hits, cases] = [0, 0];
  return {
    note(hit: boolean) {
      hits += Number(hit);
      cases++;
    },
    value: () => (cases > 0 ? hits / cases : null),
  };
}

/** The child knows each question with the given chance, and otherwise guesses. */
function play(
  { trial, guesses, times }: MeasuredTrial,
  knowing: number,
  random: Random,
) {
  const verdicts = [];
  let ms = 0;
  while (!isTrialOver(trial, verdicts)) {
    const verdict = random.chance(
      knowing + (1 - knowing) * guesses[verdicts.length],
    )
      ? 'right'
      : 'wrong';
    ms += times[verdicts.length][verdict];
    verdicts.push(verdict);
  }
  return { results: itemResults(trial, verdicts), ms };
}

export function simulateChildren(
  trialsFor: TrialSource,
  children: number,
  seed: number,
) {
  const random = createRandom(seed);
  const blocks = [];
  const shares = {
    tooHardEarly: share(),
    inBand: share(),
    inBandShort: share(),
    shortExercises: share(),
    weeksCovered: share(),
  };

  function simulateChild({ ages, trueLevels }) {
    const trueLevel = bySkill(() => random.real(...trueLevels));
    const timesPlayed = bySkill(() => 0);
    const ownBlocks = {};
    const thisWeek = new Set();

    function placementItem(exercise, level) {
      const knowing = chanceOfKnowing(trueLevel[exercise.skillKey], level);
      const { results, ms } = play(
        random.pick(trialsFor(exercise, level, 'placement')),
        knowing,
        random,
      );
      ownBlocks[exercise.skillKey] ??= {
        id: exercise.id,
        ms: blockOpeningMs(
          exercise,
          exercise.generate(level, random.seed(), 'lesson'),
        ),
      };
      ownBlocks[exercise.skillKey].ms += ms;
      return results[0];
    }

    function timeBox(exercise, level, boxMs) {
      const knowing = chanceOfKnowing(trueLevel[exercise.skillKey], level);
      const trials = trialsFor(exercise, level, 'practice');
      const box = { results: [], ms: 0 };
      let expectedRight = 0;
      do {
        const measured = random.pick(trials);
        const { results, ms } = play(measured, knowing, random);
        box.results.push(...results);
        box.ms += ms;
        for (const item of measured.trial.items) {
          expectedRight += chanceOfItem(item, measured.guesses, knowing);
        }
      } while (box.ms < boxMs);

      const nth = ++timesPlayed[exercise.skillKey];
      if (nth <= 10) {
        shares.tooHardEarly.note(knowing < 0.4);
      } else if (nth > 20) {
        const accuracy = expectedRight / box.results.length;
        const short = box.results.length < 10;
        shares.shortExercises.note(short);
        shares[short ? 'inBandShort' : 'inBand'].note(
          accuracy >= 0.6 && accuracy <= 0.9,
        );
      }
      thisWeek.add(exercise.skillKey);
      return box;
    }

    let ids = 0;
    const device = simulatedDevice(
      random.int(...ages),
      { placementItem, timeBox },
      () => String(ids++),
    );
    device.takeTest(FIRST_MONDAY);
    for (const skill of skillKeys) {
      blocks.push({
        ...ownBlocks[skill],
        error: Math.abs(
          device.practice().progress.skills[skill].level - trueLevel[skill],
        ),
      });
    }

    for (const week of range(WEEKS)) {
      thisWeek.clear();
      let fullPlans = 0;
      for (const weekday of range(7).filter(
        () => !random.chance(MISSED_DAYS),
      )) {
        fullPlans += Number(
          device.playDay(addDays(FIRST_MONDAY, 7 * week + weekday)),
        );
      }
      if (fullPlans >= 2) {
        shares.weeksCovered.note(thisWeek.size === skillKeys.length);
      }
    }
  }

  range(children).forEach(child => simulateChild(bands[child % bands.length]));

  const placementOf = some => ({
    placementError: meanBy(some, ({ error }) => error),
    misplaced: meanBy(some, ({ error }) => Number(error >= 4)),
    blockSeconds: meanBy(some, ({ ms }) => ms / 1000),
  });
  return {
    figures: {
      ...placementOf(blocks),
      ...mapValues(shares, ({ value }) => value()),
    },
    blocks: mapValues(
      groupBy(blocks, ({ id }) => id),
      placementOf,
    ),
  };
}
