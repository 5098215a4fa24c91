import { z } from 'zod';
import { answerPhase, pickOne } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { children, type Person } from './faces';
import {
  tellChestStory,
  tellIncident,
  type ChestStory,
  type IncidentStory,
  type StoryFeeling,
} from './stories';

export interface WhatHappened {
  hero: Person;
  story: IncidentStory | ChestStory;
  /** A feeling that the hero puts on in the last picture. */
  mask: StoryFeeling | null;
  options: StoryFeeling[];
  answer: StoryFeeling;
  windowMs: number | null;
}

/** The pictures come one by one, which shows the order to read them in. */
export const PANEL_MS = 550;

/** Two or more openings stand between the wish and the end; a single one is the end. */
const panelCount = (story: WhatHappened['story']) =>
  'peeks' in story && story.peeks.length > 1 ? story.peeks.length + 2 : 2;

/** Anger is never offered beside sadness or disgust, since a child could rightly feel either. */
const optionSets = {
  two: [['happy', 'sad']],
  three: [
    ['happy', 'sad', 'scared'],
    ['happy', 'angry', 'scared'],
  ],
  anyThree: [
    ['happy', 'sad', 'scared'],
    ['happy', 'angry', 'scared'],
    ['happy', 'sad', 'disgusted'],
  ],
  four: [['happy', 'sad', 'scared', 'disgusted']],
} satisfies Record<string, StoryFeeling[][]>;

const settings = z.object({
  /** How often the chest is opened. With 0 the story is a plain incident; from 2 it turns on who saw what. */
  peeks: z.int(),
  people: z.int(),
  options: z.enum(['two', 'three', 'anyThree', 'four']),
  masked: z.boolean(),
  /** Those who miss an opening are blindfolded, or leave; in the end the children change places too. */
  staging: z.enum(['blindfold', 'leaving', 'moving']),
  windowMs: z.int().nullable(),
});

export const whatHappened = defineExercise<
  WhatHappened,
  z.infer<typeof settings>
>({
  id: 'what_happened',
  skillKey: 'emotion_recognition',
  minAge: 3,
  view: 'pick',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['peeks', 'people', 'options', 'masked', 'staging', 'windowMs'],
    [
      [0, 1, 'two', false, 'blindfold', null],
      [0, 1, 'three', false, 'blindfold', null],
      [0, 1, 'anyThree', false, 'blindfold', null],
      [1, 1, 'two', false, 'blindfold', null],
      [1, 1, 'anyThree', false, 'blindfold', null],
      [1, 2, 'anyThree', false, 'blindfold', null],
      [2, 1, 'anyThree', false, 'blindfold', null],
      [2, 1, 'four', false, 'blindfold', null],
      [2, 2, 'four', false, 'blindfold', null],
      [2, 2, 'four', true, 'blindfold', null],
      [3, 2, 'four', true, 'blindfold', null],
      [3, 2, 'four', true, 'leaving', null],
      [4, 2, 'four', true, 'leaving', null],
      [4, 2, 'four', true, 'moving', null],
      [4, 2, 'four', true, 'moving', 7000],
      [4, 2, 'four', true, 'moving', 4800],
      [4, 2, 'four', true, 'moving', 3300],
      [4, 2, 'four', true, 'moving', 2300],
      [4, 2, 'four', true, 'moving', 1600],
      [4, 2, 'four', true, 'moving', 1100],
    ],
  ),
  guessChance: ({ options }) => 1 / optionSets[options][0].length,
  ask(level, random, purpose) {
    const [hero, friend] = random.sample(children, 2);
    const inChest = level.peeks > 0;
    const sets: StoryFeeling[][] = optionSets[level.options];
    // Nothing in the chest is a cause for anger.
    const options = random.shuffle(
      random.pick(sets.filter(set => !(inChest && set.includes('angry')))),
    );
    const answer = random.pick(options);
    const plot = { hero, friend, answer, options };
    // The lesson speaks of a missed opening, so it must show one.
    const missed =
      purpose === 'lesson' && level.peeks > 1
        ? 1
        : random.int(0, Math.max(0, level.peeks - 1));
    return {
      hero,
      story: inChest
        ? tellChestStory(plot, { ...level, missed }, random)
        : tellIncident(plot, random),
      // Now and then the mask is true, so it rules nothing out.
      mask: level.masked ? random.pick(options) : null,
      options,
      answer,
      windowMs: level.windowMs,
    };
  },
  phases: ({ story, windowMs }) => [
    { name: 'telling', ms: panelCount(story) * PANEL_MS },
    answerPhase(windowMs),
  ],
  ...pickOne(
    ({ options }) => options,
    ({ answer }) => answer,
  ),
});
