import { clamp, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { usePlayer } from './context';

export interface Progress {
  /** A fraction part-fills the current pip. */
  done: number;
  total: number;
}

const MAX_PIP_WIDTH = 60;

export function ProgressPips({ done, total }: Progress) {
  const { t } = useTranslation();
  const { band } = usePlayer();
  const backgroundColor = band === 'teen' ? colors.violet : colors.childDeep;
  const trackColor = band === 'teen' ? colors.violetEdge : colors.mountain;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.floor(done)}
      style={[styles.row, { maxWidth: total * MAX_PIP_WIDTH }]}
    >
      {range(total).map(pip => (
        <View key={pip} style={[styles.pip, { backgroundColor: trackColor }]}>
          <View
            style={[
              styles.fill,
              { backgroundColor, width: `${clamp(done - pip, 0, 1) * 100}%` },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: 3,
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  pip: {
    flex: 1,
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  fill: { height: '100%' },
});
