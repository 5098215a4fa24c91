import type { i18n } from 'i18next';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { mn } from 'date-fns/locale/mn';
import type { en } from './en';

const localeOf = (translator: i18n) =>
  translator.language === 'mn' ? mn : enGB;

export const formatDate = (
  translator: i18n,
  date: Date,
  form: keyof typeof en.common.dateForms,
) =>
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
