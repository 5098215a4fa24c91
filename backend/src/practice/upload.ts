import {
  deviceClock,
  lateSteps,
  mergeRecords,
  practiceRecord,
  skillKeys,
  type Attempt,
  type DeviceClock,
  type PracticeRecord,
  type TestRecord,
  type Upload,
} from '@unaga/core';
import { mapValues, omit, uniqBy } from 'es-toolkit';
import { asChild } from '../db/children';
import { readStepsBefore } from '../db/levelSteps';
import type { Db } from '../db/pool';
import { correctReports } from '../db/reports';
import {
  lockChildForUpload,
  readStoredPractice,
  saveUpload,
  type StoredPractice,
} from '../db/uploads';
import { found } from '../http/errors';
import { computeStreak, mergeSessions, normalizeSessions } from './sessions';

/** A test is sent again as it grows, so its fullest copy counts. Of an attempt, the first does. */
function deduplicateRecords(records: (Attempt | TestRecord)[]) {
  const tests = records.filter(record => record.kind === 'test');
  const isSuperseded = (record: Attempt | TestRecord) =>
    record.kind === 'test' &&
    tests.some(
      test =>
        test.id === record.id && test.answers.length > record.answers.length,
    );
  return uniqBy(
    records.filter(record => !isSuperseded(record)),
    record => record.id,
  );
}

async function mergeAttemptsAndTests(
  db: Db,
  child: { id: string; utcOffsetMin: number },
  stored: StoredPractice,
  records: (Attempt | TestRecord)[],
  clock: DeviceClock,
) {
  const newRecords = deduplicateRecords(records).filter(
    record => !stored.finalIds.includes(record.id),
  );
  const { skills, late, ...merged } = mergeRecords(
    stored,
    newRecords,
    clock,
    child.utcOffsetMin,
  );
  if (late.length > 0) {
    const earlierSteps = await readStepsBefore(db, child.id, late);
    merged.steps.push(...lateSteps(late, [...earlierSteps, ...merged.steps]));
  }
  const changedSkills = skillKeys.flatMap(skillKey =>
    skills && skills[skillKey] !== stored.skills?.[skillKey]
      ? [{ skillKey, ...skills[skillKey] }]
      : [],
  );
  return {
    skills: skills && mapValues(skills, skill => omit(skill, ['updatedAtMs'])),
    changes: { ...merged, changedSkills },
  };
}

function validateRecords(sent: Upload['records']) {
  const records: PracticeRecord[] = [];
  const accepted: string[] = [];
  const rejected: { id: string; reason: string }[] = [];
  for (const record of sent) {
    const { data, error } = practiceRecord.safeParse(record);
    if (error) {
      const [{ path, message }] = error.issues;
      rejected.push({ id: record.id, reason: [...path, message].join(': ') });
    } else {
      records.push(data);
      accepted.push(record.id);
    }
  }
  return { records, accepted, rejected };
}

/** Stores what a device played, and answers with the child's progress on all devices. Run it in a transaction. */
export async function processUpload(
  db: Db,
  childId: string,
  upload: Upload,
  now: Date,
) {
  const { records, accepted, rejected } = validateRecords(upload.records);
  const clock = deviceClock(
    upload.sentAt,
    upload.utcOffsetMin,
    now.getTime(),
    upload.playedAfter,
  );
  const { reportedUntil, devicePinHash, ...childRow } = found(
    await lockChildForUpload(db, childId),
  );
  const child = { ...childRow, utcOffsetMin: upload.utcOffsetMin };

  const sessions = normalizeSessions(
    records.filter(record => record.kind === 'session'),
    clock,
  );
  const stored = await readStoredPractice(
    db,
    childId,
    upload.deviceId,
    records.map(({ id }) => id),
    [clock.today, ...sessions.map(({ date }) => date)],
  );

  const { skills, changes } = await mergeAttemptsAndTests(
    db,
    child,
    stored,
    records.filter(record => record.kind !== 'session'),
    clock,
  );
  const { mergedSessions, extendedDays, completedDays } = mergeSessions(
    stored.sessions,
    sessions,
  );
  const streak = await computeStreak(db, child, completedDays);
  await saveUpload(
    db,
    childId,
    upload,
    { ...changes, sessions, completedDays, streak },
    now,
  );

  const [earliestDay] = [
    ...extendedDays,
    ...changes.steps.map(step => step.playedOn),
  ].sort();
  if (earliestDay && reportedUntil && earliestDay < reportedUntil) {
    await correctReports(db, childId, earliestDay, now);
  }

  return {
    accepted,
    rejected,
    receivedAt: now.toISOString(),
    progress: clock.forDevice({
      skills,
      streak,
      sessions: mergedSessions.filter(({ date }) => date === clock.today),
    }),
    child: asChild(child, now),
    devicePinHash,
  };
}
