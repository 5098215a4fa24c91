import type { Child } from '@unaga/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { Labelled } from '../../../components/form/Labelled';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/context';
import { colors, space } from '../../../theme';

const DEFAULT_TIME = '18:00';

export function ReminderField() {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const { field, fieldState, formState } = useController<
    Pick<Child, 'reminderTime'>
  >({
    name: 'reminderTime',
  });
  const timeWhenOn = formState.defaultValues?.reminderTime ?? DEFAULT_TIME;

  return (
    <>
      <Labelled hint={t('progress.settings.reminderHint')}>
        <Row>
          <Fill>
            <Text variant="strong">{t('progress.settings.reminder')}</Text>
          </Fill>
          <Switch
            aria-label={t('progress.settings.reminder')}
            hitSlop={space.gap}
            trackColor={{ false: colors.fieldEdge, true: colors.childEdge }}
            value={field.value !== null}
            onValueChange={on => field.onChange(on ? timeWhenOn : null)}
          />
        </Row>
      </Labelled>
      {field.value !== null && (
        <Labelled
          hint={t('progress.settings.timeHint')}
          error={fieldState.error}
        >
          <Row style={styles.timeRow}>
            <Text variant="strong">{t('progress.settings.time')}</Text>
            <TimePicker
              label={t('progress.settings.time')}
              value={field.value}
              onChange={field.onChange}
            />
          </Row>
        </Labelled>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
