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
import { readKnown, saveMerged } from '../db/attempts';
import { asChild, noteUpload } from '../db/children';
import { readStepsBefore } from '../db/levelSteps';
import type { Db } from '../db/pool';
import { correctReports } from '../db/reports';
import { found } from '../http/errors';
import { takeSessions } from './sessions';

/** A test is sent again as it grows, so its fullest copy counts. Of an attempt, the first does. */
function withoutRepeats(records: (Attempt | TestRecord)[]) {
  const tests = records.filter(record => record.kind === 'test');
  const outgrown = (record: Attempt | TestRecord) =>
    record.kind === 'test' &&
    tests.some(
      test =>
        test.id === record.id && test.answers.length > record.answers.length,
    );
  return uniqBy(
    records.filter(record => !outgrown(record)),
    record => record.id,
  );
}

async function takeAttemptsAndTests(
  db: Db,
  childId: string,
  upload: Upload,
  records: (Attempt | TestRecord)[],
  clock: DeviceClock,
) {
  const known = await readKnown(
    db,
    childId,
    upload.deviceId,
    records.map(record => record.id),
  );
  const fresh = withoutRepeats(records).filter(
    record => !known.finalIds.includes(record.id),
  );
  const { skills, late, ...merged } = mergeRecords(
    known,
    fresh,
    clock,
    upload.utcOffsetMin,
  );
  if (late.length > 0) {
    const stored = await readStepsBefore(db, childId, late);
    merged.steps.push(...lateSteps(late, [...stored, ...merged.steps]));
  }

  if (fresh.length > 0) {
    const changedSkills = skillKeys.flatMap(skillKey =>
      skills && skills[skillKey] !== known.skills?.[skillKey]
        ? [{ skillKey, ...skills[skillKey] }]
        : [],
    );
    await saveMerged(db, childId, upload.deviceId, {
      ...merged,
      changedSkills,
    });
  }
  return {
    skills: skills && mapValues(skills, skill => omit(skill, ['updatedAtMs'])),
    steps: merged.steps,
  };
}

function sortOut(sent: Upload['records']) {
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
export async function takeUpload(
  db: Db,
  childId: string,
  upload: Upload,
  now: Date,
) {
  const { records, accepted, rejected } = sortOut(upload.records);
  const clock = deviceClock(
    upload.sentAt,
    upload.utcOffsetMin,
    now.getTime(),
    upload.playedAfter,
  );
  const { reportedUntil, devicePinHash, ...child } = found(
    await noteUpload(db, childId, upload.utcOffsetMin, now),
  );

  const { skills, steps } = await takeAttemptsAndTests(
    db,
    childId,
    upload,
    records.filter(record => record.kind !== 'session'),
    clock,
  );
  const { sessions, streak, grownDays } = await takeSessions(
    db,
    child,
    records.filter(record => record.kind === 'session'),
    clock,
  );

  const [earliest] = [...grownDays, ...steps.map(step => step.playedOn)].sort();
  if (earliest && reportedUntil && earliest < reportedUntil) {
    await correctReports(db, childId, earliest, now);
  }

  return {
    accepted,
    rejected,
    receivedAt: now.toISOString(),
    progress: clock.forDevice({ skills, streak, sessions }),
    child: asChild(child, now),
    devicePinHash,
  };
}
