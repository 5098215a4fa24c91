import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, chanceOfMarking, markAll, placesOf } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { toys, type Toy } from '../tokens';

const animals = [
  'butterfly',
  'camel-calf',
  'cow',
  'crane',
  'duck',
  'elephant',
  'goat',
  'hedgehog',
  'herding-dog',
  'honeybee',
  'horse',
  'lady-beetle',
  'lamb',
  'marmot',
  'owl',
  'penguin',
  'snail',
  'snow-leopard',
  'turtle',
  'yak',
] as const satisfies PictureName[];

const places = [
  'steppe',
  'desert',
  'snow',
  'night',
  'lake',
  'forest',
  'sunset',
  'ger',
] as const;

/** There are thousands, so that a lure has hardly ever been shown before. */
export interface Photo {
  animal: (typeof animals)[number];
  toy: Toy;
  place: (typeof places)[number];
}

export interface SeenIt {
  photos: Photo[];
  /** Which of the photos the album shows, page by page. */
  album: number[];
  pageMs: number;
  waitMs: number;
}

const settings = z.object({
  pages: z.int(),
  photos: z.int(),
  /** How many of its three parts a photo has in common with its twin; 0 for no twins. */
  shared: z.int(),
  pageMs: z.int(),
  waitMs: z.int(),
});

export const pagePhase = (page: number) => `page-${page}`;

/** Lone photos, or twins. Lures have twins too, so having one says nothing. */
function takePhotos(count: number, shared: number, random: Random): Photo[][] {
  const props = random.sample(toys, count);
  const backdrops = random.shuffle(places);
  const placeAt = (turn: number) => backdrops[turn % backdrops.length];

  if (shared === 0) {
    return random
      .sample(animals, count)
      .map((animal, turn) => [
        { animal, toy: props[turn], place: placeAt(turn) },
      ]);
  }
  return random.sample(animals, count / 2).map((animal, pair) => {
    const first = { animal, toy: props[2 * pair], place: placeAt(2 * pair) };
    const toy = props[2 * pair + 1];
    const place = placeAt(2 * pair + 1);
    const changes =
      shared === 1 ? { toy, place } : random.pick([{ toy }, { place }]);
    return [first, { ...first, ...changes }];
  });
}

export const seenIt = defineExercise<SeenIt, z.infer<typeof settings>>({
  id: 'seen_it',
  skillKey: 'visual_memory',
  minAge: 3,
  view: 'set',
  feedbackMs: 1100,
  settings,
  levels: levelTable(
    ['pages', 'photos', 'shared', 'pageMs', 'waitMs'],
    [
      [1, 3, 0, 3500, 1200],
      [1, 4, 0, 3000, 2000],
      [2, 4, 0, 3000, 2000],
      [3, 6, 0, 2600, 2000],
      [4, 9, 0, 2400, 2000],
      [5, 12, 0, 2200, 2000],
      [4, 8, 1, 2400, 2000],
      [5, 12, 1, 2200, 2000],
      [6, 12, 1, 2200, 2000],
      [6, 12, 1, 1800, 2500],
      [4, 8, 2, 2400, 2500],
      [5, 12, 2, 2400, 2500],
      [6, 12, 2, 2400, 2500],
      [6, 12, 2, 2000, 2500],
      [7, 16, 2, 2000, 2500],
      [7, 16, 2, 1700, 3000],
      [8, 16, 2, 1700, 3000],
      [8, 16, 2, 1500, 3000],
      [8, 16, 2, 1300, 3500],
      [8, 16, 2, 1100, 4000],
    ],
  ),
  guessChance: ({ pages, photos }) => chanceOfMarking(pages, photos),
  ask({ pages, photos: count, shared, pageMs, waitMs }, random) {
    const families = takePhotos(count, shared, random);
    const photos = random.shuffle(families.flat());
    const album = random
      .sample(families, pages)
      .map(family => photos.indexOf(random.pick(family)));
    return { photos, album, pageMs, waitMs };
  },
  phases: ({ album, pageMs, waitMs }) => [
    { name: 'ready', ms: 600 },
    ...album.map((_, page) => ({ name: pagePhase(page), ms: pageMs })),
    { name: 'wait', ms: waitMs },
    answerPhase(),
  ],
  ...markAll(
    ({ photos }) => placesOf(photos),
    ({ album }) => album,
  ),
});
