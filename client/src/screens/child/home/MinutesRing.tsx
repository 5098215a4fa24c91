import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';

const SIZE = 84;
const ring = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 37,
  fill: 'none',
  strokeWidth: 9,
};
const AROUND = 2 * Math.PI * ring.r;

export function MinutesRing({
  seconds,
  targetMin,
}: {
  seconds: number;
  targetMin: number;
}) {
  const { t } = useTranslation();
  const minutes = Math.floor(seconds / 60);

  return (
    <View
      accessible
      role="img"
      aria-label={t('child.home.minutesLabel', { minutes, targetMin })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
        <Circle {...ring} stroke={colors.line} />
        {seconds > 0 && (
          <Circle
            {...ring}
            stroke={colors.childDeep}
            strokeLinecap="round"
            strokeDasharray={`${(AROUND * seconds) / (targetMin * 60)} ${AROUND}`}
          />
        )}
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {minutes}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.target}>
        {t('child.home.ofTarget', { targetMin })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  target: { marginTop: -5, marginBottom: 4, fontSize: 11 },
});
