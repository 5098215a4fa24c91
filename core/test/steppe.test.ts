import { range } from 'es-toolkit';
import { giftEarnedAt, nextSteppeGift, steppeGifts } from '../src';

test('a steppe starts empty and gains a gift on each of the first five days', () => {
  expect(range(6).map(days => steppeGifts(days).length)).toEqual([
    0, 1, 2, 3, 4, 5,
  ]);
  expect(steppeGifts(2).map(gift => gift.picture)).toEqual(['lamb', 'ger']);
});

test('a day adds its own gift and takes none away', () => {
  for (const days of range(1, 400)) {
    const gift = giftEarnedAt(days);
    expect(steppeGifts(days)).toEqual([
      ...steppeGifts(days - 1),
      ...(gift ? [gift] : []),
    ]);
  }
});

test('a day between gifts brings none', () => {
  expect([0, 6, 366].map(giftEarnedAt)).toEqual([null, null, null]);
});

test('the next gift is the nearest one not yet earned', () => {
  expect([0, 5, 6, 7, 364].map(days => nextSteppeGift(days)?.days)).toEqual([
    1, 7, 7, 9, 365,
  ]);
});

test('a year earns every gift, each with a picture of its own', () => {
  expect(nextSteppeGift(365)).toBeNull();
  expect(steppeGifts(365)).toHaveLength(24);
  expect(new Set(steppeGifts(365).map(gift => gift.picture)).size).toBe(24);
});
