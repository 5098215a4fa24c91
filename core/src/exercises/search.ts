/**
 * Draws until `fault` is zero, and settles for the least faulty draw when the tries run out,
 * so generation always ends. A fault may only make a question easier or harder, never invalid.
 */
export function bestOf<Candidate>(
  tries: number,
  draw: () => Candidate,
  fault: (candidate: Candidate) => number,
) {
  let best = draw();
  let least = fault(best);
  for (let attempt = 1; attempt < tries && least > 0; attempt++) {
    const candidate = draw();
    const candidateFault = fault(candidate);
    if (candidateFault < least) {
      best = candidate;
      least = candidateFault;
    }
  }
  return best;
}
