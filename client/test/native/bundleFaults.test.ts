import { bundleFaults } from '../../../scripts/bundle/faults';

test("the app's own source and any library's folders may ship", () => {
  expect(
    bundleFaults(6_600_000, [
      'client/src/device/types.ts',
      'core/src/practice/test.ts',
      'node_modules/axios/dev/index.js',
    ]),
  ).toEqual([]);
});

test.each(['dev/logins.ts', 'test/bench/main.ts', 'client/test/doubles.ts'])(
  '%s may not',
  file => {
    expect(bundleFaults(1, [file])).toEqual([`holds ${file}`]);
  },
);

test('a library without a licence notice may not', () => {
  expect(
    bundleFaults(1, [
      'node_modules/axios/node_modules/@scope/name/lib/index.js',
    ]),
  ).toEqual(['lacks the licence of @scope/name: run npm run licenses']);
});

test('a bundle over the limit may not', () => {
  expect(bundleFaults(6_600_001, [])).toEqual(['is over 6.60 MB']);
});
