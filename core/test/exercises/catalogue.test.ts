import {
  exercises,
  exercisesFor,
  placementExerciseFor,
  skillKeys,
} from '@unaga/core';
import { uniq } from 'es-toolkit';

it('gives each exercise its own id', () => {
  const ids = exercises.map(({ id }) => id);
  expect(ids).toEqual(uniq(ids));
});

it.each(skillKeys)(
  'has at least four for %s, two or more of them and a test from age 3',
  skill => {
    expect(exercisesFor(skill, 6).length).toBeGreaterThanOrEqual(4);
    expect(exercisesFor(skill, 3).length).toBeGreaterThanOrEqual(2);
    expect(placementExerciseFor(skill, 3).pictureOnly).toBe(true);
  },
);

it('tests logic by oddity under 6 and by matrices from 6', () => {
  expect([5, 6].map(age => placementExerciseFor('logic', age).id)).toEqual([
    'odd_one_out',
    'missing_tile',
  ]);
});
