import { exerciseById, pace } from '@unaga/core';
import { answerPhase } from '@unaga/core/exercises/answers';

it('demonstrates more slowly at a preschool level', () => {
  const getTapMs = level => pace.demonstratedTapMs(answerPhase(), level, 4, 1);
  expect(getTapMs(2)).toBeGreaterThan(getTapMs(5));
});

it('replays a correction more slowly at a preschool level', () => {
  const getTapMs = level =>
    pace.shownTapMs(exerciseById('towers'), level, 4, 1);
  expect(getTapMs(2)).toBeGreaterThan(getTapMs(5));
});

it('keeps a slow demonstration within its deadline', () => {
  expect(pace.demonstratedTapMs(answerPhase(2000), 1, 1, 0)).toBeLessThan(2000);
});
