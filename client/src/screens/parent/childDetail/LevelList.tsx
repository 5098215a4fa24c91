import { addDays } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/dates';
import { colors, space } from '../../../theme';
import type { DailyLevels } from './LevelChart';

/** The chart as text: its first day, then each day on which the level changed. */
export function LevelList({ from, levels }: DailyLevels) {
  const { t, i18n } = useTranslation();

  return (
    <View role="list">
      {levels.map(
        (level, day) =>
          level !== levels[day - 1] && (
            <Row key={day} accessible role="listitem" style={styles.change}>
              <Text color="quiet">
                {formatDay(i18n, addDays(from, day), 'dayWithYear')}
              </Text>
              <Text variant="strong">{t('progress.level', { level })}</Text>
            </Row>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: space.small,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
