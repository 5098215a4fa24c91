import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from './Picture';
import { Pop } from './Pop';

const MAX_STAR_COUNT = 3;

interface Props {
  count: number;
  size: number;
  /** Adds a faint star for each one not earned. Not for a child under 10. */
  showsUnearned?: boolean;
}

export function Stars({ count, size, showsUnearned = false }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('child.stars', { count })}
      style={styles.row}
    >
      {range(count).map(star => (
        <Pop key={star} delayMs={200 * star}>
          <Picture name="star" size={size} />
        </Pop>
      ))}
      {showsUnearned &&
        range(count, MAX_STAR_COUNT).map(star => (
          <View key={star} style={styles.unearned}>
            <Picture name="star" size={size} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  unearned: { opacity: 0.25 },
});
