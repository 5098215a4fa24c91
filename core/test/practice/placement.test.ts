import {
  answerTest,
  newPractice,
  placementBlock,
  placementResults,
  practiceRecord,
  reopened,
  skillKeys,
  startTest,
} from '@unaga/core';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { deviceWith } from '../support/device';
import { anyAge, holds } from '../support/properties';

const answersOf = marks => [...marks].map(mark => mark === '+');
const answer = (device, right) =>
  device.apply(answerTest, { results: [right], reactionMs: 1000 });

it.each([
  [3, '++++++', [2, 4, 6, 8, 10, 12], 12],
  [5, '------', [2, 1, 1, 1, 1, 1], 1],
  [6, '+-+-+-', [5, 7, 6, 8, 7, 9], 7],
  [9, '++---+', [5, 7, 9, 8, 7, 6], 7],
  [10, '-----+', [8, 7, 6, 5, 4, 3], 3],
  [15, '------', [8, 7, 6, 5, 4, 3], 1],
  [16, '++++++', [8, 10, 12, 14, 16, 18], 18],
])(
  'at age %d asks %s at levels %j and places at %d',
  (age, marks, asked, placedLevel) => {
    const answers = answersOf(marks);
    expect(
      range(6).map(
        count =>
          placementBlock({ age, answers: answers.slice(0, count) }, 0)
            .nextLevel,
      ),
    ).toEqual(asked);
    expect(placementBlock({ age, answers }, 0).placedLevel).toBe(placedLevel);
  },
);

it('comes to the same levels wherever the child quits and resumes, and adds no minutes or streak', () => {
  const sixty = fc.array(fc.boolean(), { minLength: 60, maxLength: 60 });
  holds(
    fc.property(anyAge, sixty, sixty, (age, answers, quits) => {
      const device = deviceWith(newPractice);
      device.apply(startTest, age);
      answers.forEach((right, item) => {
        if (quits[item]) {
          device.practice = reopened(device.practice);
          expect(device.practice.test.record.state).toBe('abandoned');
          // A birthday in between does not change the test.
          device.apply(startTest, age + 1);
        }
        answer(device, right);
      });

      const { skills, streak, sessions } = device.practice.progress;
      const results = placementResults({ age, answers });
      expect(
        skillKeys.map(key => [skills[key].level, skills[key].rollingAccuracy]),
      ).toEqual(skillKeys.map(key => [results[key], 0.7]));
      expect([streak.completedDays, sessions]).toEqual([0, []]);
      expect(
        device.records.map(record => practiceRecord.parse(record).kind),
      ).toEqual([...range(10).map(() => 'attempt'), 'test']);
    }),
    60,
  );
});
