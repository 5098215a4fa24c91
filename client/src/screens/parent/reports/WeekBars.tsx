import { addDays, daysFrom, type WeeklyReport } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/dates';
import { colors, radius, space } from '../../../theme';
import { dayInWords } from '../dayInWords';

const BAR_HEIGHT = 64;

/** A bar for each day, full when the day's target was reached. */
export function WeekBars({
  report: { weekStart, days },
}: {
  report: WeeklyReport;
}) {
  const { i18n } = useTranslation();

  return (
    <Row gap="small">
      {daysFrom(weekStart, addDays(weekStart, 6)).map(date => {
        const practice = days.find(day => day.date === date);
        const share = practice
          ? practice.activeSeconds / (practice.targetMin * 60)
          : 0;
        return (
          <Fill
            key={date}
            accessible
            role="img"
            aria-label={dayInWords(i18n, date, practice)}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { height: BAR_HEIGHT * Math.min(share, 1) },
                ]}
              >
                {practice?.completed && (
                  <Icon name="check-bold" size={18} color="onDark" />
                )}
              </View>
            </View>
            <Text
              variant="caption"
              color="quiet"
              centered
              maxFontSizeMultiplier={1.3}
            >
              {formatDay(i18n, date, 'weekdayShort')}
            </Text>
          </Fill>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 40,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginBottom: space.tiny,
    borderRadius: radius.small,
    backgroundColor: colors.childTint,
  },
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.childDeep,
  },
});
