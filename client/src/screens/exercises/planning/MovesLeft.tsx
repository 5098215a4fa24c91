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

const TOKEN = { width: 18, height: 24 };
const MIN_WIDTH_FOR_LARGE_LABEL = 600;
/** The pill's margins, padding and label. */
const RESERVED_WIDTH = 140;

const createTokensPath = (count: number) =>
  range(count)
    .map(index => oval((index + 0.5) * TOKEN.width, TOKEN.height / 2, 6.5))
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
    const hasLabel = band !== 'little';
    const tokensWidth = Math.min(
      (total * tokenSize * TOKEN.width) / TOKEN.height,
      stage.width - RESERVED_WIDTH,
    );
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
          width={tokensWidth}
          height={tokenSize}
          viewBox={`0 0 ${TOKEN.width * total} ${TOKEN.height}`}
        >
          <Path d={createTokensPath(total)} fill={colors.line} />
          {left > 0 && (
            <Path d={createTokensPath(left)} fill={colors.childDeep} />
          )}
        </Svg>
        {hasLabel && (
          <Text
            variant={
              stage.width < MIN_WIDTH_FOR_LARGE_LABEL ? 'label' : 'heading'
            }
            maxFontSizeMultiplier={1.2}
            centered
            style={styles.label}
          >
            {t('exercises.towers.moves', { count: left })}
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
    gap: space.tiny,
    paddingVertical: space.tiny,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  failed: { backgroundColor: colors.amber },
  label: { minWidth: 72 },
});
