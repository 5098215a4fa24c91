import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { colors, radius, shadows, space } from '../../../theme';

const WIDTH = 288;
const HEIGHT = 48;
const posts = range(14, WIDTH, 37)
  .map(x => `M${x} 10v30`)
  .join('');

const Rails = memo(({ scale }: { scale: number }) => (
  <Svg
    width={WIDTH * scale}
    height={HEIGHT * scale}
    viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    style={styles.rails}
  >
    <Path
      d="M4 19h280M4 32h280"
      stroke="#C58F5B"
      strokeWidth={5}
      strokeLinecap="round"
    />
    <Path d={posts} stroke="#A06A3B" strokeWidth={7} strokeLinecap="round" />
  </Svg>
));

interface Props {
  bells: number;
  given: number;
  scale: number;
}

/** Shows the bells that are still to be given back. */
export function BellFence({ bells, given, scale }: Props) {
  const { t } = useTranslation();
  const size = 28 * scale;

  return (
    <View style={[styles.fence, { height: HEIGHT * scale }]}>
      <Rails scale={scale} />
      <View
        accessible
        role="img"
        aria-label={t('exercises.follow_the_lamb.bellsLeft', {
          left: bells - given,
        })}
        style={styles.sign}
      >
        {range(bells).map(bell => (
          <View key={bell} style={bell < given && styles.given}>
            <Picture name="bell" size={size} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fence: {
    marginTop: space.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rails: { position: 'absolute' },
  sign: {
    flexDirection: 'row',
    gap: space.tiny,
    paddingVertical: 6,
    paddingHorizontal: space.inset,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  given: { opacity: 0.2 },
});
