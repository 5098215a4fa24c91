import { tapsOn } from '@unaga/core/exercises/answers';
import { seenIt } from '@unaga/core/exercises/visual-memory/seenIt';
import { maxBy, mean, meanBy, minBy, range, sumBy, uniq } from 'es-toolkit';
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

/** For each lure of four minutes' play at a tap a second, whether it had been on screen before. */
function repeatsInRun(level, firstSeed) {
  const shown = new Set();
  const repeats = [];
  for (let seed = firstSeed, ms = 0; ms < 240_000; seed++) {
    const [question] = seenIt.generate(level, seed).questions;
    question.photos.map(nameOf).forEach((name, place) => {
      if (!question.album.includes(place)) {
        repeats.push(Number(shown.has(name)));
      }
      shown.add(name);
    });
    ms +=
      sumBy(
        seenIt.phases(question),
        phase => phase.ms ?? 1000 * question.album.length,
      ) + seenIt.feedbackMs;
  }
  return repeats;
}

it('lures with photos that are new to the run, at least 97 times in 100', () => {
  const rates = levels.map(level =>
    mean(range(60).flatMap(run => repeatsInRun(level, run * 1000))),
  );
  expect(Math.max(...rates)).toBeLessThan(0.03);
});
