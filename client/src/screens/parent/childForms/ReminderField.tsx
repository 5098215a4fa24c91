import type { Child } from '@unaga/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { TimeField } from '../../../components/form/DigitFields';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../theme';

const USUAL_TIME = '18:00';

export function ReminderField() {
  const { t } = useTranslation();
  const { field, formState } = useController<Pick<Child, 'reminderTime'>>({
    name: 'reminderTime',
  });
  const timeWhenOn = formState.defaultValues?.reminderTime ?? USUAL_TIME;

  return (
    <>
      <Row>
        <Fill>
          <Text variant="strong">{t('progress.settings.reminder')}</Text>
          <Text variant="caption" color="quiet">
            {t('progress.settings.reminderHint')}
          </Text>
        </Fill>
        <Switch
          aria-label={t('progress.settings.reminder')}
          hitSlop={space.gap}
          trackColor={{ false: colors.fieldEdge, true: colors.childEdge }}
          value={field.value !== null}
          onValueChange={on => field.onChange(on ? timeWhenOn : null)}
        />
      </Row>
      {field.value !== null && (
        <TimeField name={field.name} hint={t('progress.settings.timeHint')} />
      )}
    </>
  );
}
