import type { Point } from '@unaga/core';
import {
  anotherWay,
  pairingAfter,
  type Camp,
  type Likeness,
} from '@unaga/core/exercises/flexibility/anotherWay';
import { pointBetween } from '@unaga/core/exercises/geometry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { moods } from '../../../components/scenery/moods';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { Homestead, homesteadName, Part } from './Homestead';

const MIDDLE = { x: 152, y: 224 };
const SLOT_SIZE = 44;
const BADGE_SIZE = 50;

/** The gers stand in a ring, so that a path between two never runs through a third. */
const rings: Record<number, { size: number; x: number[]; y: number[] }> = {
  3: { size: 140, x: [152, 228, 76], y: [130, 308, 308] },
  4: { size: 128, x: [72, 232, 232, 72], y: [132, 132, 314, 314] },
  5: { size: 99, x: [152, 251, 222, 82, 53], y: [114, 200, 330, 330, 200] },
  6: {
    size: 99,
    x: [152, 251, 251, 152, 53, 53],
    y: [112, 162, 286, 336, 286, 162],
  },
};

const pathBetween = ([from, to]: Point[]) =>
  `M${from.x} ${from.y}Q${MIDDLE.x} ${MIDDLE.y} ${to.x} ${to.y}`;
const halfwayAlong = ([from, to]: Point[]) =>
  pointBetween(pointBetween(from, to, 0.5), MIDDLE, 0.5);

function Scene({ question, taps, outcome, stage }: SceneProps<Camp>) {
  const { t } = useTranslation();
  const { gers } = question;
  const scale = fieldScale(stage);
  const ring = rings[gers.length];
  const { found, left, held } = pairingAfter(question, taps);
  const latest =
    held === undefined && outcome !== 'wrong' ? found.at(-1) : undefined;

  const centreOf = (ger: number) => ({ x: ring.x[ger], y: ring.y[ger] });
  const endsOf = ({ pair }: Likeness) => pair.map(centreOf);
  const slotAt = (slot: number) =>
    squareAt(
      { x: 152 + (slot - (found.length + left.length - 1) / 2) * 52, y: 30 },
      SLOT_SIZE,
      scale,
    );

  return (
    <>
      <Meadow />
      <Field scale={scale}>
        <FieldPanel scale={scale}>
          {found.map(likeness => (
            <Path
              key={likeness.feature}
              d={pathBetween(endsOf(likeness))}
              fill="none"
              stroke={likeness === latest ? colors.amber : moods.day.earth}
              strokeWidth={likeness === latest ? 12 : 8}
            />
          ))}
        </FieldPanel>
        {left.map((_, slot) => (
          <View key={slot} style={[slotAt(found.length + slot), styles.slot]} />
        ))}
        {found.map(({ feature, look }, slot) => (
          <Pop key={feature} style={[slotAt(slot), styles.badge]}>
            <Part
              feature={feature}
              look={look}
              size={SLOT_SIZE * 0.76 * scale}
            />
          </Pop>
        ))}
        {gers.map((ger, place) => (
          <Target
            key={place}
            id={place}
            label={homesteadName(t, ger)}
            ring={outcome === 'wrong' ? radius.card : null}
            style={squareAt(centreOf(place), ring.size, scale)}
          >
            {place === held && <View style={styles.held} />}
            <Homestead ger={ger} size={ring.size * scale} />
            {outcome === 'right' && (
              <Pop delayMs={70 * place} style={styles.sparkles}>
                <Picture name="sparkles" size={ring.size * 0.3 * scale} />
              </Pop>
            )}
          </Target>
        ))}
        {latest && (
          <Pop
            key={latest.feature}
            style={[
              squareAt(halfwayAlong(endsOf(latest)), BADGE_SIZE, scale),
              styles.badge,
            ]}
          >
            <Part
              feature={latest.feature}
              look={latest.look}
              size={BADGE_SIZE * 0.76 * scale}
            />
          </Pop>
        )}
      </Field>
    </>
  );
}

export const anotherWayScene = defineScene(anotherWay, {
  Scene,
  lines({ given }) {
    const say = 'exercises.another_way.say';
    if (given === 0) {
      return undefined;
    }
    const help = given === 2 ? 'given' : 'held';
    return { prompt: `${say}.${help}Prompt`, lesson: `${say}.${help}Lesson` };
  },
});

const styles = StyleSheet.create({
  slot: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.quiet,
    backgroundColor: colors.card,
  },
  badge: {
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.amber,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  held: {
    position: 'absolute',
    inset: -2,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.childDeep,
    backgroundColor: colors.childTint,
  },
  sparkles: { position: 'absolute', top: 0, left: 0 },
});
