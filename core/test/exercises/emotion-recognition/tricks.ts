import { meanBy } from 'es-toolkit';

export const setsDisgustAgainstAnger = feelings =>
  feelings.includes('disgusted') && feelings.includes('angry');

/** `trick` picks a target from the question and the answer before it. */
export function expectNoBetterThanChance(exercise, cases, trick) {
  const answers = cases.map(
    ({ question }) => exercise.solve(question)[0].target,
  );
  const hits = cases.filter(
    ({ question }, index) =>
      trick(question, answers.at(index - 1)) === answers[index],
  );
  const chance = meanBy(
    cases,
    ({ question }) => 1 / exercise.targets(question, []).length,
  );
  expect(hits.length / cases.length).toBeLessThan(
    chance + 4 * Math.sqrt((chance * (1 - chance)) / cases.length),
  );
}
