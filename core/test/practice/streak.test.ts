import { addDays, noStreak, streakOn, withCompletedDay } from '@unaga/core';
import fc from 'fast-check';
import { holds } from '../support/properties';

it('equals the days counted back from today, or from yesterday until today is complete', () => {
  const mostlyPlayed = fc.array(
    fc.nat(3).map(roll => roll > 0),
    { minLength: 1, maxLength: 80, size: 'max' },
  );
  holds(
    fc.property(mostlyPlayed, played => {
      // The span crosses a new year and a leap day.
      const dayOf = index => addDays('2027-12-25', index);
      const days = played.flatMap((completed, index) =>
        completed ? [dayOf(index)] : [],
      );
      const streak = days.reduce(withCompletedDay, noStreak);

      const counted = played.at(-1) ? played : played.slice(0, -1);
      expect(streakOn(streak, dayOf(played.length - 1))).toBe(
        counted.length - 1 - counted.lastIndexOf(false),
      );
      expect(streak.completedDays).toBe(days.length);
    }),
  );
});
