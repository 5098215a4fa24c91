import { randomUUID } from 'node:crypto';
import { bySkill, newPractice, placedAt } from '@unaga/core';

export const placed = {
  ...newPractice,
  progress: { ...newPractice.progress, skills: bySkill(() => placedAt(5)) },
};

/** Applies rules as a device does, passing the state through JSON each time as its storage would. */
export function deviceWith(practice, today = '2027-03-11') {
  const device = {
    practice,
    today,
    records: [],
    apply(rule, ...inputs) {
      const change = rule(device.practice, ...inputs, {
        now: `${device.today}T04:00:00.000Z`,
        today: device.today,
        newId: randomUUID,
      });
      device.practice = JSON.parse(JSON.stringify(change.practice));
      device.records.push(...change.records);
    },
  };
  return device;
}
