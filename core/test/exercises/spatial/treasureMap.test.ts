import { distance } from '@unaga/core/exercises/geometry';
import {
  MEADOW_RADIUS,
  treasureMap,
} from '@unaga/core/exercises/spatial/treasureMap';
import { turned } from '@unaga/core/exercises/spatial/turning';
import { countBy, meanBy, minBy, range } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(treasureMap, 50);
const featuresOf = ({ spots, landmarks }) => [...landmarks, ...spots];
const fromMiddle = ({ x, y }) => Math.hypot(x, y);

it('grows harder with each level', () => {
  expectRisingDemand(treasureMap, ({ mostTurn, landmarks, spots, alike }) => [
    mostTurn,
    // Landmarks are only missed once the map is turned.
    mostTurn > 0 ? -landmarks : 0,
    spots,
    alike,
  ]);
});

it('has as many spots, and as many alike, as the level asks', () => {
  for (const { question, settings } of cases) {
    const kinds = Object.values(countBy(question.spots, spot => spot.picture));
    expect([question.spots.length, Math.max(...kinds)]).toEqual([
      settings.spots,
      settings.alike,
    ]);
  }
});

it('keeps everything inside the meadow and off everything else', () => {
  const faulty = cases.filter(({ question }) =>
    featuresOf(question).some(
      (one, index, all) =>
        fromMiddle(one) + question.size / 2 > MEADOW_RADIUS ||
        all
          .slice(index + 1)
          .some(
            ({ x, y }) =>
              Math.max(Math.abs(x - one.x), Math.abs(y - one.y)) <
              question.size,
          ),
    ),
  );
  expect(faulty).toEqual([]);
});

it('lets the map match the meadow at one turn only', () => {
  const ambiguous = cases.filter(({ question }) =>
    range(45, 320, 5).some(turn =>
      featuresOf(question).every((one, _, all) =>
        all.some(
          other =>
            other.picture === one.picture &&
            distance(turned(one, turn), other) < question.size / 3,
        ),
      ),
    ),
  );
  expect(ambiguous).toEqual([]);
});

it.each([
  [
    'ignoring the turn',
    (spot, { spots, answer, turn }) =>
      distance(spot, turned(spots[answer], turn)),
  ],
  [
    'the spot nearest the ger',
    (spot, { landmarks }) => distance(spot, landmarks[0]),
  ],
  ['the innermost spot', fromMiddle],
  ['the outermost spot', spot => -fromMiddle(spot)],
])('does not give a turned map away to %s', (_, cost) => {
  const questions = cases
    .map(({ question }) => question)
    .filter(({ turn }) => turn !== 0);
  const aboveChance = meanBy(questions, question => {
    const { spots, answer } = question;
    const guess = minBy(spots, spot => cost(spot, question));
    return Number(guess === spots[answer]) - 1 / spots.length;
  });
  expect(aboveChance).toBeLessThan(0.04);
});

it('never puts the treasure next to a landmark, from level 14', () => {
  const faulty = cases.filter(
    ({ level, question: { spots, landmarks, answer, size } }) =>
      level >= 14 &&
      landmarks.some(
        landmark => distance(landmark, spots[answer]) < 1.5 * size,
      ),
  );
  expect(faulty).toEqual([]);
});
