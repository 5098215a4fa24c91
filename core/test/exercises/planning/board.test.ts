import { exercisesFor, isUntimedPuzzle } from '@unaga/core';
import { everyTrial } from '../../support/trials';

it.each(exercisesFor('planning', 15))('$id waits through a pause', exercise => {
  for (const trial of everyTrial(exercise, 'practice', 1)) {
    expect(isUntimedPuzzle(exercise, trial)).toBe(true);
  }
});
