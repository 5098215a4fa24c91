import { localDay, type Fix } from '@unaga/core';
import type { i18n } from 'i18next';
import { formatDate } from '../../../i18n/dates';

/** With the date, unless it is today's. */
export function timeOf(translator: i18n, { recordedAt }: Fix, now: Date) {
  const then = new Date(recordedAt);
  const isToday = localDay(then) === localDay(now);
  return formatDate(translator, then, isToday ? 'time' : 'shortMoment');
}

export const accuracyOf = ({ t }: i18n, { accuracyM }: Fix) =>
  accuracyM < 1000
    ? t('location.map.withinM', { metres: Math.ceil(accuracyM) })
    : t('location.map.withinKm', { kilometres: Math.ceil(accuracyM / 1000) });

/** As any map app's search box takes them. */
export const coordinatesOf = ({ lat, lng }: Fix) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
