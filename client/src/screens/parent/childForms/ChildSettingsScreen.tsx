import { zodResolver } from '@hookform/resolvers/zod';
import { childrenApi, locales, TARGET_MIN } from '@unaga/core';
import { range } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import type { ParentProps } from '../../../navigation/routes';
import { aboutChild } from '../aboutChild';
import { ChildForm } from './ChildForm';
import { ReminderField } from './ReminderField';

export const ChildSettingsScreen = aboutChild<ParentProps<'ChildSettings'>>(
  function ChildSettings({ child }) {
    const { t } = useTranslation();
    const { reminderTime, dailyTargetMin, locale } = child;
    const form = useForm({
      resolver: zodResolver(childrenApi.change.input),
      defaultValues: { reminderTime, dailyTargetMin, locale },
    });

    return (
      <ChildForm child={child} title={t('progress.settings.title')} form={form}>
        {() => (
          <>
            <Card>
              <ReminderField />
            </Card>
            <Card>
              <ChoiceField
                name="dailyTargetMin"
                label={t('progress.settings.target')}
                hint={t('progress.settings.targetHint')}
                options={range(TARGET_MIN.least, TARGET_MIN.most + 1).map(
                  value => ({
                    value,
                    text: t('progress.min', { minutes: value }),
                  }),
                )}
              />
              <ChoiceField
                name="locale"
                label={t('common.language')}
                hint={t('progress.settings.languageHint')}
                options={locales.map(value => ({
                  value,
                  text: t(`progress.settings.languages.${value}`),
                }))}
              />
            </Card>
          </>
        )}
      </ChildForm>
    );
  },
);
