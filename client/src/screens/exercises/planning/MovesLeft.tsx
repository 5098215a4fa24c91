import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { usePlayer } from '../../../player/context';
import { useFlourish } from '../../../player/views/motion';
import { colors, radius, space } from '../../../theme';
import { oval } from '../parts/paths';

const TOKEN = 24;
/** The pill's margins, padding and number. */
const BESIDE_TOKENS = 72;

const discs = (count: number) =>
  range(count)
    .map(place => oval((place + 0.5) * TOKEN, TOKEN / 2, 8))
    .join('');

interface Props {
  left: number;
  total: number;
  tokenSize: number;
  /** True when the moves ran out before the puzzle was solved. */
  hasFailed: boolean;
}

/** A token for each move, so that a child who cannot count sees them run out. */
export const MovesLeft = memo(
  ({ left, total, tokenSize, hasFailed }: Props) => {
    const { t } = useTranslation();
    const { band, stage } = usePlayer();
    const size = Math.min(tokenSize, (stage.width - BESIDE_TOKENS) / total);
    const shakeProgress = useFlourish(hasFailed);
    const shakeStyle = useAnimatedStyle(() => ({
      transform: [
        { translateX: 8 * Math.sin(4 * Math.PI * shakeProgress.value) },
      ],
    }));

    return (
      <Animated.View
        accessible
        role="img"
        aria-label={t('exercises.towers.movesLeft', { left })}
        style={[styles.pill, hasFailed && styles.failed, shakeStyle]}
      >
        <Svg
          width={size * total}
          height={size}
          viewBox={`0 0 ${TOKEN * total} ${TOKEN}`}
        >
          <Path d={discs(total)} fill={colors.line} />
          {left > 0 && (
            <Path
              d={discs(left)}
              fill={colors.sun}
              stroke="#A97700"
              strokeWidth={2}
            />
          )}
        </Svg>
        {band !== 'little' && (
          <Text
            variant="strong"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.number}
          >
            {left}
          </Text>
        )}
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  failed: { backgroundColor: colors.amber },
  number: { minWidth: 24 },
});
