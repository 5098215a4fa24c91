import {
  exercises,
  planReasons,
  practiceApi,
  skillKeys,
  testRecord,
} from '@unaga/core';
import { z } from 'zod';

const tally = z.object({
  correct: z.number(),
  total: z.number(),
  reactions: z.number(),
  reactionMsSum: z.number(),
});

const plannedExercise = z.object({
  skillKey: z.enum(skillKeys),
  exerciseId: z.enum(exercises.map(({ id }) => id)),
  reason: z.enum(planReasons),
});

const exerciseResult = z.object({
  stars: z.int(),
  correct: z.number().default(0),
  total: z.number().default(0),
  levelBefore: z.int(),
  levelAfter: z.int(),
  personalBest: z.boolean(),
});

const session = z.object({
  id: z.string(),
  date: z.iso.date(),
  age: z.int(),
  targetMin: z.int(),
  activeMs: z.number(),
  running: z.boolean(),
  completed: z.boolean(),
  plan: z.array(plannedExercise),
  results: z.array(exerciseResult),
  box: z.object({ fromMs: z.number(), untilMs: z.number() }),
  tally,
  answeredAt: z.string(),
});

/** A child's practice state as the device stores it. */
export const practiceSchema = z.object({
  progress: practiceApi.sync.reply.shape.progress,
  test: z.object({ record: testRecord, tally }).nullable(),
  session: session.nullable(),
  taught: z.array(z.string()),
});
