import type * as Pickers from '@react-native-community/datetimepicker';
import { format, set } from 'date-fns';
import { useTranslation } from 'react-i18next';
import type { Button } from '../../components/Button';
import { colors } from '../../theme';
import type { TimePickerProps } from '../types';

export function createTimePicker(
  { default: DateTimePicker, DateTimePickerAndroid }: typeof Pickers,
  DialogButton: typeof Button,
  isAndroid: boolean,
) {
  return function TimePicker({ label, value, onChange }: TimePickerProps) {
    const { t } = useTranslation();
    const [hours, minutes] = value.split(':').map(Number);
    const pickerProps = {
      mode: 'time' as const,
      value: set(new Date(), { hours, minutes }),
      onValueChange: (_: unknown, date: Date) =>
        onChange(format(date, 'HH:mm')),
    };

    // Android's picker is a dialog and has no inline control.
    const openDialog = () =>
      DateTimePickerAndroid.open({
        ...pickerProps,
        is24Hour: true,
        positiveButton: { label: t('common.done') },
        negativeButton: { label: t('common.cancel') },
      });

    return isAndroid ? (
      <DialogButton
        tone="soft"
        icon="clock-outline"
        label={value}
        onPress={openDialog}
      />
    ) : (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        // iOS takes the hour cycle from the locale, and the app shows 24-hour times.
        locale="en-GB"
        themeVariant="light"
        accentColor={colors.parent}
      />
    );
  };
}
