import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { reminderData } from '../../../store/reminderData';
import { space } from '../../../theme';

const looks = {
  waiting: { icon: 'timer-sand', color: 'quiet' },
  blocked: { icon: 'bell-off-outline', color: 'error' },
  late: { icon: 'clock-alert-outline', color: 'quiet' },
  on_time: { icon: 'check-circle-outline', color: 'right' },
} as const;

/** Whether the reminder will ring, which only the child's device can make it do. */
export function ReminderStatus({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const status =
    reminderData.useReminderStatusQuery(childId).currentData?.status;
  useReminderPermission(childId);

  if (!status || status === 'off') {
    return null;
  }
  const { icon, color } = looks[status];
  return (
    <Row role="status" aria-live="polite" style={styles.status}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <Fill>
        <Text variant="caption" color={color}>
          {t(`reminders.status.${status}`)}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'flex-start',
    paddingHorizontal: space.small,
    paddingBottom: space.gap,
  },
  // The width of the avatar in the row above, so that the two texts align.
  icon: { width: 40, alignItems: 'center' },
});
