import { ANSWER } from '@unaga/core';
import type { SlowSmile } from '@unaga/core/exercises/emotion-recognition/slowSmile';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { SceneProps } from '../../../player/scene';
import { useFlourish, useTaskClock } from '../../../player/views/motion';
import { colors, radius, shadows } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { oval } from '../parts/paths';
import { Face } from './face/Face';
import { GrowingFace } from './face/GrowingFace';
import { Strokes } from './face/Strokes';

export const CAMERA = { width: 176, height: 156 };
const SITTER = { left: 12, top: 20, size: 126 };

function Body({ scale }: { scale: number }) {
  return (
    <Svg
      width={CAMERA.width * scale}
      height={CAMERA.height * scale}
      viewBox={`0 0 ${CAMERA.width} ${CAMERA.height}`}
      aria-hidden
    >
      <Strokes
        of={[
          ['#E5484D', 'M140 5h18', 9],
          [
            '#44506A',
            'M16 6H160q16 0 16 16V140q0 16-16 16H16Q0 156 0 140V22Q0 6 16 6z',
          ],
          [colors.sky, 'M18 16H132q8 0 8 8V146H10V24q0-8 8-8z'],
          [colors.mountain, 'M10 100L26 82L60 110L126 76L140 90V146H10z'],
          [colors.hill, 'M10 112Q75 100 140 116V146H10z'],
          [
            colors.quiet,
            'M17 35V23h12M133 35V23h-12M17 127v12h12M133 127v12h-12',
            1.8,
          ],
          [
            '#6B7894',
            oval(158, 86, 12) + oval(152, 122, 4) + oval(164, 122, 4),
          ],
          ['#44506A', oval(158, 86, 6)],
          ['#6B7894', 'M150 34h16M150 42h16M150 50h16', 3],
        ]}
      />
    </Svg>
  );
}

const CameraBody = memo(Body);

interface Props extends Pick<
  SceneProps<SlowSmile>,
  'question' | 'phase' | 'outcome'
> {
  scale: number;
}

/** A feeling grows on a camera's screen. Once it is named, a print shows it in full. */
export function Snapshot({
  question: { portrait, growMs },
  phase,
  outcome,
  scale,
}: Props) {
  const { t } = useTranslation();
  const growing = phase === ANSWER ? 'running' : 'waiting';
  const elapsed = useTaskClock(outcome ? 'stopped' : growing, growMs);
  const named = isExplained(outcome);
  const printed = useFlourish(named, 220);
  const landing = useAnimatedStyle(() => ({
    opacity: printed.value,
    transform: [
      { rotate: `${-5 * printed.value}deg` },
      { scale: 1.15 - 0.15 * printed.value },
    ],
  }));

  return (
    <View accessible role="img" aria-label={t('exercises.slow_smile.camera')}>
      <CameraBody scale={scale} />
      {named ? (
        <Animated.View
          style={[
            styles.print,
            { left: SITTER.left * scale, padding: 6 * scale },
            landing,
          ]}
        >
          <View style={styles.photo}>
            <Face {...portrait} strength={1} size={114 * scale} />
          </View>
          <Text
            variant={scale > 1.6 ? 'title' : 'strong'}
            centered
            style={{ marginTop: 4 * scale }}
          >
            {t(`exercises.feelings.${portrait.feeling}`)}
          </Text>
        </Animated.View>
      ) : (
        <View
          style={[
            styles.sitter,
            { left: SITTER.left * scale, top: SITTER.top * scale },
          ]}
        >
          <GrowingFace
            {...portrait}
            size={SITTER.size * scale}
            elapsed={elapsed}
            growMs={growMs}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sitter: { position: 'absolute' },
  print: {
    position: 'absolute',
    top: 0,
    borderRadius: radius.small / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  photo: { backgroundColor: colors.sky },
});
