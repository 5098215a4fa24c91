import { compact, union } from 'es-toolkit';
import type { PracticeRecord, Progress, TestRecord } from '../api/practice';
import type { Day } from '../days';
import type { PlannedExercise } from './planning';
import { noStreak } from './streak';
import type { Tally } from './tally';

export interface ExerciseResult {
  stars: number;
  correct: number;
  total: number;
  levelBefore: number;
  levelAfter: number;
  personalBest: boolean;
}

export interface Session {
  id: string;
  date: Day;
  /** Fixed when the session starts, as its target is. */
  age: number;
  targetMin: number;
  activeMs: number;
  running: boolean;
  completed: boolean;
  plan: PlannedExercise[];
  /** Of the exercises played so far; the next of the plan is the current one. */
  results: ExerciseResult[];
  /** The current exercise's share of the active time. */
  box: { fromMs: number; untilMs: number };
  tally: Tally;
  answeredAt: string;
}

/** One child's practice as a device holds it. */
export interface Practice {
  progress: Progress;
  /** Only while unfinished. */
  test: { record: TestRecord; tally: Tally } | null;
  session: Session | null;
  /** The lessons that the child has had. */
  taught: string[];
}

/** A new state, and the records that became final with it. They are saved together. */
export interface Change {
  practice: Practice;
  records: PracticeRecord[];
}

/** What the rules need from outside. */
export interface Moment {
  now: string;
  today: Day;
  newId(): string;
}

export const newPractice: Practice = {
  progress: { skills: null, streak: noStreak, sessions: [] },
  test: null,
  session: null,
  taught: [],
};

export const changed = (
  practice: Practice,
  ...records: (PracticeRecord | null)[]
): Change => ({
  practice,
  records: compact(records),
});

export const noteTaught = (practice: Practice, lesson: string) =>
  changed({ ...practice, taught: union(practice.taught, [lesson]) });
