import { tapsOn } from '@unaga/core/exercises/answers';
import {
  closingMs,
  edges,
  GAPS,
  glimpse,
  PARTING_MS,
} from '@unaga/core/exercises/processing-speed/glimpse';
import { compact, countBy, range, sumBy, uniq } from 'es-toolkit';
import { everyQuestion, expectRisingDemand } from '../../support/trials';

const cases = everyQuestion(glimpse, 40);
const starred = cases.filter(({ settings }) => settings.edge !== 'none');

/** Every run of offered taps that the judge calls right. */
const rightAnswers = (question, taps = []) => {
  const verdict = glimpse.judge(question, tapsOn(taps), false);
  if (verdict) {
    return verdict === 'right' ? [taps] : [];
  }
  return glimpse
    .targets(question, tapsOn(taps))
    .flatMap(target => rightAnswers(question, [...taps, target]));
};

it('grows harder with each level', () => {
  expectRisingDemand(glimpse, ({ edge, clutter, options, frames }) => [
    edges.indexOf(edge),
    clutter,
    options,
    -frames,
  ]);
});

it('shows for exactly its frames, also when they come a few milliseconds off', () => {
  for (const { question, settings } of everyQuestion(glimpse, 1)) {
    for (const jitter of [-7, 0, 7]) {
      const shown = range(120)
        .map(frame => (frame * 1000) / 60 + jitter)
        .filter(ms => ms >= PARTING_MS && ms < closingMs(question));
      expect(shown).toHaveLength(settings.frames);
    }
  }
});

it('flashes less than once a second, however fast the child answers', () => {
  const shortest = Math.min(
    ...cases.map(({ question }) =>
      sumBy(glimpse.phases(question), phase => phase.ms ?? 0),
    ),
  );
  expect(shortest).toBeGreaterThan(1000);
});

it('has one right answer: what flew, then the gap with the star if there is one', () => {
  for (const { question, settings } of cases) {
    const stars = question.gaps.flatMap((light, gap) =>
      light === 'star' ? [String(gap)] : [],
    );
    expect(uniq(question.options)).toHaveLength(settings.options);
    expect(rightAnswers(question)).toEqual([[question.flier, ...stars]]);
  }
});

it('puts the star in any gap alike, among the clutter of its level', () => {
  for (const { question, settings } of starred) {
    expect(compact(question.gaps)).toHaveLength(settings.clutter + 1);
  }
  const counts = Object.values(
    countBy(starred, ({ question }) => question.gaps.indexOf('star')),
  );
  expect(counts).toHaveLength(GAPS);
  expect(Math.max(...counts) / starred.length).toBeLessThan(1.4 / GAPS);
});
