import { chunk, invariant, minBy } from 'es-toolkit';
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
type Settings = z.infer<typeof settings>;

export const pagePhase = (page: number) => `page-${page}`;

const toyPairs = chunk(toys, 2);
const placePairs = chunk(places, 2);
const photoParts = ['animal', 'toy', 'place'] as const;

/**
 * The photos available to the trial with this `seed`: each animal with 2 toys in 2 places.
 * The pair counts, 9 and 4, are coprime, so the pools of any 36 consecutive seeds are disjoint.
 */
function createPhotoPool(seed: number): Photo[] {
  return animals.flatMap((animal, animalIndex) => {
    const offset = seed + animalIndex;
    const toyPair = toyPairs[offset % toyPairs.length];
    const placePair = placePairs[offset % placePairs.length];
    return toyPair.flatMap(toy =>
      placePair.map(place => ({ animal, toy, place })),
    );
  });
}

const countSharedParts = (first: Photo, second: Photo) =>
  photoParts.filter(part => first[part] === second[part]).length;

const findTwins = (pool: Photo[], photo: Photo, sharedPartCount: number) =>
  pool.filter(
    other =>
      other.animal === photo.animal &&
      countSharedParts(photo, other) === sharedPartCount,
  );

/** Groups of one photo, or of two twins. Lures have twins too, so a twin does not reveal the answer. */
function selectPhotoGroups(
  pool: Photo[],
  { photos: photoCount, shared }: Settings,
  random: Random,
): Photo[][] {
  const groups: Photo[][] = [];
  const selected: Photo[] = [];
  const countPlaceUses = ({ place }: Photo) =>
    selected.filter(photo => photo.place === place).length;
  let candidates = random.shuffle(pool);

  while (selected.length < photoCount) {
    const photo = minBy(candidates, countPlaceUses);
    invariant(photo, `photoCount ${photoCount} exceeds the photo pool`);
    const group =
      shared === 0
        ? [photo]
        : [photo, random.pick(findTwins(pool, photo, shared))];
    groups.push(group);
    selected.push(...group);
    candidates = candidates.filter(({ animal, toy }) =>
      group.every(member => member.animal !== animal && member.toy !== toy),
    );
  }
  return groups;
}

export const seenIt = defineExercise<SeenIt, Settings>({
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
  ask(level, random, _purpose, seed) {
    const { pages, pageMs, waitMs } = level;
    const groups = selectPhotoGroups(createPhotoPool(seed), level, random);
    const photos = random.shuffle(groups.flat());
    const album = random
      .sample(groups, pages)
      .map(group => photos.indexOf(random.pick(group)));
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
