import type { Child } from '@unaga/core';
import type { TFunction } from 'i18next';

export const settingsInBrief = (t: TFunction, child: Child) =>
  [
    child.reminderTime ?? t('progress.settings.noReminder'),
    t('progress.min', { minutes: child.dailyTargetMin }),
    t(`progress.settings.languages.${child.locale}`),
  ].join(' · ');
