import {
  addDays,
  afterAttempt,
  bySkill,
  exerciseById,
  exercisesFor,
  placedAt,
  placementExerciseFor,
  planSession,
  skillKeys,
} from '@unaga/core';
import { range, uniq, without } from 'es-toolkit';
import fc from 'fast-check';
import {
  anyAccuracy,
  anyAge,
  anyLevel,
  anyScore,
  holds,
} from '../support/properties';

const MONDAY = '2027-03-08';
const even = bySkill(() => placedAt(5));

const anySkills = latestDay =>
  fc.record(
    bySkill(() =>
      fc
        .record({
          level: anyLevel,
          rollingAccuracy: anyAccuracy,
          practisedOn: fc.option(
            fc
              .integer({ min: -20, max: latestDay })
              .map(day => addDays(MONDAY, day)),
          ),
        })
        .map(standing => ({ ...placedAt(1), ...standing })),
    ),
  );

const played = (
  skills,
  plan,
  day,
  scoreOf = () => ({ correct: 7, total: 10 }),
) =>
  plan.reduce(
    (before, { skillKey, exerciseId }, place) => ({
      ...before,
      [skillKey]: afterAttempt(
        before[skillKey],
        { exerciseId, level: before[skillKey].level, ...scoreOf(place) },
        day,
      ),
    }),
    skills,
  );

function plansFor(age, days) {
  let skills = even;
  return range(days).map(day => {
    const plan = planSession(skills, age, addDays(MONDAY, day));
    skills = played(skills, plan, addDays(MONDAY, day));
    return plan;
  });
}

it('holds the three weakest skills and two to four others, each with an exercise for the age', () => {
  holds(
    fc.property(anySkills(3), anyAge, (skills, age) => {
      const plan = planSession(skills, age, addDays(MONDAY, 3));
      const keys = plan.map(({ skillKey }) => skillKey);
      const strength = key =>
        skills[key].level * 10 +
        skills[key].rollingAccuracy +
        skillKeys.indexOf(key) / 1e8;
      const weakest = skillKeys.filter(
        key =>
          skillKeys.filter(other => strength(other) < strength(key)).length < 3,
      );

      expect(keys).toEqual(expect.arrayContaining(weakest));
      expect(uniq(keys)).toEqual(keys);
      expect([5, 6, 7]).toContain(keys.length);
      expect(strength(keys[0])).toBe(Math.max(...keys.map(strength)));
      const weakNeighbours = keys.filter(
        (key, place) =>
          weakest.includes(key) && weakest.includes(keys[place + 1]),
      );
      expect(weakNeighbours).toHaveLength(keys.length === 5 ? 1 : 0);

      for (const { exerciseId, skillKey } of plan) {
        const exercise = exerciseById(exerciseId);
        expect([
          exercise.skillKey,
          exercise.minAge <= age,
          exercise.pictureOnly || age > 5,
        ]).toEqual([skillKey, true, true]);
      }
    }),
  );
});

it('covers all ten skills in any two plans of a week, however the first one went', () => {
  const twoDays = fc
    .uniqueArray(fc.nat(6), { minLength: 2, maxLength: 2 })
    .map(days => days.sort().map(day => addDays(MONDAY, day)));
  holds(
    fc.property(
      anySkills(-1),
      anyAge,
      twoDays,
      fc.array(anyScore, { minLength: 7 }),
      (skills, age, [one, other], scores) => {
        const first = planSession(skills, age, one);
        const second = planSession(
          played(skills, first, one, place => scores[place]),
          age,
          other,
        );
        expect(first).toHaveLength(7);
        expect(
          uniq([...first, ...second].map(({ skillKey }) => skillKey)),
        ).toHaveLength(10);
      },
    ),
  );
});

it.each([
  [4, [7, 7, 7, 7, 7, 7, 7, 7]],
  [8, [7, 6, 6, 6, 6, 6, 6, 7]],
  [13, [7, 6, 5, 5, 5, 5, 5, 7]],
])('gives age %d plans of %j from Monday to Monday', (age, sizes) => {
  expect(plansFor(age, 8).map(plan => plan.length)).toEqual(sizes);
});

it('goes round a skill’s exercises before it repeats one', () => {
  const ids = exercisesFor('attention', 9).map(({ id }) => id);
  const cycle = [...without(ids, 'follow_the_lamb'), 'follow_the_lamb'];
  const plannedIds = plansFor(9, 2 * cycle.length).map(
    plan => plan.find(({ skillKey }) => skillKey === 'attention').exerciseId,
  );
  expect(plannedIds).toEqual([...cycle, ...cycle]);
});

it('does not lose a skill that a wrong clock dated in the future', () => {
  const skills = bySkill(key => ({
    ...placedAt(5),
    practisedOn: key === 'visual_memory' ? '2031-01-01' : MONDAY,
  }));
  expect(
    planSession(skills, 13, MONDAY).map(({ skillKey }) => skillKey),
  ).toContain('visual_memory');
});

it.each([3, 7, 14])(
  'repeats no exercise of the placement test in the first session at age %i',
  age => {
    const repeated = planSession(even, age, MONDAY).filter(
      ({ skillKey, exerciseId }) =>
        exerciseId === placementExerciseFor(skillKey, age).id,
    );
    expect(repeated).toEqual([]);
  },
);
