import { z } from 'zod';
import { AGE_MIN } from '../bands';
import { DAY_MS } from '../days';
import { TARGET_MIN } from '../practice/dayTotals';
import { PLACEMENT_ITEMS } from '../practice/placement';
import { planReasons } from '../practice/planning';
import { LEVEL_MAX, LEVEL_MIN, skillKeys } from '../skills';
import { childReply } from './children';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

export const RECORDS_PER_UPLOAD = 200;

const level = z.int().min(LEVEL_MIN).max(LEVEL_MAX);

const attempt = z
  .object({
    kind: z.literal('attempt'),
    id: fields.id,
    sessionId: fields.id.nullable().default(null),
    testId: fields.id.nullable().default(null),
    // Not held against the catalogue: an app may be newer than its server.
    exerciseId: z.string().regex(/^[a-z][a-z0-9_]{0,39}$/),
    skillKey: z.enum(skillKeys),
    level,
    correct: z.int().min(0),
    total: z.int().min(1).max(10_000),
    reactionMsAvg: z.int().min(0).max(DAY_MS),
    createdAt: fields.instant,
  })
  .refine(
    ({ correct, total }) => correct <= total,
    'correct is more than total',
  )
  .refine(
    ({ sessionId, testId }) => (sessionId === null) !== (testId === null),
    'needs either a sessionId or a testId',
  );

const sessionTime = z.object({
  id: fields.id,
  date: fields.day,
  targetMin: fields.targetMin,
  activeSeconds: z
    .int()
    .min(0)
    .max(TARGET_MIN.most * 60),
});

export const plannedSkill = z.object({
  skillKey: z.enum(skillKeys),
  reason: z.enum(planReasons),
  played: z.boolean(),
});

const session = sessionTime.extend({
  kind: z.literal('session'),
  state: z.enum(['planned', 'active', 'paused', 'completed', 'expired']),
  /** Sent while the session is open. One that cannot be read must not cost the child the minutes. */
  plan: z.array(plannedSkill).max(skillKeys.length).optional().catch(undefined),
});

/** Carries the answers, not the levels: the server works those out itself. */
export const testRecord = z
  .object({
    kind: z.literal('test'),
    id: fields.id,
    age: z.int().min(AGE_MIN).max(1000),
    answers: z.array(z.boolean()).max(PLACEMENT_ITEMS),
    state: z.enum(['in_progress', 'completed', 'abandoned']),
    startedAt: fields.instant,
    completedAt: fields.instant.nullable().default(null),
  })
  .refine(
    ({ state, answers, completedAt }) =>
      [answers.length === PLACEMENT_ITEMS, completedAt !== null].every(
        sign => sign === (state === 'completed'),
      ),
    `a test is completed exactly when it has ${PLACEMENT_ITEMS} answers and a completedAt`,
  );

export const practiceRecord = z.discriminatedUnion('kind', [
  attempt,
  session,
  testRecord,
]);

const skillLevel = z.object({
  level,
  rollingAccuracy: z.number().min(0).max(1),
  startLevel: level,
  bestLevel: level,
  practisedOn: z.iso.date().nullable(),
  /** The most recently played last. */
  recentExercises: z.array(z.string()),
});

const progress = z.object({
  /** Null until a placement test is done. */
  skills: z.record(z.enum(skillKeys), skillLevel).nullable(),
  streak: z.object({
    lastDay: z.iso.date().nullable(),
    length: z.int(),
    completedDays: z.int(),
  }),
  /** The latest only: enough to add up today's minutes. */
  sessions: z.array(sessionTime.extend({ date: z.iso.date() })),
});

const upload = z.object({
  deviceId: fields.id,
  sentAt: fields.instant,
  /** The `receivedAt` of the last upload that left nothing unsent on this device. */
  playedAfter: fields.instant.nullish(),
  utcOffsetMin: fields.utcOffsetMin,
  /** In the order they were played. Each is checked on its own, so that a bad one blocks no other. */
  records: z
    .array(z.looseObject({ id: z.string().max(64) }))
    .max(RECORDS_PER_UPLOAD),
  /** Nothing was played since this device's last upload, so no other device is told of it. */
  repeat: z.boolean().optional(),
});

export const practiceApi = {
  sync: {
    method: 'post',
    path: '/children/:id/sync',
    input: upload,
    reply: z.object({
      accepted: z.array(z.string()),
      rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
      receivedAt: fields.instant,
      progress,
      child: childReply,
      devicePinHash: z.string(),
    }),
  },
} as const satisfies Record<string, Endpoint>;

export type Attempt = z.infer<typeof attempt>;
export type SessionTime = z.infer<typeof sessionTime>;
export type PlannedSkill = z.infer<typeof plannedSkill>;
export type SessionRecord = z.infer<typeof session>;
export type TestRecord = z.infer<typeof testRecord>;
export type PracticeRecord = z.infer<typeof practiceRecord>;
export type SkillLevel = z.infer<typeof skillLevel>;
export type Progress = z.infer<typeof progress>;
export type Upload = z.infer<typeof upload>;
