import { MINUTE_MS, type Fix } from '@unaga/core';

/** In Ulaanbaatar: one fresh point, and one old enough to be grey. */
export function samplePlace(age: number, now: Date): Fix {
  const { minutesAgo, ...place } =
    age < 10
      ? { lat: 47.9212, lng: 106.9121, accuracyM: 35, minutesAgo: 3 }
      : { lat: 47.9158, lng: 106.9246, accuracyM: 120, minutesAgo: 95 };
  const recordedAt = new Date(now.getTime() - minutesAgo * MINUTE_MS);
  return { ...place, recordedAt: recordedAt.toISOString() };
}
