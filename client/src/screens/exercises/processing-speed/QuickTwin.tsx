import { ANSWER } from '@unaga/core';
import {
  quickTwin,
  RUG,
  rugTops,
  type TwinRugs,
} from '@unaga/core/exercises/processing-speed/quickTwin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { GerBackdrop } from '../parts/GerBackdrop';
import { isExplained } from '../parts/outcomes';

const borders = ['#C8452F', '#2867B2'];

const inset = (by: number) => ({
  x: by,
  y: by,
  width: RUG.width - 2 * by,
  height: RUG.height - 2 * by,
  rx: radius.header - by,
});

const Rugs = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    {rugTops.map((top, rug) => (
      <G key={top} transform={`translate(0 ${top})`}>
        <Rect {...inset(0)} fill={borders[rug]} />
        <Rect
          {...inset(6)}
          fill="none"
          stroke="#FFE9A0"
          strokeWidth={2.5}
          strokeDasharray={[7, 7]}
          strokeLinecap="round"
        />
        <Rect {...inset(12)} fill="#FDF7EA" />
        {[28, 48, 68].map(by => (
          <Rect
            key={by}
            {...inset(by)}
            rx={20}
            fill="none"
            stroke="#F0E4CA"
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
        ))}
      </G>
    ))}
  </FieldPanel>
));

function Scene({ question, phase, outcome, stage }: SceneProps<TwinRugs>) {
  const { t } = useTranslation();
  const { patches, patchSize, twins } = question;
  const scale = fieldScale(stage);
  const linked = isExplained(outcome);
  const [one, other] = twins.map(twin => patches[twin]);

  return (
    <>
      <GerBackdrop floorTop={stage.height * 0.93} />
      <Field scale={scale}>
        <Rugs scale={scale} />
        {linked && (
          <FieldPanel scale={scale}>
            <Line
              x1={one.x}
              y1={one.y}
              x2={other.x}
              y2={other.y}
              stroke={colors.right}
              strokeWidth={5}
              strokeDasharray={[9, 10]}
              strokeLinecap="round"
            />
          </FieldPanel>
        )}
        {patches.map((patch, index) => (
          <Target
            key={index}
            id={index}
            label={t(`pictures.${patch.picture}`)}
            ring={linked ? null : radius.round}
            style={[
              squareAt(patch, patchSize, scale),
              phase !== ANSWER && styles.unseen,
            ]}
          >
            {linked && twins.includes(index) && <View style={styles.button} />}
            <View
              style={[
                { transform: [{ rotate: `${patch.turn}deg` }] },
                linked && !twins.includes(index) && styles.faded,
              ]}
            >
              <Picture
                name={patch.picture}
                size={patchSize * scale * patch.scale * 0.8}
              />
            </View>
          </Target>
        ))}
      </Field>
    </>
  );
}

export const quickTwinScene = defineScene(quickTwin, { Scene });

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  faded: { opacity: 0.25 },
  button: {
    position: 'absolute',
    inset: -2,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.right,
    backgroundColor: colors.card,
  },
});
