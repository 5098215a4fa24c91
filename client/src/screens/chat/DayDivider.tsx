import { addDays, type Day } from '@unaga/core';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/dates';
import { colors, space } from '../../theme';

interface Props {
  day: Day;
  today: Day;
  /** A sun stands for the new day. */
  wordless: boolean;
}

export function DayDivider({ day, today, wordless }: Props) {
  const { t, i18n } = useTranslation();
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  const name =
    { [today]: t('chat.today'), [addDays(today, -1)]: t('chat.yesterday') }[
      day
    ] ?? formatDate(i18n, parseISO(day), sameYear ? 'weekday' : 'withYear');

  return (
    <Row accessible role="separator" aria-label={name} style={styles.divider}>
      <View style={styles.line} />
      {wordless ? (
        <Picture name="sun" size={28} />
      ) : (
        <Text variant="caption" color="quiet" centered style={styles.name}>
          {name}
        </Text>
      )}
      <View style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: space.inset },
  name: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
});
