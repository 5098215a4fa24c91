import { memoize, range, sumBy } from 'es-toolkit';
import type { Random } from '../../random';
import { explore } from '../explore';

/** A string for each peg, with a digit for each of its balls from the bottom up. */
type Stacks = string[];

export const PEGS = range(3);

/** How many balls each peg holds. */
export const pegHeights = (balls: number) =>
  balls > 3 ? [4, 3, 2] : [3, 2, 1];

/** The most often that random moves may solve a puzzle of so many moves. */
export const luckLimit = (moves: number) =>
  1 / ([4, 6, 12].at(moves - 1) ?? 40);

function stepsFrom(stacks: Stacks, heights: number[]) {
  const steps = [];
  for (const from of PEGS) {
    for (const to of PEGS) {
      if (from !== to && stacks[from] && stacks[to].length < heights[to]) {
        const state = [...stacks];
        state[from] = stacks[from].slice(0, -1);
        state[to] += stacks[from].slice(-1);
        steps.push({ move: [from, to], state });
      }
    }
  }
  return steps;
}

/** A ball has to move unless it and all those under it are in place. */
const ballsToMove = (stacks: Stacks, goal: Stacks) =>
  sumBy(
    PEGS,
    peg =>
      range(stacks[peg].length).filter(
        place => !goal[peg].startsWith(stacks[peg].slice(0, place + 1)),
      ).length,
  );

/** Every move can be undone, so one search outwards from a goal grades all its starts. */
const puzzlesEndingIn = memoize((goalKey: string) => {
  const goal = goalKey.split(',');
  const heights = pegHeights(goal.join('').length);
  const neighbours: string[][] = [];
  const reached = explore(goal, {
    keyOf: String,
    stepsFrom(stacks) {
      const steps = stepsFrom(stacks, heights);
      neighbours.push(steps.map(step => String(step.state)));
      return steps;
    },
  });

  const luckOf = new Map<string, number>();
  return reached.map(({ state: start, moves }, index) => {
    const luck =
      moves.length === 0
        ? 1
        : sumBy(
            neighbours[index],
            key => luckOf.get(`${key} in ${moves.length - 1}`) ?? 0,
          ) / neighbours[index].length;
    luckOf.set(`${String(start)} in ${moves.length}`, luck);
    return { start, movesFromGoal: moves, luck };
  });
});

/** One goal for each way to share the balls among the pegs. Colouring them gives all the others. */
function goalsOf(balls: number): Stacks[] {
  const [, middle, short] = pegHeights(balls);
  const all = range(balls).join('');
  return range(short + 1).flatMap(onShort =>
    range(Math.min(middle, balls - onShort) + 1).map(onMiddle => [
      all.slice(onShort + onMiddle),
      all.slice(onShort, onShort + onMiddle),
      all.slice(0, onShort),
    ]),
  );
}

type Difficulty = Record<'balls' | 'moves' | 'detours', number>;

const findPuzzles = (goal: Stacks, { moves, detours }: Difficulty) =>
  puzzlesEndingIn(String(goal))
    .filter(
      ({ start, movesFromGoal, luck }) =>
        movesFromGoal.length === moves &&
        luck <= luckLimit(moves) &&
        moves - ballsToMove(start, goal) === detours,
    )
    .map(({ start, movesFromGoal }) => ({
      start,
      goal,
      solution: movesFromGoal.flat().reverse(),
    }));

/** Every puzzle of `difficulty`. With 4 balls, only those of one random goal, since searching from all goals is too slow on a phone. */
export function listTowerPuzzles(difficulty: Difficulty, random: Random) {
  const { balls, moves, detours } = difficulty;
  const goals = goalsOf(balls);
  const goalGroups =
    balls > 3 ? random.shuffle(goals).map(goal => [goal]) : [goals];
  for (const group of goalGroups) {
    const puzzles = group.flatMap(goal => findPuzzles(goal, difficulty));
    if (puzzles.length > 0) {
      return puzzles;
    }
  }
  throw new RangeError(
    `No puzzle of ${balls} balls takes ${moves} moves with ${detours} detours`,
  );
}
