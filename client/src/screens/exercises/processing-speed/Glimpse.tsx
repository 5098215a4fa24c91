import { ANSWER, type PictureName } from '@unaga/core';
import { onCircle } from '@unaga/core/exercises/geometry';
import {
  closingMs,
  GAPS,
  glimpse,
  LOOK,
  PARTING_MS,
  type Glimpse,
} from '@unaga/core/exercises/processing-speed/glimpse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { PictureKeys } from '../../../player/views/PictureKeys';
import { useTaskClock } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius } from '../../../theme';
import { RoofRing } from './RoofRing';

interface CloudedProps {
  picture: PictureName | null;
  size: number;
  parted: Readonly<SharedValue<number>>;
  revealed: boolean;
}

/** Both pictures are drawn ahead and swapped on the UI thread, so a busy phone cannot stretch the glimpse. */
function Clouded({ picture, size, parted, revealed }: CloudedProps) {
  const behind = useAnimatedStyle(() => ({ opacity: parted.value }));
  const cloud = useAnimatedStyle(() => ({ opacity: 1 - parted.value }));
  const drawing = picture && <Picture name={picture} size={size * 0.8} />;

  return revealed ? (
    <Pop>{drawing}</Pop>
  ) : (
    <>
      <Animated.View style={behind}>{drawing}</Animated.View>
      <Animated.View style={[styles.layer, cloud]}>
        <Picture name="curled-cloud" size={size} />
      </Animated.View>
    </>
  );
}

function Scene({ question, phase, taps, outcome }: SceneProps<Glimpse>) {
  const { t } = useTranslation();
  const { flier, options, gaps } = question;
  const tray = useTray(options.length, 0.25);
  const { width, height } = tray.above;
  const side = Math.min(width, height);
  const centre = { x: width / 2, y: height / 2 };
  const spoked = gaps.length > 0;
  const middleSize = side * (spoked ? 0.33 : 0.6);

  const closing = closingMs(question);
  const elapsed = useTaskClock(phase === LOOK ? 'running' : 'waiting', closing);
  const parted = useDerivedValue(() =>
    Number(elapsed.value >= PARTING_MS && elapsed.value < closing),
  );

  const named = taps[0] === flier;
  const seekingStar = named && outcome === null;
  const naming = phase === ANSWER && !seekingStar;

  return (
    <TrayLayout
      tray={tray}
      keys={
        <PictureKeys
          names={options}
          size={tray.cell}
          renderPicture={option => (
            <View
              style={!naming && (seekingStar ? styles.faded : styles.unseen)}
            >
              <Picture name={option} size={tray.cell * 0.62} />
            </View>
          )}
        />
      }
    >
      <View style={[styles.roof, tray.above]}>
        <RoofRing {...tray.above} spoked={spoked} />
        <View style={[squareAt(centre, middleSize, 1), styles.middle]}>
          <Clouded
            picture={flier}
            size={middleSize}
            parted={parted}
            revealed={named}
          />
          {phase !== LOOK && phase !== ANSWER && (
            <Pop style={styles.layer}>
              <Picture name="eyes" size={middleSize * 0.36} />
            </Pop>
          )}
        </View>
        {gaps.map((light, gap) => (
          <Target
            key={gap}
            id={gap}
            label={t('exercises.glimpse.gap', { number: gap + 1 })}
            ring={radius.round}
            style={squareAt(
              onCircle(centre, side * 0.335, gap / GAPS),
              side * 0.23,
              1,
            )}
          >
            {seekingStar && <View style={styles.offered} />}
            <Clouded
              picture={light}
              size={side * 0.19}
              parted={parted}
              revealed={light === 'star' && taps[1] === String(gap)}
            />
          </Target>
        ))}
      </View>
    </TrayLayout>
  );
}

export const glimpseScene = defineScene(glimpse, {
  Scene,
  lines: ({ edge }) =>
    edge === 'none'
      ? undefined
      : {
          prompt: 'exercises.glimpse.say.starPrompt',
          lesson: 'exercises.glimpse.say.starLesson',
        },
});

const styles = StyleSheet.create({
  roof: {
    overflow: 'hidden',
    borderRadius: radius.header,
    backgroundColor: '#FBF3E2',
  },
  layer: { position: 'absolute' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  unseen: { opacity: 0 },
  faded: { opacity: 0.25 },
  offered: {
    position: 'absolute',
    inset: 1,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.sun,
    backgroundColor: '#3F6FAB',
  },
});
