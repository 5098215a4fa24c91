import { bundleFaults } from '../../../scripts/bundle/faults';

test("the app's own source and any library's folders may ship", () => {
  expect(
    bundleFaults(6_600_000, [
      'client/src/device/types.ts',
      'core/src/practice/test.ts',
      'node_modules/library/dev/index.js',
    ]),
  ).toEqual([]);
});

test.each(['dev/logins.ts', 'test/bench/main.ts', 'client/test/doubles.ts'])(
  '%s may not',
  file => {
    expect(bundleFaults(1, [file])).toEqual([`holds ${file}`]);
  },
);

test('a bundle over the limit may not', () => {
  expect(bundleFaults(6_600_001, [])).toEqual(['is over 6.60 MB']);
});
