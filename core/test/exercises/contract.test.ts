import { createRandom, exercises, guessLimits } from '@unaga/core';
import { countBy, groupBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { blindPassRate, blindPlayers } from '../support/players';
import { levels, trialsAt } from '../support/trials';

const SEEDS = 100;

/** What a share measured on so many cases stays under, if its true value is at most `limit`. */
const withNoise = (limit, cases) =>
  limit + 4 * Math.sqrt((limit * (1 - limit)) / cases);

describe.each(exercises.map(exercise => [exercise.id, exercise]))(
  '%s',
  (_, exercise) => {
    const scoredPurposes = exercise.placementFromAge
      ? ['practice', 'placement']
      : ['practice'];
    let trials;

    beforeAll(() => {
      trials = levels.flatMap(level => [
        ...scoredPurposes.flatMap(purpose =>
          trialsAt(exercise, level, SEEDS, purpose),
        ),
        ...trialsAt(exercise, level, 10, 'lesson'),
      ]);
    });
    afterAll(() => {
      trials = null;
    });

    const trialsOf = (level, purpose) =>
      trials.filter(
        trial => trial.level === level && trial.purpose === purpose,
      );

    it('has twenty different levels that fit its schema', () => {
      const schema = z.fromJSONSchema(exercise.paramsSchema);
      const settings = levels.map(level =>
        JSON.stringify(schema.parse(exercise.settingsAt(level))),
      );
      expect(uniq(settings)).toHaveLength(20);
      expect(() => exercise.generate(21, 1)).toThrow(
        'whole number from 1 to 20',
      );
    });

    it('makes the same plain data from the same seed, and other data from others', () => {
      for (const level of levels) {
        const [first, ...others] = trialsOf(level, 'practice');
        expect(
          JSON.parse(JSON.stringify(exercise.generate(level, first.seed))),
        ).toEqual(first);
        expect(
          uniq(others.map(trial => JSON.stringify(trial.questions))).length,
        ).toBeGreaterThanOrEqual(12);
      }
    });

    it('accepts its own solution, tap by tap, on targets that are offered', () => {
      const refused = trials.filter(trial =>
        trial.questions.some(question => {
          const phases = exercise.phases(question);
          const solution = exercise.solve(question);
          const playable = solution.every((tap, turn) => {
            const before = solution.slice(0, turn);
            return (
              exercise.judge(question, before, false) === null &&
              exercise.targets(question, before).includes(tap.target) &&
              phases.some(phase => phase.open && phase.name === tap.phase)
            );
          });
          return (
            !playable ||
            exercise.judge(question, solution, solution.length === 0) !==
              'right'
          );
        }),
      );
      expect(refused.slice(0, 1)).toEqual([]);
    });

    it('times every phase but the last, and names each once', () => {
      const faulty = trials
        .flatMap(trial => trial.questions.map(exercise.phases))
        .filter(
          phases =>
            phases.slice(0, -1).some(phase => !(phase.ms > 0)) ||
            uniq(phases.map(phase => phase.name)).length < phases.length,
        );
      expect(faulty.slice(0, 1)).toEqual([]);
    });

    it('scores no question twice, and makes a placement trial one item', () => {
      const faulty = trials.filter(({ items, questions, purpose }) => {
        const scored = items.flat();
        return (
          items.length === 0 ||
          (purpose === 'placement' && items.length > 1) ||
          uniq(scored).length < scored.length ||
          scored.some(index => questions[index] === undefined)
        );
      });
      expect(faulty.slice(0, 1)).toEqual([]);
    });

    it.each(scoredPurposes)(
      'keeps blind tapping within the limit in %s',
      purpose => {
        const random = createRandom(1);
        const limit = guessLimits[purpose];
        const tooLucky = levels.flatMap(level => {
          // Whoever looks lucky on the first sample is measured again on a far larger one.
          const suspects = Object.entries(blindPlayers).filter(
            ([, player]) =>
              blindPassRate(
                exercise,
                trialsOf(level, purpose),
                player,
                random,
              ) > limit,
          );
          const many = trialsAt(
            exercise,
            level,
            suspects.length > 0 ? 2000 : 0,
            purpose,
          );
          return suspects
            .map(([name, player]) => ({
              name,
              level,
              rate: blindPassRate(exercise, many, player, random),
            }))
            .filter(({ rate }) => rate > withNoise(limit, many.length));
        });
        expect(tooLucky).toEqual([]);
      },
    );

    if (exercise.view === 'pick') {
      it('favours no place for the answer', () => {
        const picks = trials.flatMap(trial =>
          trial.purpose === 'practice'
            ? trial.questions.map(question => {
                const targets = exercise.targets(question, []);
                return {
                  options: targets.length,
                  place: targets.indexOf(exercise.solve(question)[0].target),
                };
              })
            : [],
        );
        for (const [options, alike] of Object.entries(
          groupBy(picks, pick => pick.options),
        )) {
          const most = Math.max(
            ...Object.values(countBy(alike, pick => pick.place)),
          );
          expect(most / alike.length).toBeLessThanOrEqual(
            withNoise(1 / options, alike.length),
          );
        }
      });
    }
  },
);
