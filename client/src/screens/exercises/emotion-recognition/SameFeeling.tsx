import {
  sameFeeling,
  type SameFeeling,
} from '@unaga/core/exercises/emotion-recognition/sameFeeling';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { useFlourish } from '../../../player/views/motion';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { Meadow } from '../parts/Meadow';
import { isExplained } from '../parts/outcomes';
import { Face } from './face/Face';
import { FaceKey } from './FaceKey';
import { DoorLeaf, GER, GerFront } from './GerDoorway';

const ROOF = { lowest: 30, highest: 84 };
const NARROWEST_VIEW = 296;

function Scene({ question, taps, outcome }: SceneProps<SameFeeling>) {
  const { t } = useTranslation();
  const { model, eyesOnly, options } = question;
  const tray = useTray(options.length, options.length > 3 ? 0.52 : 0.33);
  const { width, height } = tray.above;
  const scale = Math.min(
    width / NARROWEST_VIEW,
    height / (GER.wall + ROOF.lowest),
    2,
  );
  const leaf = GER.leaf * scale;

  const guest = options.find(({ feeling }) => feeling === taps[0]);
  const matched = isExplained(outcome);
  // Side by side, the two let the feeling show in full.
  const shown = matched && { strength: 1 };
  const opened = useFlourish(guest !== undefined, 220);
  const swinging = useAnimatedStyle(() => ({
    transform: [
      { translateX: (opened.value * leaf) / 2 },
      { scaleX: 1 - opened.value },
    ],
  }));

  return (
    <>
      <Meadow />
      <TrayLayout
        tray={tray}
        keys={options.map(option => (
          <FaceKey key={option.feeling} {...option} size={tray.cell} />
        ))}
      >
        <View style={styles.ger}>
          <GerFront
            scale={scale}
            roof={clamp(height / scale - GER.wall, ROOF.lowest, ROOF.highest)}
          />
          <View style={[styles.doorway, { bottom: GER.sill * scale }]}>
            <View
              accessible
              role="img"
              aria-label={t(`exercises.feelings.${model.feeling}`)}
            >
              <Face
                {...model}
                {...shown}
                cover={eyesOnly && !matched ? 'scarf' : undefined}
                size={leaf}
              />
            </View>
            <View style={{ width: leaf }}>
              {guest && <Face {...guest} {...shown} size={leaf} />}
              <Animated.View style={[StyleSheet.absoluteFill, swinging]}>
                <DoorLeaf size={leaf} />
              </Animated.View>
            </View>
            {matched && (
              <Pop delayMs={120} style={styles.heart}>
                <Picture name="red-heart" size={leaf * 0.26} />
              </Pop>
            )}
          </View>
        </View>
      </TrayLayout>
    </>
  );
}

export const sameFeelingScene = defineScene(sameFeeling, { Scene });

const styles = StyleSheet.create({
  ger: { alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
  doorway: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  heart: { position: 'absolute', bottom: '4%' },
});
