import type { PictureName } from '@unaga/core';
import {
  ropeAfter,
  roundUp,
  type RoundUp,
} from '@unaga/core/exercises/planning/roundUp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { lineThrough } from '../parts/paths';
import { Pasture, pastureBox, Rope, ROPE, RopeGauge } from './Pasture';
import { Walker } from './Walker';

interface StrayProps {
  picture: PictureName;
  size: number;
  /** The treat that it still waits for. */
  wants?: PictureName;
  tied: boolean;
  /** When its heart pops up, once the whole herd is in. */
  heartMs: number | null;
}

const Stray = memo(({ picture, size, wants, tied, heartMs }: StrayProps) => (
  <>
    {tied && (
      <Pop style={styles.loop}>
        <View style={[styles.noose, { borderWidth: size * 0.05 }]} />
      </Pop>
    )}
    <View>
      <Picture name={picture} size={size * (tied ? 0.7 : 0.84)} />
    </View>
    {wants && (
      <View style={styles.wish}>
        <Picture name={wants} size={size * 0.36} />
      </View>
    )}
    {heartMs !== null && (
      <Pop delayMs={heartMs} style={styles.heart}>
        <Picture name="red-heart" size={size * 0.32} />
      </Pop>
    )}
  </>
));

function Scene({ question, taps, outcome, stage }: SceneProps<RoundUp>) {
  const { t } = useTranslation();
  const { post, stops, stopSize, rope } = question;
  const { bends, visited, left, stuck } = ropeAfter(question, taps);
  const scale = fieldScale(stage);
  const size = stopSize * scale;

  return (
    <>
      <Meadow />
      <Field scale={scale}>
        <Pasture post={post} postSize={stopSize} scale={scale} />
        <Svg {...pastureBox(scale)}>
          {stuck && (
            <Path
              d={lineThrough([...bends.slice(-1), stops[Number(taps.at(-1))]])}
              stroke={colors.quiet}
              strokeWidth={3}
              strokeDasharray={[1, 7]}
              strokeLinecap="round"
            />
          )}
          <Rope d={lineThrough(bends)} width={3 + stopSize / 24} />
        </Svg>
        {stops.map((stop, index) => {
          const wants =
            stop.after === undefined || visited.includes(stop.after)
              ? undefined
              : stops[stop.after].picture;
          const name = t(`pictures.${stop.picture}`);
          return (
            <Target
              key={index}
              id={index}
              label={
                wants
                  ? t('exercises.round_up.wants', {
                      name,
                      treat: t(`pictures.${wants}`),
                    })
                  : t('exercises.round_up.stop', { name, number: index + 1 })
              }
              ring={outcome === 'wrong' ? radius.round : null}
              style={squareAt(stop, stopSize, scale)}
            >
              <Stray
                picture={stop.picture}
                size={size}
                wants={wants}
                tied={visited.includes(index)}
                heartMs={
                  outcome === 'right' ? 50 * visited.indexOf(index) : null
                }
              />
            </Target>
          );
        })}
        <Walker
          key={String(outcome === 'shown')}
          size={size * 0.56}
          trail={bends.map(({ x, y }) => ({
            x: x * scale + size * 0.26,
            y: y * scale + size * 0.2,
          }))}
        >
          <Picture name="herding-dog" size={size * 0.56} />
        </Walker>
        <RopeGauge share={left / rope} scale={scale} />
      </Field>
    </>
  );
}

export const roundUpScene = defineScene(roundUp, {
  Scene,
  lines: ({ treats }) =>
    treats > 0
      ? {
          prompt: 'exercises.round_up.say.treatsPrompt',
          lesson: 'exercises.round_up.say.treatsLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  loop: { position: 'absolute', inset: '4%' },
  noose: {
    flex: 1,
    borderRadius: radius.round,
    borderColor: ROPE,
    backgroundColor: colors.card,
  },
  wish: {
    position: 'absolute',
    top: -space.tiny,
    right: -space.tiny,
    padding: 2,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderBottomLeftRadius: 2,
    borderColor: colors.violet,
    backgroundColor: colors.card,
  },
  heart: { position: 'absolute', top: 0, left: 0 },
});
