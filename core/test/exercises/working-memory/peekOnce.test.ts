import { createRandom } from '@unaga/core';
import { tapsOn } from '@unaga/core/exercises/answers';
import { peekOnce } from '@unaga/core/exercises/working-memory/peekOnce';
import { countBy, intersection, range, uniq, windowed } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  levels,
} from '../../support/trials';

const cases = everyQuestion(peekOnce, 150);

it('grows harder with each level', () => {
  expectRisingDemand(peekOnce, ({ boxes, labels }) => [
    Number(labels === 'snakes'),
    boxes,
    Number(labels === 'faces'),
  ]);
});

it('offers every box before every tap, each with a label of its own', () => {
  const faulty = cases.filter(
    ({ question, settings: { boxes } }) =>
      uniq(question.labels.map(String)).length !== boxes ||
      range(boxes).some(
        opened =>
          uniq(peekOnce.targets(question, tapsOn(range(opened)))).length !==
          boxes,
      ),
  );
  expect(faulty).toEqual([]);
});

it('draws snakes that differ in at least two of their four strokes', () => {
  const faulty = cases
    .filter(({ settings }) => settings.labels === 'snakes')
    .map(({ question }) =>
      question.labels.map(snake =>
        uniq(windowed(snake, 2).map(ends => String(ends.toSorted()))),
      ),
    )
    .filter(snakes =>
      snakes.some(
        (strokes, box) =>
          strokes.length !== 4 ||
          snakes
            .slice(box + 1)
            .some(other => intersection(strokes, other).length > 2),
      ),
    );
  expect(faulty).toEqual([]);
});

it('accepts the boxes in any order, and ends at the first one opened twice', () => {
  const random = createRandom(1);
  const faulty = cases.filter(({ question, settings: { boxes } }) => {
    const verdict = opened => peekOnce.judge(question, tapsOn(opened), false);
    const order = random.shuffle(range(boxes));
    const begun = order.slice(0, random.int(1, boxes - 1));
    return (
      verdict(order) !== 'right' ||
      verdict(begun) !== null ||
      verdict([...begun, random.pick(begun)]) !== 'wrong'
    );
  });
  expect(faulty).toEqual([]);
});

it('sends a box to every place alike, its own included, so that position never helps', () => {
  for (const level of levels) {
    const { boxes } = peekOnce.settingsAt(level);
    const landings = cases
      .filter(one => one.level === level)
      .flatMap(({ question }) => windowed(question.layouts, 2))
      .map(([before, after]) => after.indexOf(before[0]));
    const expected = landings.length / boxes;
    const counts = countBy(landings, place => place);
    for (const place of range(boxes)) {
      expect(Math.abs(counts[place] - expected)).toBeLessThan(
        4 * Math.sqrt(expected),
      );
    }
  }
});
