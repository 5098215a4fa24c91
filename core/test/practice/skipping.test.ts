import {
  answerExercise,
  answerTest,
  currentBlock,
  elapse,
  MINUTE_MS,
  newPractice,
  placementBlock,
  practiceRecord,
  skipBlock,
  skipExercise,
  startPlaying,
  startTest,
} from '@unaga/core';
import { range } from 'es-toolkit';
import { deviceWith, placed } from '../support/device';

let device;

describe('skipExercise', () => {
  beforeEach(() => {
    device = deviceWith(placed);
    device.apply(startPlaying, { age: 8, targetMin: 15 });
    device.apply(answerExercise, { results: [false, false], reactionMs: 900 });
    device.apply(elapse, MINUTE_MS);
    device.apply(skipExercise, 0);
  });

  it('changes no level, even after wrong answers', () => {
    expect(device.practice.progress.skills).toEqual(placed.progress.skills);
    expect(device.records).toEqual([]);
  });

  it('keeps the minutes', () => {
    expect(device.practice.session.activeMs).toBe(MINUTE_MS);
  });

  it('skips one exercise when a crash is reported twice', () => {
    device.apply(skipExercise, 0);
    expect(device.practice.session.results).toHaveLength(1);
  });
});

describe('skipBlock', () => {
  beforeEach(() => {
    device = deviceWith(newPractice);
    device.apply(startTest, 8);
  });

  it.each([
    { results: [], expectedLevel: 5 },
    { results: [true, true], expectedLevel: 9 },
    { results: [true, false, false, false, false], expectedLevel: 5 },
    { results: [true, true, true, true, true, true], expectedLevel: 15 },
  ])(
    'places at level $expectedLevel after $results',
    ({ results, expectedLevel }) => {
      device.apply(answerTest, { results, reactionMs: 900 });
      device.apply(skipBlock, 0);

      const { record } = device.practice.test;
      expect(placementBlock(record, 0).placedLevel).toBe(expectedLevel);
      expect(currentBlock(record)).toBe(1);
    },
  );

  it('produces valid records when every block is skipped', () => {
    range(10).forEach(block => device.apply(skipBlock, block));
    expect(
      device.records.map(record => practiceRecord.safeParse(record).success),
    ).toEqual(Array(11).fill(true));
  });
});
