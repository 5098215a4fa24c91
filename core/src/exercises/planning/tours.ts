import { distance, type Point } from '../geometry';

export interface Stop extends Point {
  /** Another stop that has to be visited first. */
  after?: number;
}

/** For each stop that a tour may open with, the shortest tour from it through all the others. Held–Karp, with sets of stops as bits. */
export function shortestTours(stops: readonly Stop[]) {
  const count = stops.length;
  const bits = stops.map((_, stop) => 2 ** stop);
  const all = 2 ** count - 1;
  const gaps = stops.map(from => stops.map(to => distance(from, to)));
  // Both are indexed by the stops visited so far and the one reached last.
  const toGo = new Float64Array((all + 1) * count).fill(
    Infinity,
    0,
    all * count,
  );
  const onward = new Uint8Array(toGo.length);

  for (let visited = all - 1; visited > 0; visited--) {
    const behind: number[] = [];
    const ahead: number[] = [];
    for (let stop = count - 1, rest = visited; stop >= 0; stop--) {
      if (rest >= bits[stop]) {
        rest -= bits[stop];
        behind.push(stop);
      } else {
        ahead.push(stop);
      }
    }
    if (!behind.every(stop => isAllowed(stops[stop], behind))) {
      continue;
    }
    for (const next of ahead) {
      const rest = toGo[(visited + bits[next]) * count + next];
      const gapFrom = gaps[next];
      for (let place = 0; place < behind.length; place++) {
        const last = behind[place];
        if (gapFrom[last] + rest < toGo[visited * count + last]) {
          toGo[visited * count + last] = gapFrom[last] + rest;
          onward[visited * count + last] = next;
        }
      }
    }
  }

  return stops.flatMap((stop, first) => {
    if (stop.after !== undefined) {
      return [];
    }
    const order = [first];
    for (let visited = bits[first]; visited !== all;) {
      const next = onward[visited * count + order[order.length - 1]];
      order.push(next);
      visited += bits[next];
    }
    return { order, length: toGo[bits[first] * count + first] };
  });
}

/** How far someone walks who does not plan, and always goes to the nearest stop that is allowed. */
export function nearestFirstLength(post: Point, stops: readonly Stop[]) {
  const order: number[] = [];
  let here = post;
  let length = 0;
  while (order.length < stops.length) {
    const from = here;
    const gaps = stops.map((stop, index) =>
      order.includes(index) || !isAllowed(stop, order)
        ? Infinity
        : distance(from, stop),
    );
    const nearest = gaps.indexOf(Math.min(...gaps));
    order.push(nearest);
    length += gaps[nearest];
    here = stops[nearest];
  }
  return length;
}

export const isAllowed = ({ after }: Stop, visited: readonly number[]) =>
  after === undefined || visited.includes(after);
