import { distance } from '@unaga/core/exercises/geometry';
import { camelView, seenFrom } from '@unaga/core/exercises/spatial/camelView';
import { maxBy, meanBy, sortBy, sumBy } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(camelView, 40).map(({ question, ...rest }) => ({
  ...rest,
  ...question,
  camelSide: question.views[question.answer].side,
  pictures: question.views.map(view => seenFrom(question.things, view)),
}));

/** From the middle towards a side: side 0 is down the screen, and side 90 is to the left. */
function towards(side) {
  const radians = (side * Math.PI) / 180;
  return { x: -Math.sin(radians), y: Math.cos(radians) };
}
const along = (point, way) => point.x * way.x + point.y * way.y;

/** Measures each thing along the watcher's own right hand and line of sight. */
function watchedFrom(side, things) {
  const nearer = towards(side);
  const right = { x: nearer.y, y: -nearer.x };
  const measured = point => ({
    x: along(point, right),
    y: along(point, nearer),
  });
  return things.map(thing =>
    measured(thing.picture === 'lamb' ? towards(thing.facing) : thing),
  );
}

/** How far the thing that moves most between two pictures moves, in radii of the ground. */
const change = (one, other) =>
  Math.max(...one.map((place, thing) => distance(place, other[thing])));
const asDrawn = picture => watchedFrom(0, picture);

const placesShowing = (side, { things, pictures }) =>
  pictures.flatMap((picture, place) =>
    change(asDrawn(picture), watchedFrom(side, things)) < 0.01 ? [place] : [],
  );

it('grows harder with each level', () => {
  expectRisingDemand(camelView, level =>
    ['things', 'flanks', 'mirrors', 'sides', 'views', 'close', 'hiding'].map(
      demand => Number(level[demand]),
    ),
  );
});

it('shows the camel’s view in the answer alone, and the child’s own in a foil', () => {
  for (const one of cases) {
    expect(placesShowing(one.camelSide, one)).toEqual([one.answer]);
    expect(
      placesShowing(0, one).filter(place => place !== one.answer),
    ).toHaveLength(1);
  }
});

it('offers views that plainly differ', () => {
  const faulty = cases.filter(({ pictures }) =>
    pictures
      .map(asDrawn)
      .some((one, place, all) =>
        all.slice(place + 1).some(other => change(one, other) < 0.4),
      ),
  );
  expect(faulty).toEqual([]);
});

it('tells the answer from each foil by the order from left to right, or by what is nearest', () => {
  const namesBy = (axis, picture) =>
    sortBy(picture, [axis]).map(thing => thing.picture);
  const gist = picture =>
    `${namesBy('x', picture)} ${namesBy('y', picture).at(-1)}`;
  for (const { pictures, answer } of cases.filter(
    ({ things }) => things.length > 1,
  )) {
    expect(
      pictures.filter(picture => gist(picture) === gist(pictures[answer])),
    ).toHaveLength(1);
  }
});

it('never puts one thing straight behind another for the camel', () => {
  const faulty = cases.filter(({ pictures, answer }) =>
    sortBy(pictures[answer], ['x']).some(
      ({ x }, place, row) => place > 0 && x - row[place - 1].x < 0.1,
    ),
  );
  expect(faulty.map(({ level }) => level)).toEqual([]);
});

it.each([
  ['most typical', -1],
  ['oddest', 1],
])('is not given away by the %s view from another side', (_, sign) => {
  const aboveChance = meanBy(cases, ({ pictures, views, answer }) => {
    const drawn = pictures.map(asDrawn);
    const candidates = drawn.filter((__, place) => views[place].side !== 0);
    const guess = maxBy(
      candidates,
      one => sign * sumBy(drawn, other => change(one, other)),
    );
    return Number(guess === drawn[answer]) - 1 / candidates.length;
  });
  expect(aboveChance).toBeLessThan(0.05);
});
