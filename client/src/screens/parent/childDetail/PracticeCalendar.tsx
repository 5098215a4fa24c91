import { addDays, daysFrom, mondayOf, monthOf, type Day } from '@unaga/core';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListSection } from '../../../components/ListSection';
import { Pending } from '../../../components/Pending';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/dates';
import { useCalendarQuery } from '../../../store/progress';
import { colors, MIN_TOUCH, radius, space } from '../../../theme';
import { dayInWords } from '../dayInWords';

const WEEK_HEIGHT = 38;
const marks = ['completed', 'begun'] as const;

export function PracticeCalendar({
  childId,
  today,
}: {
  childId: string;
  today: Day;
}) {
  const { t, i18n } = useTranslation();
  const [inMonth, setInMonth] = useState(today);
  const { first, last } = monthOf(inMonth);
  const query = useCalendarQuery({ id: childId, month: first });
  const practised = query.currentData?.days;
  const dates = daysFrom(mondayOf(first), last);

  function renderDay(date: Day) {
    const practice = practised?.find(day => day.date === date);
    const ink = date > today ? 'quiet' : 'text';
    return (
      <View
        accessible
        role="img"
        aria-label={dayInWords(i18n, date, practice)}
        style={[
          styles.disc,
          practice && (practice.completed ? styles.completed : styles.begun),
        ]}
      >
        <Text
          variant={date === today ? 'strong' : 'caption'}
          color={practice?.completed ? 'onDark' : ink}
          maxFontSizeMultiplier={1.3}
          style={date === today && styles.today}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    );
  }

  return (
    <ListSection title={t('progress.calendar.title')}>
      <View style={styles.calendar}>
        <Row gap="tiny">
          <RoundButton
            icon="chevron-left"
            label={t('progress.calendar.earlier')}
            fill="page"
            onPress={() => setInMonth(addDays(first, -1))}
          />
          <Fill aria-live="polite">
            <Text variant="strong" centered>
              {formatDay(i18n, first, 'month')}
            </Text>
            {practised && (
              <Text variant="caption" color="quiet" centered>
                {t('progress.minutes', {
                  count: Math.floor(
                    sumBy(practised, day => day.activeSeconds) / 60,
                  ),
                })}
              </Text>
            )}
          </Fill>
          <View style={styles.next}>
            {last < today && (
              <RoundButton
                icon="chevron-right"
                label={t('progress.calendar.later')}
                fill="page"
                onPress={() => setInMonth(addDays(last, 1))}
              />
            )}
          </View>
        </Row>
        <View aria-hidden style={styles.grid}>
          {dates.slice(0, 7).map(date => (
            <Text
              key={date}
              variant="caption"
              color="quiet"
              centered
              maxFontSizeMultiplier={1.3}
              style={styles.column}
            >
              {formatDay(i18n, date, 'weekdayShort')}
            </Text>
          ))}
        </View>
        {practised ? (
          <View style={styles.grid}>
            {dates.map(date => (
              <View key={date} style={[styles.column, styles.cell]}>
                {date >= first && renderDay(date)}
              </View>
            ))}
          </View>
        ) : (
          <Pending
            query={query}
            height={Math.ceil(dates.length / 7) * WEEK_HEIGHT}
          />
        )}
        <Row aria-hidden style={styles.legend}>
          {marks.map(mark => (
            <Row key={mark} gap="tiny">
              <View style={[styles.sample, styles[mark]]} />
              <Text variant="caption" color="quiet">
                {t(`progress.calendar.${mark}`)}
              </Text>
            </Row>
          ))}
        </Row>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: space.small, padding: space.small },
  next: { width: MIN_TOUCH },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  cell: { height: WEEK_HEIGHT, alignItems: 'center' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  completed: { backgroundColor: colors.childDeep },
  begun: { borderWidth: 2, borderColor: colors.childDeep },
  today: { textDecorationLine: 'underline' },
  legend: { flexWrap: 'wrap', justifyContent: 'center' },
  sample: { width: 14, height: 14, borderRadius: radius.round },
});
