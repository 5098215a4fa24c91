import { deviceClock } from '@unaga/core';

const NOW = '2027-03-11T04:00:00.000Z';
const LAST_SYNC = '2027-03-06T04:00:00.000Z';

const createClock = (sentAt = NOW) =>
  deviceClock(sentAt, 480, Date.parse(NOW), LAST_SYNC);
const correctDays = (clock, days) => days.map(day => clock.playedOn(day, days));

describe('a clock that was wrong during play and corrected before the upload', () => {
  it.each(['2000', '2040'])(
    'moves consecutive days of the year %s to the days up to today',
    year => {
      expect(
        correctDays(createClock(), [`${year}-01-01`, `${year}-01-02`]),
      ).toEqual(['2027-03-10', '2027-03-11']);
    },
  );

  it('keeps the days from before the clock went wrong', () => {
    expect(correctDays(createClock(), ['2027-03-07', '2000-01-01'])).toEqual([
      '2027-03-07',
      '2027-03-11',
    ]);
  });

  it('dates no attempt before the last sync', () => {
    expect(createClock().playedAtMs('2000-01-01T00:00:00Z', 0)).toBe(
      Date.parse(LAST_SYNC),
    );
  });
});

describe('a clock that was right during play and jumped ahead before the upload', () => {
  const clock = createClock('2028-03-11T04:00:00.000Z');

  it('keeps the date of a session', () => {
    expect(correctDays(clock, ['2027-03-09'])).toEqual(['2027-03-09']);
  });

  it('keeps the time of an attempt', () => {
    const playedAt = '2027-03-09T05:00:00Z';
    expect(clock.playedAtMs(playedAt, 0)).toBe(Date.parse(playedAt));
  });
});
