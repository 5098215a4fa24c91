import { LEVEL_MAX, LEVEL_MIN } from '@unaga/core';
import { clamp, range } from 'es-toolkit';

const MOST_BANDS = 4;

interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Places one level per day in a frame, with the last day at its right edge. */
export function chartLayout(
  levels: number[],
  { left, right, top, bottom }: Frame,
) {
  // A spare level on each side keeps a single step from looking like a leap.
  const least = Math.min(...levels) - 1;
  const most = Math.max(...levels) + 1;
  const step = Math.ceil((most - least) / MOST_BANDS);
  const floor = Math.floor(least / step) * step;
  const ceiling = Math.ceil(most / step) * step;
  const last = levels.length - 1;
  const dayWidth = (right - left) / Math.max(last, 1);

  const x = (day: number) => right - (last - day) * dayWidth;
  const y = (level: number) =>
    bottom - ((level - floor) / (ceiling - floor)) * (bottom - top);

  const curves = levels.map((level, day) => {
    const before = levels[day - 1] ?? level;
    const bend = x(day - 0.5);
    return level === before
      ? ''
      : `H${x(day - 1)}C${bend} ${y(before)} ${bend} ${y(level)} ${x(day)} ${y(level)}`;
  });
  const line = `M${left} ${y(levels[0])}${curves.join('')}H${right}`;

  return {
    x,
    y,
    line,
    area: `${line}V${bottom}H${left}Z`,
    ticks: range(floor, ceiling + 1, step).filter(
      level => level >= LEVEL_MIN && level <= LEVEL_MAX,
    ),
    dayAt: (touchX: number) =>
      clamp(last - Math.round((right - touchX) / dayWidth), 0, last),
  };
}
