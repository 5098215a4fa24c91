import { addDays, type Day } from '@unaga/core';
import type { i18n } from 'i18next';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { mn } from 'date-fns/locale/mn';
import { parseISO } from 'date-fns/parseISO';
import type { en } from './en';

type DateForm = keyof typeof en.common.dateForms;

const localeOf = (translator: i18n) =>
  translator.language === 'mn' ? mn : enGB;

export const formatDate = (translator: i18n, date: Date, form: DateForm) =>
  format(date, translator.t(`common.dateForms.${form}`), {
    locale: localeOf(translator),
  });

export const formatAgo = (translator: i18n, then: Date, now: Date) =>
  now.getTime() - then.getTime() < 60_000
    ? translator.t('common.justNow')
    : formatDistanceStrict(then, now, {
        addSuffix: true,
        locale: localeOf(translator),
      });

/** A plain date reads the same in every time zone. */
export const formatDay = (translator: i18n, day: Day, form: DateForm) =>
  formatDate(translator, parseISO(day), form);

export const formatWeek = (translator: i18n, monday: Day) =>
  [monday, addDays(monday, 6)]
    .map(day => formatDay(translator, day, 'dayShort'))
    .join(' – ');
