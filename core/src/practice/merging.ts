import { mapValues } from 'es-toolkit';
import type { Attempt, SkillLevel, TestRecord } from '../api/practice';
import { dayAt, type Day } from '../days';
import { skillKeys, type BySkill, type SkillKey } from '../skills';
import type { DeviceClock } from './deviceClock';
import type { LatePlay, LevelStep } from './levelHistory';
import { placementResults } from './placement';
import { afterAttempt, placedAt } from './skillLevels';

export interface DatedSkillLevel extends SkillLevel {
  /** When the play that set it took place. */
  updatedAtMs: number;
}

export interface MergedAttempt extends Attempt {
  playedOn: Day;
}

interface Known {
  skills: BySkill<DatedSkillLevel> | null;
  /** When this device's latest record was played. */
  lastPlayedMs: number;
}

/**
 * Folds one device's new records, in the order they were played, into what the server knows.
 * Between devices the time of play decides: a late record leaves a newer level alone, and is handed back for the history.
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
  const steps: LevelStep[] = [];
  const late: LatePlay[] = [];

  const justPlayed = (skillKey: SkillKey) => ({
    skillKey,
    playedOn: dayAt(lastPlayedMs, utcOffsetMin),
    playedAtMs: lastPlayedMs,
  });

  function stepTo(skillKey: SkillKey, skill: SkillLevel): DatedSkillLevel {
    const { level, rollingAccuracy } = skill;
    steps.push({ ...justPlayed(skillKey), level, rollingAccuracy });
    return { ...skill, updatedAtMs: lastPlayedMs };
  }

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
    if (!completedAt) {
      return;
    }
    const levels = placementResults(test);
    if (skills) {
      late.push(
        ...skillKeys.map(key => ({
          ...justPlayed(key),
          level: levels[key],
          score: null,
        })),
      );
    } else {
      skills = mapValues(levels, (level, key) => stepTo(key, placedAt(level)));
    }
  }

  function mergeAttempt(attempt: Attempt) {
    const { skillKey, level, correct, total } = attempt;
    const createdAt = nextStamp(attempt.createdAt);
    const played = justPlayed(skillKey);
    attempts.push({ ...attempt, createdAt, playedOn: played.playedOn });
    if (!attempt.sessionId) {
      return;
    }
    if (skills && lastPlayedMs >= skills[skillKey].updatedAtMs) {
      const after = afterAttempt(skills[skillKey], attempt, played.playedOn);
      skills = { ...skills, [skillKey]: stepTo(skillKey, after) };
    } else {
      late.push({ ...played, level, score: { correct, total } });
    }
  }

  for (const record of records) {
    if (record.kind === 'test') {
      mergeTest(record);
    } else {
      mergeAttempt(record);
    }
  }
  return { skills, lastPlayedMs, attempts, tests, steps, late };
}
