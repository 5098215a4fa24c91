import { ANSWER } from '@unaga/core';
import {
  slowSmile,
  type SlowSmile,
} from '@unaga/core/exercises/emotion-recognition/slowSmile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Key } from '../../../player/views/Key';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { space } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { Mask } from './face/Mask';
import { CAMERA, Snapshot } from './Snapshot';

function Scene({ question, index, phase, outcome }: SceneProps<SlowSmile>) {
  const { t } = useTranslation();
  const { options } = question;
  const tray = useTray(options.length, options.length > 3 ? 0.5 : 0.36);
  const scale = Math.min(
    (tray.above.width - space.inset) / CAMERA.width,
    (tray.above.height - space.small) / CAMERA.height,
    3.2,
  );

  return (
    <>
      <Meadow />
      <TrayLayout
        tray={tray}
        keys={options.map(feeling => (
          <Key
            key={feeling}
            id={feeling}
            label={t(`exercises.feelings.${feeling}`)}
            size={tray.cell}
          >
            <View style={[styles.choice, phase !== ANSWER && styles.waiting]}>
              <Mask feeling={feeling} size={tray.cell * 0.9 - 28} />
              <Text
                variant={tray.cell > 110 ? 'strong' : 'caption'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`exercises.feelings.${feeling}`)}
              </Text>
            </View>
          </Key>
        ))}
      >
        <Snapshot
          key={index}
          question={question}
          phase={phase}
          outcome={outcome}
          scale={scale}
        />
      </TrayLayout>
    </>
  );
}

export const slowSmileScene = defineScene(slowSmile, { Scene });

const styles = StyleSheet.create({
  choice: { alignItems: 'center' },
  waiting: { opacity: 0.4 },
});
