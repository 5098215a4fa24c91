import { tapsOn } from '@unaga/core/exercises/answers';
import { marmot } from '@unaga/core/exercises/processing-speed/marmot';
import { compact, mean, uniq } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  trialsAt,
} from '../../support/trials';

const cases = everyQuestion(marmot, 10);
const holeOf = question => question.holes.indexOf('marmot');

it('grows harder with each level', () => {
  expectRisingDemand(marmot, ({ holes, decoys, windowMs }) => [
    -windowMs,
    holes,
    decoys,
  ]);
});

it('brings out one marmot among the decoys, and takes only its hole', () => {
  for (const { question, settings } of cases) {
    const taken = question.holes.filter(
      (_, hole) => marmot.judge(question, tapsOn([hole]), false) === 'right',
    );
    expect([
      taken,
      question.holes.length,
      uniq(compact(question.holes)).length,
    ]).toEqual([['marmot'], settings.holes, settings.decoys + 1]);
  }
});

it('fails a tap before the marmot is out, even on its hole, and no tap at all', () => {
  for (const { question } of cases) {
    const wait = marmot.phases(question).find(phase => phase.open);
    const early = { target: String(holeOf(question)), phase: wait.name };
    expect([
      marmot.judge(question, [early], false),
      marmot.judge(question, [], true),
    ]).toEqual(['wrong', 'wrong']);
  }
});

it('varies the wait by more than twice the shortest window', () => {
  const waits = cases
    .filter(({ level }) => level === 20)
    .map(({ question }) => question.waitMs);
  expect(Math.max(...waits) - Math.min(...waits)).toBeGreaterThan(
    2 * marmot.settingsAt(20).windowMs,
  );
});

it.each([1, 5, 20])(
  'gives no hint of the next hole by the last at level %i',
  level => {
    const repeats = trialsAt(marmot, level, 300).flatMap(({ questions }) =>
      questions
        .slice(1)
        .map((question, before) =>
          Number(holeOf(question) === holeOf(questions[before])),
        ),
    );
    expect(mean(repeats)).toBeCloseTo(1 / marmot.settingsAt(level).holes, 1);
  },
);
