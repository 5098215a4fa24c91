import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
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
  watching: boolean;
  bells: number;
  given: number;
  scale: number;
}

/** Shows a pair of eyes while it is time to watch, and then the bells that are still to be given back. */
export function BellFence({ watching, bells, given, scale }: Props) {
  const { t } = useTranslation();
  const size = 28 * scale;

  return (
    <View style={[styles.fence, { height: HEIGHT * scale }]}>
      <Rails scale={scale} />
      <View
        accessible
        role="img"
        aria-label={
          watching
            ? t('exercises.follow_the_lamb.watch')
            : t('exercises.follow_the_lamb.bellsLeft', { left: bells - given })
        }
        style={styles.sign}
      >
        {watching ? (
          <Picture name="eyes" size={size} />
        ) : (
          range(bells).map(bell => (
            <Pop key={bell} style={bell < given && styles.given}>
              <Picture name="bell" size={size} />
            </Pop>
          ))
        )}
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
