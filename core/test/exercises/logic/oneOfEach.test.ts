import { oneOfEach } from '@unaga/core/exercises/logic/oneOfEach';
import {
  chunk,
  groupBy,
  meanBy,
  memoize,
  minBy,
  range,
  unzip,
  xor,
} from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(oneOfEach, 40);

const linesOf = memoize(plots => {
  const rows = chunk(range(plots), Math.sqrt(plots));
  return [...rows, ...unzip(rows)];
});
const linesThrough = (bed, plot) =>
  linesOf(bed.length).filter(line => line.includes(plot));
const bedAt = ({ bed, gaps }, step) =>
  bed.map((plant, plot) => (gaps.includes(plot, step) ? null : plant));

function fitting(bed, plot, options) {
  const seen = linesThrough(bed, plot)
    .flat()
    .map(other => bed[other]);
  return options.filter(plant => !seen.includes(plant));
}

function solutions(bed, options) {
  const empty = range(bed.length).filter(plot => bed[plot] === null);
  const next = minBy(empty, plot => fitting(bed, plot, options).length);
  return next === undefined
    ? [bed]
    : fitting(bed, next, options).flatMap(plant =>
        solutions(bed.with(next, plant), options),
      );
}

/** The plant that the simplest sufficient reasoning gives for a step, and that reasoning's depth. */
function reason(question, step) {
  const { options, gaps } = question;
  const bed = bedAt(question, step);
  const fits = plot => fitting(bed, plot, options);
  const here = fits(gaps[step]);
  const otherGaps = linesThrough(bed, gaps[step]).map(line =>
    line.filter(plot => bed[plot] === null && plot !== gaps[step]),
  );
  const ways = [
    () => (otherGaps.some(line => line.length === 0) ? here : []),
    () => here,
    () =>
      here.filter(plant =>
        otherGaps.some(line => !line.flatMap(fits).includes(plant)),
      ),
    () =>
      here.filter(
        plant => !otherGaps.flat().some(plot => String(fits(plot)) === plant),
      ),
  ];
  const way = ways.findIndex(plants => plants().length === 1);
  return { plant: ways[way]?.()[0], depth: way + 1 };
}

const reasoned = cases.map(one => ({
  ...one,
  steps: one.question.gaps.map((_, step) => reason(one.question, step)),
}));

it('grows harder with each level', () => {
  expectRisingDemand(oneOfEach, ({ depth, side, blanks, deepSteps }) => [
    depth,
    side,
    blanks,
    deepSteps,
  ]);
});

it('has one of each plant in every row and column', () => {
  const faulty = cases.filter(({ question: { bed, options } }) =>
    linesOf(bed.length).some(
      line =>
        xor(
          line.map(plot => bed[plot]),
          options,
        ).length > 0,
    ),
  );
  expect(faulty).toEqual([]);
});

it('has as many gaps as the level asks, and one way to fill them', () => {
  for (const { question, settings } of cases) {
    expect(new Set(question.gaps).size).toBe(settings.blanks);
    expect(solutions(bedAt(question, 0), question.options)).toEqual([
      question.bed,
    ]);
  }
});

it("asks only for a plot that follows by the level's reasoning, without a guess", () => {
  const faulty = reasoned.filter(
    ({ question: { bed, gaps }, settings, steps }) =>
      steps.some(
        ({ plant, depth }, step) =>
          plant !== bed[gaps[step]] || depth > settings.depth,
      ),
  );
  expect(faulty).toEqual([]);
});

it('nearly always needs as many deep steps as the level asks', () => {
  for (const alike of Object.values(groupBy(reasoned, ({ level }) => level))) {
    const share = meanBy(alike, ({ settings, steps }) =>
      Number(
        steps.filter(({ depth }) => depth === settings.depth).length >=
          settings.deepSteps,
      ),
    );
    expect(share).toBeGreaterThanOrEqual(0.95);
  }
});

it('is seldom solved from the fifth level by planting whatever is scarcest', () => {
  const byLevel = groupBy(
    cases.filter(({ level }) => level >= 5),
    ({ level }) => level,
  );
  for (const alike of Object.values(byLevel)) {
    const hits = meanBy(alike, ({ question }) =>
      Number(
        question.gaps.every((gap, step) => {
          const bed = bedAt(question, step);
          const planted = plant => bed.filter(other => other === plant).length;
          return minBy(question.options, planted) === question.bed[gap];
        }),
      ),
    );
    expect(hits).toBeLessThan(1 / 3);
  }
});
