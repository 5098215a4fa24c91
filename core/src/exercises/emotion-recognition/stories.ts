import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import type { Person } from './faces';

const toys = [
  'teddy-bear',
  'automobile',
  'drum',
  'soccer-ball',
  'kite',
  'sailboat',
  'rocket',
] as const satisfies PictureName[];

/** Surprise has no story, since it could be felt in all of them. */
const incidents = {
  happy: ['gift', 'treat', 'chick', 'trophy'],
  sad: ['lostBalloon', 'brokenCar', 'wiltedFlower', 'droppedIceCream'],
  angry: ['snatchedToy', 'toppledTower'],
  scared: ['wolf', 'storm', 'snake'],
  disgusted: ['wormyApple', 'smellySocks', 'flyInMilk'],
} as const;

export type StoryFeeling = keyof typeof incidents;
export type Toy = (typeof toys)[number];
export type Content = Toy | 'snake' | 'rottenApple';

/** Something happens that anyone would feel the same about. */
export interface IncidentStory {
  incident: (typeof incidents)[StoryFeeling][number];
  toy: Toy;
  friend: Person;
}

/** One opening of the chest. */
export interface Peek {
  content: Content;
  /** From left to right. */
  onlookers: { person: Person; sees: boolean }[];
}

/** Each child hopes for a toy. How one feels depends on what that child last saw in the chest. */
export interface ChestStory {
  wishes: { person: Person; toy: Toy }[];
  peeks: Peek[];
  /** Whoever does not see is out of the picture, and not blindfolded in it. */
  leaving: boolean;
}

interface Plot {
  hero: Person;
  friend: Person;
  answer: StoryFeeling;
  options: StoryFeeling[];
}

export const tellIncident = (
  { answer, friend }: Plot,
  random: Random,
): IncidentStory => ({
  incident: random.pick(incidents[answer]),
  toy: random.pick(toys),
  friend,
});

interface ChestPlan {
  people: number;
  peeks: number;
  staging: 'blindfold' | 'leaving' | 'moving';
  /** How many openings at the end the hero does not see. */
  missed: number;
}

export function tellChestStory(
  { hero, friend, answer, options }: Plot,
  { people, peeks, staging, missed }: ChestPlan,
  random: Random,
): ChestStory {
  const [wanted, unwanted] = random.sample(toys, 2);
  const causes: [StoryFeeling, Content][] = [
    ['happy', wanted],
    ['sad', unwanted],
    ['scared', 'snake'],
    ['disgusted', 'rottenApple'],
  ];
  const contentsFor = (felt: StoryFeeling[]) =>
    causes
      .filter(([feeling]) => felt.includes(feeling))
      .map(([, content]) => content);

  // The other openings hold what would make a wrong option right.
  const contents = random.sample(
    contentsFor(options.filter(option => option !== answer)),
    peeks - 1,
  );
  const lastSeen = peeks - 1 - missed;
  contents.splice(lastSeen, 0, ...contentsFor([answer]));

  const wishes = random.shuffle(
    [
      { person: hero, toy: wanted },
      { person: friend, toy: unwanted },
    ].slice(0, people),
  );
  function sees(person: Person, turn: number) {
    if (turn > lastSeen) {
      return person !== hero;
    }
    return (
      turn === 0 ||
      (turn === lastSeen && person === hero) ||
      random.chance(0.65)
    );
  }

  return {
    wishes,
    peeks: contents.map((content, turn) => ({
      content,
      onlookers: (staging === 'moving' ? random.shuffle(wishes) : wishes).map(
        ({ person }) => ({
          person,
          sees: sees(person, turn),
        }),
      ),
    })),
    leaving: staging !== 'blindfold',
  };
}
