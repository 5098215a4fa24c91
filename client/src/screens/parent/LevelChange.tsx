import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';

/** A step down is only the games finding the right difficulty, so it is never red. */
export function LevelChange({ by }: { by: number }) {
  const { t } = useTranslation();
  const count = Math.abs(by);
  const up = by > 0;

  return (
    count > 0 && (
      <View
        accessible
        role="img"
        aria-label={t(up ? 'progress.up' : 'progress.down', { count })}
        style={[styles.pill, up && styles.up]}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          variant="strong"
          color={up ? 'right' : 'text'}
          centered
        >{`${up ? '+' : '−'}${count}`}</Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 44,
    paddingVertical: 2,
    paddingHorizontal: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  up: { backgroundColor: colors.tileGreen },
});
