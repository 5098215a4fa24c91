import { ANSWER } from '@unaga/core';
import {
  opposites,
  type Opposites,
} from '@unaga/core/exercises/inhibition/opposites';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { defineScene, type SceneProps } from '../../../player/scene';
import { PictureKeys } from '../../../player/views/PictureKeys';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { isExplained } from '../parts/outcomes';
import { Medal, Seesaw, SEESAW } from './Seesaw';

const LEGEND_HEIGHT = 40;
const lessons = ['lesson', 'heatLesson', 'speedLesson', 'sizeLesson'] as const;

const Legend = memo(
  ({ pairs, size }: Pick<Opposites, 'pairs'> & { size: number }) => (
    <View style={[styles.legend, { gap: size * 0.36 }]}>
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
  const { width, height } = tray.above;
  const scale = Math.min(
    width / SEESAW.width,
    (height - 2 * space.small) / (SEESAW.height + LEGEND_HEIGHT),
  );
  const rider = phase === 'ready' ? null : shown;
  const held = holdMs > 0 && phase !== ANSWER;

  return (
    <>
      <Meadow />
      <TrayLayout
        tray={tray}
        keys={
          <PictureKeys
            names={options}
            size={tray.cell}
            renderPicture={option => (
              <View style={held && styles.held}>
                <Medal name={option} size={tray.cell * 0.72} />
              </View>
            )}
          />
        }
      >
        <View
          accessible
          role="img"
          aria-label={t(
            rider ? `pictures.${rider}` : 'exercises.opposites.seesaw',
          )}
          style={[styles.scene, { width, height }]}
        >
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
    </>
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
  scene: { alignItems: 'center', justifyContent: 'space-evenly' },
  held: { opacity: 0.2, transform: [{ scale: 0.7 }] },
  legend: { flexDirection: 'row' },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.quiet,
    backgroundColor: colors.card,
  },
});
