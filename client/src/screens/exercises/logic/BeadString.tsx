import {
  beadString,
  type Bead,
  type BeadString,
} from '@unaga/core/exercises/logic/beadString';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { useTray } from '../../../player/views/TrayLayout';
import { colors, radius } from '../../../theme';
import { Figure, figureName, Inked, shapePaths } from '../parts/Figure';
import { GerBackdrop } from '../parts/GerBackdrop';
import { isExplained } from '../parts/outcomes';
import { PlainShape } from '../parts/PlainShape';
import { BeadMat, Emblem, felt } from './BeadMat';
import { necklaceOn } from './necklace';
import { OptionTray } from './OptionTray';

const MAX_MAT_HEIGHT = 720;

function beadName(t: TFunction, bead: Bead) {
  const figure = figureName(t, bead);
  return bead.small ? t('exercises.bead_string.small', { figure }) : figure;
}

function BeadFigure({ bead, room }: { bead: Bead; room: number }) {
  return (
    <Figure
      shape={bead.shape}
      ink={bead.ink}
      size={room * (bead.small ? 0.54 : 0.86)}
    />
  );
}

/** Takes the string apart: one row for each feature, with one repeat of its pattern. */
function Patterns({ question, size }: { question: BeadString; size: number }) {
  const { beads, strands } = question;

  return strands.map(({ features: [feature], repeats }) => {
    const grows = repeats[1] > repeats[0];
    const length = repeats[0] + (grows ? repeats[1] : 0);
    return (
      <Svg
        key={feature}
        width={size * length}
        height={size}
        viewBox={`-5 -5 ${110 * length} 110`}
      >
        {beads.slice(0, length).map((bead, place) => (
          <G key={place} transform={`translate(${110 * place} 0)`}>
            {feature === 'shape' && <PlainShape shape={bead.shape} />}
            {feature === 'ink' && (
              <Inked outline={shapePaths.circle} ink={bead.ink} />
            )}
            {feature === 'small' && (
              <Circle
                cx={50}
                cy={50}
                r={bead.small ? 22 : 42}
                fill={colors.quiet}
              />
            )}
          </G>
        ))}
      </Svg>
    );
  });
}

function Scene({ question, taps, outcome, band }: SceneProps<BeadString>) {
  const { t } = useTranslation();
  const { beads, options, answers, strands } = question;
  const tray = useTray(options.length, options.length > 4 ? 0.37 : 0.26);
  const height = Math.min(tray.above.height, tray.above.width, MAX_MAT_HEIGHT);
  const mat = { width: Math.min(tray.above.width, height * 1.25), height };
  const count = beads.length + answers.length;
  const { step, pointAt } = necklaceOn(mat, count);
  const threaded = [...beads, ...taps.map(tap => options[Number(tap)])];
  const explained = isExplained(outcome);

  function beadAt(place: number) {
    const spot = [styles.centred, squareAt(pointAt(place), step, 1)];
    if (place >= threaded.length) {
      const isNext = place === threaded.length && outcome !== 'wrong';
      return (
        <View key={place} style={spot}>
          <View style={[styles.gap, isNext && styles.next]} />
        </View>
      );
    }
    const Holder = place < beads.length ? View : Pop;
    return (
      <Holder key={place} style={spot}>
        {outcome === 'wrong' && place === threaded.length - 1 && (
          <View style={styles.stray} />
        )}
        <View>
          <BeadFigure bead={threaded[place]} room={step} />
        </View>
      </Holder>
    );
  }

  return (
    <>
      <GerBackdrop floorTop={tray.above.height * 0.36} />
      <OptionTray
        tray={tray}
        options={options}
        getLabel={bead => beadName(t, bead)}
        renderOption={bead => (
          <BeadFigure bead={bead} room={tray.cell * 0.74} />
        )}
      >
        <View
          accessible
          role="img"
          aria-label={t('exercises.bead_string.string', {
            beads: threaded.map(bead => beadName(t, bead)).join(', '),
          })}
          style={[styles.centred, mat]}
        >
          <BeadMat
            {...mat}
            beads={count}
            repeats={explained ? strands[0].repeats : null}
          />
          {explained && strands.length > 1 ? (
            <Pop style={styles.centred}>
              <Patterns question={question} size={height * 0.105} />
            </Pop>
          ) : (
            <View>
              {band === 'teen' ? (
                <Emblem size={height * 0.32} />
              ) : (
                <Picture name="camel-calf" size={height * 0.32} />
              )}
              {outcome === 'right' && (
                <Pop style={styles.sparkles}>
                  <Picture name="sparkles" size={height * 0.14} />
                </Pop>
              )}
            </View>
          )}
          {range(count).map(beadAt)}
        </View>
      </OptionTray>
    </>
  );
}

export const beadStringScene = defineScene(beadString, {
  Scene,
  lines({ cycles }) {
    const ofOne = cycles[0] === 'growing' ? 'growingLesson' : 'lesson';
    const lessons = [ofOne, 'strandsLesson', 'sizesLesson'] as const;
    return {
      prompt: 'exercises.bead_string.say.prompt',
      lesson: `exercises.bead_string.say.${lessons[cycles.length - 1]}`,
    };
  },
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  gap: {
    width: '72%',
    height: '72%',
    borderRadius: radius.round,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: felt.thread,
    backgroundColor: felt.cloth,
  },
  next: {
    width: '92%',
    height: '92%',
    borderWidth: 3,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
  stray: {
    position: 'absolute',
    inset: -3,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
  sparkles: { position: 'absolute', top: '-12%', left: '-8%' },
});
