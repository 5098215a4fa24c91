import { MINUTE_MS, type Fix } from '@unaga/core';
import { clamp } from 'es-toolkit';
import type { MapRegion } from '../../../device/location';

const FRESH_MS = 60 * MINUTE_MS;
/** In degrees: a few streets around a lone pin. */
const NARROWEST = 0.008;
/** Leaves room for the pins' own height and names. */
const MARGIN = 2.2;

export const isStale = ({ recordedAt }: Fix, now: Date) =>
  now.getTime() - Date.parse(recordedAt) > FRESH_MS;

function spanOf(degrees: number[], widest: number) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [
    (least + most) / 2,
    clamp((most - least) * MARGIN, NARROWEST, widest),
  ];
}

export function regionAround(points: Fix[]): MapRegion {
  const [latitude, latitudeDelta] = spanOf(
    points.map(({ lat }) => lat),
    120,
  );
  const [longitude, longitudeDelta] = spanOf(
    points.map(({ lng }) => lng),
    340,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
