import { RECORDS_PER_UPLOAD, utcOffsetOf } from '@unaga/core';
import { chunk } from 'es-toolkit';
import { playedHistory } from '../../../dev/sample/family';
import { api } from '../../support/test';

/** Uploads a placement test and `daysOfHistory` days of simulated practice for `child`. */
export async function uploadHistory(child, age: number, daysOfHistory: number) {
  const now = new Date();
  const { sync } = await api.childDevice(child);
  const history = playedHistory(
    { age, ability: age * 0.8, daysOfHistory },
    now,
  );
  for (const records of chunk(history, RECORDS_PER_UPLOAD)) {
    await sync(records, { utcOffsetMin: utcOffsetOf(now) });
  }
}
