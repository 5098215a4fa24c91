const MIN_SUBSET_SIZE = 2;

/** The puzzles available to the trial with this `seed`. Consecutive seeds get disjoint subsets, so a run does not repeat a recent puzzle. */
export function getSubsetForSeed<Puzzle>(
  puzzles: readonly Puzzle[],
  seed: number,
) {
  const subsetCount = Math.max(1, Math.floor(puzzles.length / MIN_SUBSET_SIZE));
  return puzzles.filter((_, index) => (index + seed) % subsetCount === 0);
}
