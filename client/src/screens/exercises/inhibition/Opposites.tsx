import { ANSWER, type Size } from '@unaga/core';
import {
  opposites,
  type Opposites,
} from '@unaga/core/exercises/inhibition/opposites';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { moods } from '../../../components/scenery/moods';
import { Cloud, MountainRange } from '../../../components/scenery/parts';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Key } from '../../../player/views/Key';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { Greenery } from '../parts/Greenery';
import { isExplained } from '../parts/outcomes';
import { Medal, Seesaw, SEESAW } from './Seesaw';

const LEGEND_HEIGHT = 40;
const lessons = ['lesson', 'heatLesson', 'speedLesson', 'sizeLesson'] as const;

const Hilltop = memo(({ width, height }: Size) => (
  <Svg
    width={width}
    height={height}
    viewBox="0 0 304 400"
    preserveAspectRatio="xMidYMax slice"
    style={styles.hilltop}
  >
    <Cloud x={58} y={236} scale={0.7} palette={moods.day} />
    <Cloud x={168} y={214} scale={0.5} palette={moods.day} />
    <MountainRange x={0} y={332} scale={0.76} palette={moods.day} />
    <Path d="M0 330q70-26 150 0t154-8v80H0z" fill={moods.day.farHill} />
    <Path d="M0 368q152-40 304 0v32H0z" fill={colors.hill} />
    <Greenery at="40,390 74,386 262,388 232,390" />
  </Svg>
));

const Legend = memo(
  ({ pairs, size }: Pick<Opposites, 'pairs'> & { size: number }) => (
    <View style={styles.legend}>
      {pairs.map(([one, other]) => (
        <View key={one} style={styles.pair}>
          <Medal name={one} size={size} />
          <Icon name="swap-horizontal" size={size * 0.5} color="quiet" />
          <Medal name={other} size={size} />
        </View>
      ))}
    </View>
  ),
);

function Scene({ question, phase, outcome }: SceneProps<Opposites>) {
  const { t } = useTranslation();
  const { pairs, shown, answer, options, holdMs } = question;
  const tray = useTray(options.length, 0.4);
  const { width } = tray.above;
  const height = Math.min(tray.above.height, width * 0.86);
  const scale = Math.min(
    width / SEESAW.width,
    (height - 2 * space.small) / (SEESAW.height + LEGEND_HEIGHT),
  );
  const rider = phase === 'ready' ? null : shown;
  const held = holdMs > 0 && phase !== ANSWER;

  return (
    <TrayLayout
      tray={tray}
      keys={options.map(option => (
        <Key
          key={option}
          id={option}
          label={t(`pictures.${option}`)}
          size={tray.cell}
        >
          <View style={held && styles.held}>
            <Medal name={option} size={tray.cell * 0.72} />
          </View>
        </Key>
      ))}
    >
      <View
        accessible
        role="img"
        aria-label={t(
          rider ? `pictures.${rider}` : 'exercises.opposites.seesaw',
        )}
        style={[styles.panel, { width, height }]}
      >
        <Hilltop width={width} height={height} />
        {pairs.length > 1 && (
          <Legend
            pairs={pairs}
            size={Math.min(36 * scale, width / pairs.length / 3)}
          />
        )}
        <Seesaw
          rider={rider}
          partner={isExplained(outcome) ? answer : null}
          scale={scale}
        />
      </View>
    </TrayLayout>
  );
}

export const oppositesScene = defineScene(opposites, {
  Scene,
  lines: ({ pairs }) => ({
    prompt: 'exercises.opposites.say.prompt',
    lesson: `exercises.opposites.say.${lessons[pairs - 1]}`,
  }),
});

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.small,
    borderRadius: radius.header,
    overflow: 'hidden',
    backgroundColor: colors.sky,
  },
  hilltop: { position: 'absolute', top: 0, left: 0 },
  held: { opacity: 0.2, transform: [{ scale: 0.7 }] },
  legend: {
    position: 'absolute',
    top: space.gap,
    flexDirection: 'row',
    gap: space.tiny,
  },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.quiet,
    backgroundColor: colors.card,
  },
});
