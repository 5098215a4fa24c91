interface Reached<State, Move> {
  state: State;
  /** The fewest moves that lead here. */
  moves: Move[];
}

interface Puzzle<State, Move> {
  keyOf(state: State): string | number;
  stepsFrom(state: State): { move: Move; state: State }[];
  /** Ends the search, with this state as its last. */
  isGoal?(state: State): boolean;
}

/** Breadth-first search: every state that can be reached, nearest first. */
export function explore<State, Move>(
  start: State,
  { keyOf, stepsFrom, isGoal }: Puzzle<State, Move>,
) {
  const reached: Reached<State, Move>[] = [{ state: start, moves: [] }];
  const seen = new Set([keyOf(start)]);

  for (const from of reached) {
    for (const { move, state } of stepsFrom(from.state)) {
      const key = keyOf(state);
      if (!seen.has(key)) {
        seen.add(key);
        reached.push({ state, moves: [...from.moves, move] });
        if (isGoal?.(state)) {
          return reached;
        }
      }
    }
  }
  return reached;
}
