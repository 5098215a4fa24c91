import { addDays, createRandom } from '@unaga/core';
import { mapValues, pick, range, sumBy } from 'es-toolkit';
import { blindPlayers, playTrialBlind } from '../../core/test/support/players';
import { simulatedDevice } from '../../dev/sample/simulatedDevice';
import { FIRST_MONDAY, WEEKS } from './children';
import type { TrialSource } from './trials';

const PLACED_UP_TO = 10;

/** The highest level, in any skill and at any of these ages, that each blind player keeps after being placed high. */
export function simulateBlindPlayers(
  trialsFor: TrialSource,
  ages: number[],
  seed: number,
) {
  const random = createRandom(seed);

  function highestLevel(player, age: number) {
    function timeBox(exercise, level, boxMs) {
      const box = { results: [], ms: 0 };
      do {
        const { trial, times } = random.pick(
          trialsFor(exercise, level, 'practice'),
        );
        box.results.push(...playTrialBlind(exercise, trial, player, random));
        box.ms += sumBy(times, ({ wrong }) => wrong);
      } while (box.ms < boxMs);
      return box;
    }

    const device = simulatedDevice(
      age,
      { placementItem: (_, level) => level <= PLACED_UP_TO, timeBox },
      () => String(random.seed()),
    );
    device.takeTest(FIRST_MONDAY);
    range(7 * WEEKS).forEach(day => device.playDay(addDays(FIRST_MONDAY, day)));
    return Math.max(
      ...Object.values(device.practice().progress.skills).map(
        ({ level }) => level,
      ),
    );
  }

  return mapValues(pick(blindPlayers, ['random', 'always', 'never']), player =>
    Math.max(...ages.map(age => highestLevel(player, age))),
  );
}
