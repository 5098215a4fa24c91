import type { Day, PracticeDay } from '@unaga/core';
import type { i18n } from 'i18next';
import { formatDay } from '../../i18n/dates';

/** What a screen reader says for one day of the calendar or of a report. */
export function dayInWords(
  translator: i18n,
  date: Day,
  practice?: PracticeDay,
) {
  const { t } = translator;
  return [
    formatDay(translator, date, 'weekday'),
    ...(practice
      ? [
          t('progress.minutes', {
            count: Math.floor(practice.activeSeconds / 60),
          }),
          t(
            practice.completed
              ? 'progress.calendar.completed'
              : 'progress.calendar.begun',
          ),
        ]
      : []),
  ].join(', ');
}
