import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from './Picture';
import { Pop } from './Pop';

/** Shows only the stars that were earned, never empty ones. */
export function Stars({ count, size }: { count: number; size: number }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
