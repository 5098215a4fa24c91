import { randomUUID } from 'node:crypto';
import { saveCode } from '@unaga/backend/db/children';
import { findAccountsAt } from '@unaga/backend/db/guardians';
import {
  addDays,
  authApi,
  childrenApi,
  familiesApi,
  localDay,
  locationApi,
  practiceApi,
  RECORDS_PER_UPLOAD,
  utcOffsetOf,
} from '@unaga/core';
import { chunk, range } from 'es-toolkit';
import { createHttp } from '../../client/src/api/http';
import type { Backend } from '../server/backend';
import { addSampleChat } from './chat';
import { backdate } from './backdate';
import { addSampleGuardians } from './guardians';
import { learner } from './learner';
import { SAMPLE_PIN, sampleChildren, sampleParent } from './logins';
import { samplePlace } from './places';
import { simulatedDevice } from './simulatedDevice';

/** The test, then a session on most days up to `now`, and part of today's. */
export function playedHistory(
  {
    age,
    ability,
    daysOfHistory,
  }: Record<'age' | 'ability' | 'daysOfHistory', number>,
  now: Date,
) {
  const today = localDay(now);
  const device = simulatedDevice(
    age,
    learner(ability, age),
    randomUUID,
    utcOffsetOf(now),
  );
  device.takeTest(addDays(today, -daysOfHistory));
  for (const daysAgo of range(daysOfHistory, 0, -1).filter(
    day => day % (age - 1) !== 0,
  )) {
    device.playDay(addDays(today, -daysAgo));
  }
  device.playDay(today, 2);
  return device.records();
}

async function createSampleFamily(backend: Backend) {
  const { url, pool } = backend;
  const send = createHttp(url);
  const now = new Date();
  const utcOffsetMin = utcOffsetOf(now);
  const { accessToken } = await send(authApi.signUp, {
    input: { ...sampleParent, locale: 'en', deviceName: 'Sample phone' },
  });
  const family = await send(
    familiesApi.create,
    {
      input: {
        name: 'Sample family',
        displayName: 'Mum',
        disclaimerAccepted: true,
      },
    },
    accessToken,
  );

  for (const sample of sampleChildren) {
    const { nickname, avatar, code } = sample;
    const birthDate = addDays(localDay(now), -(sample.age * 365 + 100));
    const { id } = await send(
      childrenApi.add,
      { input: { nickname, avatar, birthDate, pin: SAMPLE_PIN, utcOffsetMin } },
      accessToken,
    );
    await saveCode(pool, id, code);

    if (sample.daysOfHistory > 0) {
      const asChild = await send(authApi.signInChild, {
        input: { code, pin: SAMPLE_PIN, deviceName: 'Sample tablet' },
      });
      await send(
        locationApi.report,
        { id, input: samplePlace(sample.age, now) },
        asChild.accessToken,
      );
      const deviceId = randomUUID();
      for (const records of chunk(
        playedHistory(sample, now),
        RECORDS_PER_UPLOAD,
      )) {
        await send(
          practiceApi.sync,
          {
            id,
            input: {
              deviceId,
              sentAt: new Date().toISOString(),
              utcOffsetMin,
              records,
            },
          },
          asChild.accessToken,
        );
      }
      await backdate(pool, id, sample.daysOfHistory);
    }
  }
  await addSampleGuardians(backend, accessToken);
  await addSampleChat(pool, family.id);
}

/** Makes the sample family through the real API, unless the database already has it. */
export async function ensureSampleFamily(backend: Backend) {
  const { rowCount } = await backend.pool.query(
    'SELECT FROM children WHERE code = ANY ($1)',
    [sampleChildren.map(({ code }) => code)],
  );
  if (
    rowCount === 0 &&
    (await findAccountsAt(backend.pool, sampleParent.email)).length === 0
  ) {
    await createSampleFamily(backend);
  }
}
