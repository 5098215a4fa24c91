import type { Random } from '../random';
import type { SkillKey } from '../skills';

export type AnswerView =
  'pick' | 'set' | 'order' | 'stream' | 'board' | 'motion';

/** A lesson trial is short and unscored; a placement trial is exactly one item. */
export type Purpose = 'practice' | 'placement' | 'lesson';

export type Verdict = 'right' | 'wrong';

export interface Phase {
  /** Unique within a question. */
  name: string;
  /** Left out on a last phase that waits for the child. */
  ms?: number;
  /** Taps count only in an open phase. */
  open?: boolean;
}

export interface Tap {
  target: string;
  phase: string;
}

/** How one question is played. Everything here is a pure function of the question and its taps. */
export interface Play<Question> {
  phases(question: Question): Phase[];
  /** What can be tapped after these taps. */
  targets(question: Question, taps: readonly Tap[]): string[];
  /** Null while the answer is unfinished. `expired` is true once the last phase has run out, and then a verdict is due. */
  judge(
    question: Question,
    taps: readonly Tap[],
    expired: boolean,
  ): Verdict | null;
  /** One right way to answer; empty where the child should hold still. */
  solve(question: Question): Tap[];
}

/** Plain data: one question, a short run of them, or a stream. */
export interface Trial<Question = unknown> {
  exerciseId: string;
  level: number;
  seed: number;
  purpose: Purpose;
  questions: Question[];
  /** Each scored item lists its questions by index, and is right only if all of them are. */
  items: number[][];
}

export type Deal<Question> = Pick<Trial<Question>, 'questions' | 'items'>;

export interface ExerciseFacts {
  id: string;
  skillKey: SkillKey;
  minAge: number;
  view: AnswerView;
  /** The age from which the placement test uses this exercise for its skill. */
  placementFromAge?: number;
}

export interface Exercise<Question = unknown, Settings = unknown>
  extends ExerciseFacts, Play<Question> {
  pictureOnly: boolean;
  /** Its questions follow one another in one scene, without a break. */
  continuous: boolean;
  /** How long an answer stays on screen before the next question. */
  feedbackMs: number;
  /** Where a tap moves the targets: how long they take to come to rest. No touch counts meanwhile. */
  moveMs?: number;
  levelMin: number;
  levelMax: number;
  /** JSON Schema of one level's settings. */
  readonly paramsSchema: object;
  settingsAt(level: number): Settings;
  generate(level: number, seed: number, purpose?: Purpose): Trial<Question>;
}

export type Dealer<Question, Settings> = (
  settings: Settings,
  random: Random,
  purpose: Purpose,
  seed: number,
) => Deal<Question>;
