import { tapsOn } from '@unaga/core/exercises/answers';
import {
  quickTwin,
  RUG,
  rugTops,
} from '@unaga/core/exercises/processing-speed/quickTwin';
import { intersection, maxBy, meanBy, uniq } from 'es-toolkit';
import { fitsApart } from '../../support/layout';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(quickTwin);
const rugsOf = ({ patches }) =>
  rugTops.map(top =>
    patches
      .map(patch => ({ ...patch, y: patch.y - top }))
      .filter(({ y }) => y > 0 && y < RUG.height),
  );
const picturesOf = question =>
  rugsOf(question).map(rug => rug.map(patch => patch.picture));

it('grows harder with each level', () => {
  expectRisingDemand(quickTwin, ({ perRug, turned, alike, windowMs }) => [
    perRug,
    Number(alike),
    Number(turned),
    -windowMs,
  ]);
});

it('puts exactly one picture on both rugs, and none twice on one', () => {
  for (const { question, settings } of cases) {
    const [upper, lower] = picturesOf(question);
    expect(
      [uniq(upper), uniq(lower), intersection(upper, lower)].map(
        pictures => pictures.length,
      ),
    ).toEqual([settings.perRug, settings.perRug, 1]);
  }
});

it('takes that picture on either rug, and nothing else', () => {
  for (const { question } of cases) {
    const [shared] = intersection(...picturesOf(question));
    const taken = question.patches.filter(
      (_, patch) =>
        quickTwin.judge(question, tapsOn([patch]), false) === 'right',
    );
    expect(taken.map(patch => patch.picture)).toEqual([shared, shared]);
    expect(quickTwin.judge(question, [], true)).toBe('wrong');
  }
});

it('keeps the pictures on their rug and off one another', () => {
  expect(
    cases.filter(
      ({ question }) =>
        !rugsOf(question).every(rug => fitsApart(rug, question.patchSize, RUG)),
    ),
  ).toEqual([]);
});

it.each([
  ['largest', patch => patch.scale],
  ['most upright', patch => -Math.abs(patch.turn)],
  ['nearest to the other rug', patch => -Math.abs(patch.y - RUG.height)],
])('does no better than chance by the picture that is %s', (_, rank) => {
  const lead = meanBy(cases, ({ question, settings }) => {
    const [shared] = intersection(...picturesOf(question));
    return (
      Number(maxBy(question.patches, rank).picture === shared) -
      1 / settings.perRug
    );
  });
  expect(lead).toBeCloseTo(0, 1);
});
