import { chunk, partition, range } from 'es-toolkit';
import type { Random } from '../random';

/** Scores a stream in runs of neighbours: 1 where a question has three or more answers, 2 where it has two. */
export const itemsInRuns = (questionCount: number, run: number) =>
  chunk(range(questionCount), run);

/** Pairs each rare question with a common one, so that neither always tapping nor never tapping scores. */
export function itemsOfRareAndCommon(
  isRare: readonly boolean[],
  random: Random,
  firstScored = 0,
) {
  const [rare, common] = partition(
    range(firstScored, isRare.length),
    index => isRare[index],
  );
  const partners = random.sample(common, rare.length);
  return rare.map((index, place) => [index, partners[place]]);
}
