import { tapsOn } from '@unaga/core/exercises/answers';
import { seenIt } from '@unaga/core/exercises/visual-memory/seenIt';
import { maxBy, meanBy, minBy, range, sumBy, uniq } from 'es-toolkit';
import {
  everyQuestion,
  expectRisingDemand,
  levels,
  trialsAt,
} from '../../support/trials';

const cases = everyQuestion(seenIt);

const nameOf = ({ animal, toy, place }) => `${animal} ${toy} ${place}`;
const partsShared = (one, other) =>
  ['animal', 'toy', 'place'].filter(part => one[part] === other[part]).length;

it('grows harder with each level', () => {
  expectRisingDemand(seenIt, ({ shared, pages, photos, pageMs }) => [
    shared,
    pages,
    photos,
    -pageMs,
  ]);
});

it('lays out as many different photos as the level asks', () => {
  const faulty = cases.filter(
    ({ question: { photos, album }, settings }) =>
      uniq(photos.map(nameOf)).length !== settings.photos ||
      uniq(album).length !== settings.pages,
  );
  expect(faulty).toEqual([]);
});

it('gives each photo of the album a lure as like it as the level asks', () => {
  const faulty = cases.filter(({ question: { photos, album }, settings }) => {
    const lures = photos.filter((_, place) => !album.includes(place));
    return album.some(place => {
      const twin = lures.find(lure => lure.animal === photos[place].animal);
      return (twin ? partsShared(twin, photos[place]) : 0) !== settings.shared;
    });
  });
  expect(faulty).toEqual([]);
});

it('accepts the album in any order, and no lure', () => {
  const faulty = cases.filter(({ question }) => {
    const verdict = places => seenIt.judge(question, tapsOn(places), false);
    const { photos, album } = question;
    return (
      verdict(album.toReversed()) !== 'right' ||
      photos.some(
        (_, place) => !album.includes(place) && verdict([place]) !== 'wrong',
      )
    );
  });
  expect(faulty).toEqual([]);
});

it('favours neither the odd photo nor the most typical', () => {
  for (const level of [2, 4, 6, 8, 12, 15, 20]) {
    const settings = seenIt.settingsAt(level);
    const questions = trialsAt(seenIt, level, 500).flatMap(
      trial => trial.questions,
    );
    for (const extreme of [minBy, maxBy]) {
      const hitRate = meanBy(questions, ({ photos, album }) => {
        const typicality = place =>
          sumBy(photos, photo => partsShared(photo, photos[place]));
        return Number(
          album.includes(extreme(range(photos.length), typicality)),
        );
      });
      expect(hitRate).toBeLessThan(settings.pages / settings.photos + 0.07);
    }
  }
});

const DISJOINT_TRIAL_COUNT = 36;

it('repeats no photo in 36 consecutive trials, also across level changes', () => {
  for (const firstSeed of range(1000, 1040)) {
    const names = range(firstSeed, firstSeed + DISJOINT_TRIAL_COUNT)
      .flatMap(
        seed => seenIt.generate(levels[seed % levels.length], seed).questions,
      )
      .flatMap(question => question.photos.map(nameOf));
    expect(uniq(names)).toHaveLength(names.length);
  }
});

it('takes over four minutes for 36 trials at one tap a second', () => {
  const durationsMs = cases.map(
    ({ question }) =>
      sumBy(
        seenIt.phases(question),
        phase => phase.ms ?? 1000 * question.album.length,
      ) + seenIt.feedbackMs,
  );
  expect(Math.min(...durationsMs) * DISJOINT_TRIAL_COUNT).toBeGreaterThan(
    240_000,
  );
});
