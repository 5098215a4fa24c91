import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';

/** Places a seven-year-old at level 5 in every skill: the first item of each block is right and the rest are wrong. */
export const levelFiveAnswers = range(60).map(item => item % 6 === 0);

export const completedTest = (
  completedAt,
  answers = levelFiveAnswers,
  age = 7,
) => ({
  kind: 'test',
  id: randomUUID(),
  age,
  answers,
  state: 'completed',
  startedAt: completedAt,
  completedAt,
});

export const attempt = (createdAt, figures = {}) => ({
  kind: 'attempt',
  id: randomUUID(),
  sessionId: randomUUID(),
  testId: null,
  exerciseId: 'odd_one_out',
  skillKey: 'logic',
  level: 5,
  correct: 10,
  total: 10,
  reactionMsAvg: 1800,
  createdAt,
  ...figures,
});

export const session = (date, minutes, more = {}) => ({
  kind: 'session',
  id: randomUUID(),
  date,
  state: minutes >= 15 ? 'completed' : 'paused',
  targetMin: 15,
  activeSeconds: minutes * 60,
  ...more,
});
