import { tapsOn } from '@unaga/core/exercises/answers';
import {
  TROT,
  watchTheHorse,
} from '@unaga/core/exercises/attention/watchTheHorse';
import { meanBy, range, sumBy, uniqBy } from 'es-toolkit';
import {
  everyTrial,
  expectRisingDemand,
  levels,
  trialsAt,
} from '../../support/trials';

const trials = everyTrial(watchTheHorse, 'practice', 20);

it('grows harder with each level', () => {
  expectRisingDemand(
    watchTheHorse,
    ({ horses, leap, lift, marks, windowMs }) => [
      horses,
      -leap,
      -lift,
      marks,
      -windowMs,
    ],
  );
});

it('never waits equally long twice in a watch of 15 to 35 seconds', () => {
  for (const { questions } of trials) {
    const ms = sumBy(
      questions.flatMap(watchTheHorse.phases),
      phase => phase.ms,
    );
    expect(uniqBy(questions, trot => trot.steps)).toEqual(questions);
    expect(ms).toBeGreaterThan(15_000);
    expect(ms).toBeLessThan(35_000);
  }
});

it('fails a tap before the leap, a tap for the other horse and a missed leap', () => {
  for (const trot of trials.flatMap(trial => trial.questions)) {
    expect([
      watchTheHorse.judge(
        trot,
        [{ target: String(trot.leaper), phase: TROT }],
        false,
      ),
      watchTheHorse.judge(trot, tapsOn([1 - trot.leaper]), false),
      watchTheHorse.judge(trot, [], true),
    ]).toEqual(['wrong', 'wrong', 'wrong']);
  }
});

it('sets each horse off from the stone where it landed', () => {
  for (const { questions, settings } of trials) {
    questions.slice(1).forEach((next, before) => {
      const { starts, steps, leaper } = questions[before];
      const lastStrides = next.starts.map(
        (start, horse) =>
          (start - starts[horse] - steps + 9 * settings.marks) % settings.marks,
      );
      expect(lastStrides).toEqual(
        starts.map((_, horse) => (horse === leaper ? settings.leap : 1)),
      );
    });
  }
});

it('cannot be passed by tapping after a fixed time', () => {
  for (const level of levels) {
    const trots = trialsAt(watchTheHorse, level, 400).flatMap(
      trial => trial.questions,
    );
    const { mostSteps, stepMs, windowMs } = watchTheHorse.settingsAt(level);
    const winsAfter = counted =>
      meanBy(trots, ({ steps }) =>
        Number(counted >= steps && (counted - steps) * stepMs < windowMs),
      );
    expect(Math.max(...range(mostSteps + 1).map(winsAfter))).toBeLessThan(
      1 / 3,
    );
  }
});
