import type { Tap } from '@unaga/core';

/** Returns the next target of `solution`, or null once `tappedTargets` has departed from it. */
export function getHintTarget(
  solution: readonly Tap[],
  tappedTargets: readonly string[],
) {
  const followsSolution = tappedTargets.every(
    (target, index) => target === solution.at(index)?.target,
  );
  return followsSolution
    ? (solution.at(tappedTargets.length)?.target ?? null)
    : null;
}
