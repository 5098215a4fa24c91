import { mapValues } from 'es-toolkit';
import type { Attempt, SkillLevel, TestRecord } from '../api/practice';
import { dayAt, type Day } from '../days';
import type { BySkill } from '../skills';
import type { DeviceClock } from './deviceClock';
import { placementResults } from './placement';
import { afterAttempt, placedAt } from './skillLevels';

export interface DatedSkillLevel extends SkillLevel {
  /** When the play that set it took place. */
  updatedAtMs: number;
}

export interface MergedAttempt extends Attempt {
  playedOn: Day;
  levelAfter: number;
}

interface Known {
  skills: BySkill<DatedSkillLevel> | null;
  /** When this device's latest record was played. */
  lastPlayedMs: number;
}

/**
 * Folds one device's new records, in the order they were played, into what the server knows.
 * Between devices the time of play decides: a late record adds history and leaves a newer level alone.
 */
export function mergeRecords(
  known: Known,
  records: readonly (Attempt | TestRecord)[],
  clock: DeviceClock,
  utcOffsetMin: number,
) {
  let { skills, lastPlayedMs } = known;
  const attempts: MergedAttempt[] = [];
  const tests: TestRecord[] = [];

  function nextStamp(deviceStamp: string) {
    lastPlayedMs = clock.playedAtMs(deviceStamp, lastPlayedMs);
    return new Date(lastPlayedMs).toISOString();
  }

  function mergeTest(test: TestRecord) {
    const completedAt = test.completedAt && nextStamp(test.completedAt);
    tests.push({
      ...test,
      startedAt: new Date(clock.playedAtMs(test.startedAt, 0)).toISOString(),
      completedAt,
    });
    if (completedAt) {
      skills ??= mapValues(placementResults(test), level => ({
        ...placedAt(level),
        updatedAtMs: lastPlayedMs,
      }));
    }
  }

  function mergeAttempt(attempt: Attempt) {
    const createdAt = nextStamp(attempt.createdAt);
    const playedOn = dayAt(lastPlayedMs, utcOffsetMin);
    let levelAfter = attempt.level;
    if (
      skills &&
      attempt.sessionId &&
      lastPlayedMs >= skills[attempt.skillKey].updatedAtMs
    ) {
      const after = afterAttempt(skills[attempt.skillKey], attempt, playedOn);
      skills = {
        ...skills,
        [attempt.skillKey]: { ...after, updatedAtMs: lastPlayedMs },
      };
      levelAfter = after.level;
    }
    attempts.push({ ...attempt, createdAt, playedOn, levelAfter });
  }

  for (const record of records) {
    if (record.kind === 'test') {
      mergeTest(record);
    } else {
      mergeAttempt(record);
    }
  }
  return { skills, lastPlayedMs, attempts, tests };
}
