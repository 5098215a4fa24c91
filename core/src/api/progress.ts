import { z } from 'zod';
import { chartPeriods } from '../practice/levelHistory';
import { skillKeys } from '../skills';
import type { Endpoint } from './endpoint';
import * as fields from './fields';
import { plannedSkill } from './practice';

const practiceDay = z.object({
  date: fields.day,
  activeSeconds: z.int(),
  targetMin: fields.targetMin,
  completed: z.boolean(),
});

const levelHistory = z.object({
  from: fields.day,
  skills: z.record(
    z.enum(skillKeys),
    z.object({
      /** The level at the end of each day, up to the child's today. */
      daily: z.array(z.int()),
    }),
  ),
});

const weeklyReport = z.object({
  id: fields.id,
  childId: fields.id,
  weekStart: fields.day,
  minutes: z.int(),
  sessions: z.int(),
  /** Only the skills whose level changed. */
  levelDeltas: z.partialRecord(z.enum(skillKeys), z.int()),
  createdAt: fields.instant,
  days: z.array(practiceDay),
});

export const progressApi = {
  levels: {
    method: 'get',
    path: '/children/:id/levels',
    input: z.object({ period: z.enum(chartPeriods).default('month') }),
    /** The history is null until the placement test is done. */
    reply: z.object({ history: levelHistory.nullable() }),
  },
  calendar: {
    method: 'get',
    path: '/children/:id/calendar',
    /** Any date of the month. Left out, the child's today. */
    input: z.object({ month: fields.day.optional() }),
    reply: z.object({ days: z.array(practiceDay) }),
  },
  plan: {
    method: 'get',
    path: '/children/:id/plan',
    reply: z.object({ plan: z.array(plannedSkill) }),
  },
  reports: {
    method: 'get',
    path: '/children/:id/reports',
    input: z.object({ before: fields.day.optional() }),
    reply: z.object({
      /** The newest first. */
      reports: z.array(weeklyReport),
      /** The `before` of the next page. */
      next: fields.day.nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;

export type PracticeDay = z.infer<typeof practiceDay>;
export type LevelHistory = z.infer<typeof levelHistory>;
export type WeeklyReport = z.infer<typeof weeklyReport>;
