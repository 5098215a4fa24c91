import { range } from 'es-toolkit';
import { getBlockIntroKind } from '../src/screens/child/play/blockIntroKind';

const listRestBlocks = (band, entryBlock) =>
  range(entryBlock, 10).filter(
    block => getBlockIntroKind(band, entryBlock, block) === 'rest',
  );

test('under age 6 a rest follows every third block, but does not precede the last', () => {
  expect(listRestBlocks('little', 0)).toEqual([3, 6]);
});

test('a resumed test counts blocks from where it resumed', () => {
  expect(listRestBlocks('little', 2)).toEqual([5, 8]);
});

test('a test resumed after a rest does not open on that rest', () => {
  expect(getBlockIntroKind('little', 3, 3)).toBe('begin');
});

test.each(['middle', 'teen'])('no rest is suggested in band %s', band => {
  expect(listRestBlocks(band, 0)).toEqual([]);
});
