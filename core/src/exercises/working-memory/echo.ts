import { difference, range, without } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { itemsOfRareAndCommon } from '../streams';
import { toys, type Toy } from '../tokens';

export interface Beat {
  picture: Toy;
  back: number;
  /** Up to `back` pictures, the latest first. */
  earlier: Toy[];
  hint: number;
  windowMs: number;
}

export const DRUM = 'drum';
/** How long a picture takes to drift from the drum to its cloud. */
export const DRIFT_MS = 450;

const settings = z.object({
  back: z.int(),
  /** The pictures that could be an echo: all but the first `back`. */
  beats: z.int(),
  /** Pictures that repeat one step too soon or too late. */
  lures: z.int(),
  /** How clearly a picture shows through its cloud, from 0 to 1. */
  hint: z.number(),
  windowMs: z.int(),
});

const ECHO_SHARE = 0.3;
/** So few pictures take turns that all grow familiar, and only their order tells. */
const SPARE_PICTURES = 4;

/** In a lesson the clouds are thin, so that the rule can be seen. */
const LESSON_HINT = 0.45;

type Role = 'echo' | 'lure' | 'plain';
const lessonRoles: Role[] = ['plain', 'echo', 'plain', 'echo'];

const repeated = (role: Role, count: number) => range(count).map(() => role);

function castPictures(roles: Role[], back: number, random: Random) {
  const pool = random.sample(without(toys, DRUM), back + SPARE_PICTURES);
  const latestFirst: Toy[] = [];
  let luresMissed = 0;

  for (const role of [...repeated('plain', back), ...roles]) {
    const recent = latestFirst.slice(0, back + 1);
    const echoed = recent[back - 1];
    const unheard = difference(pool, recent);
    const fitting = {
      echo: [echoed],
      lure: recent
        .slice(Math.max(back - 2, 0))
        .filter(picture => picture !== echoed),
      plain: unheard,
    }[role];
    luresMissed += Number(fitting.length === 0);
    latestFirst.unshift(random.pick(fitting.length > 0 ? fitting : unheard));
  }
  return { pictures: latestFirst.reverse(), luresMissed };
}

export const isEcho = ({ picture, earlier, back }: Beat) =>
  earlier[back - 1] === picture;

export const echo = defineStream<Beat, z.infer<typeof settings>>({
  id: 'echo',
  skillKey: 'working_memory',
  minAge: 6,
  view: 'stream',
  feedbackMs: 400,
  settings,
  levels: levelTable(
    ['back', 'beats', 'lures', 'hint', 'windowMs'],
    [
      [1, 7, 0, 0.9, 3400],
      [1, 7, 0, 0.4, 3400],
      [1, 7, 0, 0.15, 3400],
      [1, 7, 0, 0, 3400],
      [1, 7, 0, 0, 2800],
      [1, 10, 1, 0, 2200],
      [1, 10, 2, 0, 1500],
      [2, 7, 0, 0, 3000],
      [2, 10, 0, 0, 2000],
      [2, 10, 1, 0, 2000],
      [2, 10, 2, 0, 1800],
      [2, 13, 3, 0, 1400],
      [3, 7, 0, 0, 2600],
      [3, 10, 0, 0, 1800],
      [3, 10, 1, 0, 1800],
      [3, 10, 2, 0, 1500],
      [4, 7, 1, 0, 2300],
      [4, 10, 1, 0, 1600],
      [4, 10, 2, 0, 1500],
      [4, 13, 3, 0, 1200],
    ],
  ),
  deal({ back, beats, lures, hint, windowMs }, random, purpose) {
    const echoes = Math.round(beats * ECHO_SHARE);
    const roles = [
      ...repeated('echo', echoes),
      ...repeated('lure', lures),
      ...repeated('plain', beats - echoes - lures),
    ];
    const { pictures } = bestOf(
      30,
      () =>
        castPictures(
          purpose === 'lesson' ? lessonRoles : random.shuffle(roles),
          back,
          random,
        ),
      ({ luresMissed }) => luresMissed,
    );
    const questions = pictures.map((picture, turn) => ({
      picture,
      back,
      earlier: pictures.slice(0, turn).reverse().slice(0, back),
      hint: purpose === 'lesson' ? Math.max(hint, LESSON_HINT) : hint,
      windowMs,
    }));
    return {
      questions,
      items: itemsOfRareAndCommon(questions.map(isEcho), random, back),
    };
  },
  phases: ({ windowMs }) => [
    { name: 'drift', ms: DRIFT_MS },
    answerPhase(windowMs),
  ],
  ...pickOne<Beat>(
    () => [DRUM],
    beat => (isEcho(beat) ? DRUM : null),
  ),
});
