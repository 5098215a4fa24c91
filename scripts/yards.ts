import { createRandom, LEVEL_MAX, LEVEL_MIN, type Random } from '@unaga/core';
import { explore } from '@unaga/core/exercises/explore';
import {
  freeTheCart,
  MOST_LUCK,
  shelfOf,
  type YardSettings,
} from '@unaga/core/exercises/planning/freeTheCart';
import {
  CART,
  isFree,
  mirrored,
  planOf,
  pushesIn,
  type Piece,
  type Yard,
} from '@unaga/core/exercises/planning/yard';
import { yardBank } from '@unaga/core/exercises/planning/yardBank';
import { meanBy, range, sumBy, uniq } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { hasFullSizeTargets } from './yardTargets';

const YARDS_PER_LEVEL = 40;
const STEPS_PER_CLIMB = 300;
const TRIES_PER_LOG = 60;
/** A looser yard is slow to search, and invites trying things out more than thinking ahead. */
const MOST_STATES = 600;

function solve(yard: Yard) {
  const reached = explore(yard, {
    keyOf: planOf,
    stepsFrom: pushesIn,
    isGoal: isFree,
  });
  return reached[reached.length - 1].moves;
}

/** The chance that random pushes free the cart in time. */
function luckOf(
  yard: Yard,
  moves: number,
  known = new Map<string, number>(),
): number {
  if (isFree(yard) || moves === 0) {
    return Number(isFree(yard));
  }
  const key = `${planOf(yard)} ${moves}`;
  const luck =
    known.get(key) ??
    meanBy(pushesIn(yard), ({ state }) => luckOf(state, moves - 1, known));
  known.set(key, luck);
  return luck;
}

function drawLog(size: number, random: Random): Piece {
  const length = random.chance(0.25) ? 3 : 2;
  const along = random.int(0, size - length);
  const across = random.int(0, size - 1);
  return random.chance(0.5)
    ? { x: across, y: along, length, upright: true }
    : { x: along, y: across, length, upright: false };
}

const overlaps = (yard: Yard) =>
  planOf(yard).replaceAll('.', '').length <
  sumBy(yard.pieces, piece => piece.length);

/** Null where the logs found no room. None lies along the cart's row, where it could never leave the way. */
function filled(pieces: Piece[], { size, logs }: YardSettings, random: Random) {
  let yard = { size, pieces };
  for (let tries = 0; tries < TRIES_PER_LOG * logs; tries++) {
    const log = drawLog(size, random);
    const fuller = { size, pieces: [...yard.pieces, log] };
    if ((log.upright || log.y !== pieces[CART].y) && !overlaps(fuller)) {
      yard = fuller;
    }
    if (yard.pieces.length > logs) {
      return yard;
    }
  }
  return null;
}

/** Every state that a yard can be pushed into, in rings by the fewest pushes that free the cart from it. */
function ringsOf(start: Yard) {
  const cameFrom = new Map<string, Yard[]>();
  const freed = explore(start, {
    keyOf: planOf,
    stepsFrom(yard) {
      const pushes = isFree(yard) ? [] : pushesIn(yard);
      for (const { state } of pushes) {
        const plan = planOf(state);
        cameFrom.set(plan, [...(cameFrom.get(plan) ?? []), yard]);
      }
      return pushes;
    },
    isGoal: () => cameFrom.size > MOST_STATES,
  })
    .map(({ state }) => state)
    .filter(isFree);
  if (cameFrom.size > MOST_STATES) {
    return [];
  }

  const rings: Yard[][] = [];
  const graded = new Set<Yard>();
  for (let ring = freed; ring.length > 0;) {
    rings.push(ring);
    ring.forEach(yard => graded.add(yard));
    ring = uniq(ring.flatMap(yard => cameFrom.get(planOf(yard)) ?? [])).filter(
      yard => !graded.has(yard),
    );
  }
  return rings;
}

/** Lays a log or two anew, again and again, keeping each change that leaves the hardest state no easier. */
function climb(level: YardSettings, random: Random) {
  // The smallest yard needs its outer rows too, for variety.
  const fromFence = level.size > 4 ? 1 : 0;
  const y = random.int(fromFence, level.size - 1 - fromFence);
  let pieces: Piece[] = [{ x: 0, y, length: 2, upright: false }];
  let mostRings = 1;

  for (let step = 0; step < STEPS_PER_CLIMB; step++) {
    const [cart, ...logs] = pieces;
    const kept = random.shuffle(logs).slice(random.int(1, 2));
    const yard = filled([cart, ...kept], level, random);
    const rings = yard ? ringsOf(yard) : [];
    if (rings.length > level.moves) {
      const [placedCart, ...placedLogs] = random.pick(
        rings[level.moves],
      ).pieces;
      // Or the log laid last would tend to be the one to push first.
      return {
        size: level.size,
        pieces: [placedCart, ...random.shuffle(placedLogs)],
      };
    }
    if (rings.length >= mostRings) {
      mostRings = rings.length;
      pieces = random.pick(rings[mostRings - 1]).pieces;
    }
  }
  return null;
}

const lookOf = ({ pieces }: Yard) =>
  pieces
    .map(({ x, y, length, upright }) => [x, y, length, upright].join())
    .sort()
    .join(' ');

function findYards(levelNumber: number) {
  const level = freeTheCart.settingsAt(levelNumber);
  const random = createRandom(levelNumber);
  console.log(`Level ${levelNumber}: ${shelfOf(level)}`);
  const entries: string[] = [];
  const seen = new Set<string>();
  while (entries.length < YARDS_PER_LEVEL) {
    const yard = climb(level, random);
    if (
      yard &&
      !seen.has(lookOf(yard)) &&
      hasFullSizeTargets(yard, levelNumber) &&
      hasFullSizeTargets(mirrored({ ...yard, solution: [] }), levelNumber) &&
      luckOf(yard, level.moves + level.spareMoves) <= MOST_LUCK
    ) {
      const solution = solve(yard);
      seen.add(lookOf(yard)).add(lookOf(mirrored({ ...yard, solution })));
      entries.push(`${planOf(yard)} ${solution.join('')}`);
    }
  }
  return entries;
}

const allLevels = range(LEVEL_MIN, LEVEL_MAX + 1);
// With level numbers as arguments, the other levels keep their yards.
const requestedLevels = process.argv.slice(2).map(Number);
const searchedLevels = requestedLevels.length > 0 ? requestedLevels : allLevels;

const shelves = allLevels.flatMap(levelNumber => {
  const key = shelfOf(freeTheCart.settingsAt(levelNumber));
  const entries = searchedLevels.includes(levelNumber)
    ? findYards(levelNumber)
    : yardBank[key];
  return [`  '${key}': [`, ...entries.map(entry => `    '${entry}',`), '  ],'];
});

writeFileSync(
  new URL('../core/src/exercises/planning/yardBank.ts', import.meta.url),
  [
    '/** Written by `npm run yards`, since a phone cannot find hard yards in time. Each is a plan and its shortest solution. */',
    'export const yardBank: Record<string, string[]> = {',
    ...shelves,
    '};\n',
  ].join('\n'),
);
