import { z } from 'zod';
import { answerPhase, pickOne } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { children, feelings, people, type Portrait } from './faces';

export interface SameFeeling {
  model: Portrait;
  /** A scarf hides the model's nose and mouth. */
  eyesOnly: boolean;
  /** Each of the level's feelings once, so the options alone tell nothing. */
  options: Portrait[];
}

const settings = z.object({
  options: z.int(),
  /** Whether each option is another person. */
  crowd: z.boolean(),
  eyesOnly: z.boolean(),
  modelStrength: z.number(),
  /** Unlike the model's from level 3, so that matching outlines is not enough. */
  optionStrength: z.number(),
});

export const sameFeeling = defineExercise<
  SameFeeling,
  z.infer<typeof settings>
>({
  id: 'same_feeling',
  skillKey: 'emotion_recognition',
  minAge: 3,
  placementFromAge: 3,
  view: 'pick',
  settings,
  levels: levelTable(
    ['options', 'crowd', 'eyesOnly', 'modelStrength', 'optionStrength'],
    [
      [3, false, false, 1, 1],
      [3, true, false, 1, 1],
      [3, true, false, 0.85, 1],
      [3, true, false, 0.7, 1],
      [4, true, false, 1, 0.85],
      [4, true, false, 0.7, 1],
      [5, true, false, 0.85, 1],
      [5, true, false, 0.7, 0.9],
      [5, true, false, 0.5, 0.75],
      [6, true, false, 0.42, 0.7],
      [6, true, false, 0.36, 0.6],
      [6, true, false, 0.3, 0.5],
      [6, true, true, 0.65, 0.85],
      [6, true, true, 0.6, 0.8],
      [6, true, true, 0.55, 0.75],
      [6, true, true, 0.5, 0.7],
      [6, true, true, 0.45, 0.65],
      [6, true, true, 0.4, 0.6],
      [6, true, true, 0.35, 0.55],
      [6, true, true, 0.3, 0.5],
    ],
  ),
  guessChance: ({ options }) => 1 / options,
  ask({ options, crowd, eyesOnly, modelStrength, optionStrength }, random) {
    const offered = random.shuffle(feelings.slice(0, options));
    // The youngest meet only other children, since an angry adult can upset them.
    const cast = options > 3 ? people : children;
    const [person, ...others] = random.sample(cast, options + 1);
    return {
      model: { person, feeling: random.pick(offered), strength: modelStrength },
      eyesOnly,
      options: offered.map((feeling, place) => ({
        person: others[crowd ? place : 0],
        feeling,
        strength: optionStrength,
      })),
    };
  },
  phases: () => [answerPhase()],
  ...pickOne(
    ({ options }) => options.map(({ feeling }) => feeling),
    ({ model }) => model.feeling,
  ),
});
