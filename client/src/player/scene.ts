import type { AgeBand, Exercise, Size } from '@unaga/core';
import { memo, type ComponentType } from 'react';
import type { SpokenLine, TextKey } from '../i18n';

/**
 * `noted` ends a placement question and must look the same for a right and a wrong answer.
 * `shown` follows `wrong`: the taps are then those of the right answer, replayed one by one.
 */
export type Outcome = 'right' | 'wrong' | 'noted' | 'shown';

/** A scene only draws these. It keeps no timer, score or sound of its own. */
export interface SceneProps<Question> {
  question: Question;
  /** The question's place in its stream. */
  index: number;
  phase: string;
  /** The targets tapped so far. */
  taps: readonly string[];
  outcome: Outcome | null;
  /** At least 320 × 408. */
  stage: Size;
  band: AgeBand;
}

export interface Lines {
  /** One short line, shown from age 6 and spoken as play begins. */
  prompt: SpokenLine;
  /** Spoken over the demonstration. A child gets a lesson for each such line once. */
  lesson: SpokenLine;
}

interface SceneParts<Question, Settings> {
  Scene: ComponentType<SceneProps<Question>>;
  /** Only where a level changes the rule, and so needs other words and a new lesson. */
  lines?(settings: Settings): Lines | undefined;
  /** False where a bar would give the moment away, or urge a tap that must be held back. */
  showsDeadline?: boolean;
}

export interface SceneEntry {
  exercise: Exercise;
  name: Extract<TextKey, `exercises.${string}.name`>;
  Scene: ComponentType<SceneProps<unknown>>;
  showsDeadline: boolean;
  linesAt(level: number): Lines;
}

export function defineScene<Question, Settings>(
  exercise: Exercise<Question, Settings>,
  {
    Scene,
    lines,
    showsDeadline = true,
  }: SceneParts<NoInfer<Question>, NoInfer<Settings>>,
): SceneEntry {
  const usual = {
    prompt: `exercises.${exercise.id}.say.prompt`,
    lesson: `exercises.${exercise.id}.say.lesson`,
  } as Lines;
  return {
    exercise,
    name: `exercises.${exercise.id}.name` as SceneEntry['name'],
    Scene: memo(Scene) as SceneEntry['Scene'],
    showsDeadline,
    linesAt: level => lines?.(exercise.settingsAt(level)) ?? usual,
  };
}
