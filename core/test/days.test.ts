import { ageOn, dayAt, mondayOf } from '@unaga/core';

it.each([
  ['2020-03-11', '2027-03-10', 6],
  ['2020-03-11', '2027-03-11', 7],
  ['2024-02-29', '2027-02-28', 2],
  ['2024-02-29', '2027-03-01', 3],
])('counts a child born on %s, on %s, as %d', (birthDate, day, age) => {
  expect(ageOn(birthDate, day)).toBe(age);
});

it('starts weeks on Monday', () => {
  expect(['2027-01-03', '2027-01-04', '2027-01-10'].map(mondayOf)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-04',
  ]);
});

it('reads the date at an offset', () => {
  const instant = Date.parse('2027-01-07T16:00:00Z');
  expect([479, 480].map(offset => dayAt(instant, offset))).toEqual([
    '2027-01-07',
    '2027-01-08',
  ]);
});
