import type {
  Feeling,
  Person,
} from '@unaga/core/exercises/emotion-recognition/faces';
import type { IncidentStory } from '@unaga/core/exercises/emotion-recognition/stories';
import {
  attentive,
  heroAtTheEnd,
  inTheLead,
  type Cutout,
  type Subject,
} from './cutouts';

type Staging = Record<
  IncidentStory['incident'],
  [before: Cutout[], after: Cutout[]]
>;

const iceCream = (x: number, y: number, size: number): Cutout[] => [
  [{ sketch: 'cone' }, x, y, size],
  [{ sketch: 'scoop' }, x, y, size],
];

function stage({ toy, friend }: IncidentStory, hero: Person): Staging {
  const passerBy: Subject = { person: friend, look: attentive };
  const laughing: Subject = {
    person: friend,
    look: { feeling: 'happy', strength: 1 },
  };
  const teasing: Subject = {
    ...laughing,
    brows: { feeling: 'angry', strength: 0.6 },
  };
  const theirs: Subject = { armOf: friend };
  const holding: Cutout = [{ armOf: hero }, 82, 94, 32, -50];
  return {
    gift: [
      [['wrapped-gift', 120, 70, 58]],
      [
        [toy, 118, 50, 54],
        [{ sketch: 'openGift' }, 118, 70, 62],
        ['sparkles', 146, 18, 22],
      ],
    ],
    treat: [
      [
        [passerBy, 130, 74, 60],
        [theirs, 110, 92, 28, 215],
        ...iceCream(102, 70, 40),
      ],
      [
        [laughing, 132, 74, 60],
        [theirs, 110, 96, 28, 195],
        holding,
        ...iceCream(90, 62, 48),
      ],
    ],
    chick: [[['egg', 118, 74, 48]], [['hatching-chick', 118, 68, 60]]],
    trophy: [
      [['soccer-ball', 118, 78, 38]],
      [
        ['soccer-ball', 142, 88, 24],
        holding,
        ['trophy', 100, 58, 54, 14],
        ['sparkles', 138, 26, 26],
      ],
    ],
    lostBalloon: [
      [['balloon', 110, 48, 76], holding],
      [
        ['cloud', 108, 16, 32],
        [{ sketch: 'trail' }, 116, 56, 44],
        ['balloon', 144, 21, 34, 12],
        holding,
      ],
    ],
    brokenCar: [
      [['automobile', 120, 68, 60]],
      [
        ['collision', 121, 48, 26],
        [{ half: 'left', of: 'automobile' }, 111, 68, 56, -16],
        [{ half: 'right', of: 'automobile' }, 130, 68, 56, 18],
      ],
    ],
    wiltedFlower: [[['rose', 120, 64, 66]], [['wilted-flower', 120, 68, 58]]],
    droppedIceCream: [
      [holding, ...iceCream(92, 60, 54)],
      [
        holding,
        [{ sketch: 'cone' }, 110, 74, 54, 65],
        [{ sketch: 'puddle' }, 130, 76, 52],
      ],
    ],
    snatchedToy: [
      [[passerBy, 142, 80, 48], [toy, 98, 64, 44], holding],
      [
        [theirs, 150, 78, 54, 275],
        [teasing, 122, 75, 58],
        [toy, 140, 34, 40, 14],
        holding,
      ],
    ],
    toppledTower: [
      [
        holding,
        [{ sketch: 'redBlock' }, 106, 90, 21],
        [{ sketch: 'blueBlock' }, 106, 69, 21],
        [{ sketch: 'redBlock' }, 106, 48, 21],
        [{ sketch: 'roofBlock' }, 106, 27, 21],
        [passerBy, 144, 80, 48],
      ],
      [
        ['collision', 98, 68, 28],
        [theirs, 114, 86, 40, 230],
        [teasing, 134, 75, 58],
        [{ sketch: 'redBlock' }, 98, 94, 17, 10],
        [{ sketch: 'blueBlock' }, 79, 93, 17, -28],
        [{ sketch: 'redBlock' }, 94, 44, 18, 35],
        [{ sketch: 'roofBlock' }, 92, 18, 18, -50],
      ],
    ],
    wolf: [
      [['evergreen-tree', 122, 56, 78]],
      [
        ['evergreen-tree', 138, 46, 78],
        ['wolf', 116, 68, 64],
      ],
    ],
    storm: [
      [
        ['sun', 134, 26, 36],
        ['cloud', 116, 38, 48],
      ],
      [
        ['cloud-with-lightning-and-rain', 116, 38, 74],
        ['high-voltage', 122, 78, 42],
      ],
    ],
    snake: [
      [['rock', 126, 76, 46]],
      [
        ['rock', 138, 78, 42],
        ['snake', 114, 66, 60],
      ],
    ],
    wormyApple: [
      [['red-apple', 118, 72, 50]],
      [
        [{ sketch: 'stink' }, 114, 30, 36],
        [{ sketch: 'rottenApple' }, 120, 70, 56],
        ['fly', 146, 24, 18, -30],
      ],
    ],
    smellySocks: [
      [['hiking-boot', 122, 72, 54]],
      [
        [{ sketch: 'stink' }, 112, 28, 44, -20],
        ['socks', 120, 74, 50],
        ['fly', 146, 34, 18, -30],
      ],
    ],
    flyInMilk: [
      [[{ sketch: 'bowl' }, 120, 66, 62]],
      [
        [{ sketch: 'stink' }, 118, 30, 40],
        [{ sketch: 'bowl' }, 120, 66, 62],
        ['fly', 120, 64, 24, 110],
        ['fly', 148, 34, 16, -40],
      ],
    ],
  };
}

export function incidentPanels(
  story: IncidentStory,
  hero: Person,
  felt: Feeling | null,
): Cutout[][] {
  const [before, after] = stage(story, hero)[story.incident];
  return [
    [inTheLead({ person: hero, look: attentive }), ...before],
    [...heroAtTheEnd(hero, felt), ...after],
  ];
}
