import type {
  Feeling,
  Person,
} from '@unaga/core/exercises/emotion-recognition/faces';
import type {
  ChestStory,
  Content,
  Peek,
  Toy,
} from '@unaga/core/exercises/emotion-recognition/stories';
import { calm } from '../face/Face';
import {
  attentive,
  heroAtTheEnd,
  inTheLead,
  type Cutout,
  type Subject,
} from './cutouts';

const contentAt = (
  content: Content,
  x: number,
  y: number,
  size: number,
): Cutout[] =>
  content === 'rottenApple'
    ? [
        [{ sketch: 'stink' }, x - size * 0.08, y - size * 0.42, size * 0.55],
        [{ sketch: content }, x, y + size * 0.05, size * 0.9],
      ]
    : [[content, x, y, size]];

const openChest = (content: Content, x: number, size: number): Cutout[] => [
  [{ sketch: 'chestLid' }, x, 101 - size / 2, size],
  ...contentAt(content, x, 101 - size * 0.82, size * 0.8),
  [{ sketch: 'chestFront' }, x, 101 - size / 2, size],
];

const wishAt = (
  toy: Toy,
  from: 'Left' | 'Right',
  x: number,
  y: number,
  size: number,
): Cutout[] => [
  [{ sketch: `thoughtFrom${from}` }, x, y, size],
  [toy, x, y - size * 0.07, size * 0.58],
  [
    'red-heart',
    x + size * (from === 'Left' ? 0.26 : -0.26),
    y + size * 0.26,
    size * 0.28,
  ],
];

/** Two children sit at the sides of a panel, with room for the chest between them. */
const seated = (subject: Subject, seat: number): Cutout => [
  subject,
  seat === 0 ? 28 : 132,
  72,
  64,
];

function wishPanel({ wishes }: ChestStory): Cutout[] {
  return wishes.flatMap(({ person, toy }, seat) =>
    wishes.length === 1
      ? [
          inTheLead({ person, look: attentive }),
          ...wishAt(toy, 'Left', 118, 42, 74),
        ]
      : [
          seated({ person, look: attentive }, seat),
          ...(seat === 0
            ? wishAt(toy, 'Left', 48, 24, 48)
            : wishAt(toy, 'Right', 112, 24, 48)),
        ],
  );
}

function peekPanel({ content, onlookers }: Peek, leaving: boolean): Cutout[] {
  const alone = onlookers.length === 1;
  return [
    ...onlookers.flatMap(({ person, sees }, seat) => {
      const subject: Subject = {
        person,
        look: calm,
        cover: sees ? undefined : 'blindfold',
      };
      return leaving && !sees
        ? []
        : [alone ? inTheLead(subject) : seated(subject, seat)];
    }),
    ...(alone ? openChest(content, 122, 62) : openChest(content, 80, 52)),
  ];
}

/** The place among the story's openings of the last one that the hero saw. */
export const lastSeenBy = (hero: Person, { peeks }: ChestStory) =>
  peeks
    .map(({ onlookers }) =>
      onlookers.some(({ person, sees }) => person === hero && sees),
    )
    .lastIndexOf(true);

function maskHeld(mask: Feeling, lowered: boolean): Cutout[] {
  return lowered
    ? [[{ mask }, 84, 90, 26, 24]]
    : [
        [{ sketch: 'stick' }, 86, 90, 30, 8],
        [{ mask }, 90, 56, 48, 8],
      ];
}

export function chestPanels(
  story: ChestStory,
  hero: Person,
  mask: Feeling | null,
  felt: Feeling | null,
): Cutout[][] {
  const { peeks, leaving } = story;
  const believed = peeks[lastSeenBy(hero, story)].content;
  if (peeks.length === 1) {
    return [
      wishPanel(story),
      [...heroAtTheEnd(hero, felt), ...openChest(believed, 122, 62)],
    ];
  }
  const belief: Cutout[] = [
    [{ sketch: 'thoughtFromLeft' }, 112, 32, 60],
    ...contentAt(believed, 112, 29, 35),
  ];
  return [
    wishPanel(story),
    ...peeks.map(peek => peekPanel(peek, leaving)),
    [
      ...heroAtTheEnd(hero, felt),
      [{ sketch: 'shutChest' }, 130, 76, 50],
      ...(mask ? maskHeld(mask, felt !== null) : []),
      ...(felt ? belief : []),
    ],
  ];
}
