import { ANSWER, FIELD } from '@unaga/core';
import {
  visitPhase,
  whoLivesWhere,
  type WhoLivesWhere,
} from '@unaga/core/exercises/visual-memory/whoLivesWhere';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { Flower, Tuft } from '../../../components/scenery/parts';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { standInRows } from '../parts/rows';
import { createGroundPath, StageBackdrop } from '../parts/StageBackdrop';
import { Burrow, Resident } from './Burrow';
import { tokenName } from './TokenPicture';

const SLOPE = { x: 12, y: 36, width: 280, height: 258 };
const CALLER = { x: FIELD.width / 2, y: 345 };
const CALLER_SIZE = 84;

const Hill = memo(({ terraceCount }: { terraceCount: number }) => (
  <StageBackdrop>
    {({ bounds, palette }) => {
      const { left, right, top, bottom } = bounds;
      const summitY = top / 2;
      return (
        <>
          <Path
            d={`M${left} 64Q${left + 24} ${summitY} ${CALLER.x} ${summitY}Q${right - 24} ${summitY} ${right} 64V300H${left}z`}
            fill={palette.tuft}
          />
          <Path d={createGroundPath(bounds, 296)} fill={palette.hill} />
          <Path
            d={range(1, terraceCount + 1)
              .map(
                row =>
                  `M${left} ${SLOPE.y + (row * SLOPE.height) / terraceCount - 2}H${right}`,
              )
              .join('')}
            stroke="#EFDDB5"
            strokeWidth={10}
          />
          <Path
            d={`M128 296h48Q190 380 250 ${bottom}H54Q114 380 128 296z`}
            fill="#EFDDB5"
          />
          <Ellipse cx={CALLER.x} cy={372} rx={34} ry={9} fill="#DEC797" />
          <Tuft x={32} y={336} scale={1.3} palette={palette} />
          <Tuft x={258} y={374} scale={1.3} palette={palette} />
          <Flower x={58} y={364} scale={1.5} palette={palette} />
          <Flower x={228} y={326} scale={1.3} palette={palette} />
          <Flower x={278} y={338} scale={1.5} palette={palette} />
        </>
      );
    }}
  </StageBackdrop>
));

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<WhoLivesWhere>) {
  const { t } = useTranslation();
  const { doors, residents, visits } = question;
  const scale = fieldScale(stage);
  const { rows, size, centres } = standInRows(doors, SLOPE);
  const answering = phase === ANSWER;
  const opened = answering
    ? taps.map(Number)
    : (visits.find((_, visit) => visitPhase(visit) === phase) ?? []);
  // A replay shows each resident together with the door that has just opened on it.
  const caller = isExplained(outcome)
    ? residents[taps.length - 1]
    : residents.find(({ door }, turn) => opened[turn] !== door);

  return (
    <>
      <Hill terraceCount={rows} />
      <Field scale={scale}>
        {centres.map((centre, door) => {
          const resident = residents.find(one => one.door === door)?.token;
          const open = opened.includes(door);
          const number = door + 1;
          return (
            <Target
              key={door}
              id={door}
              label={
                open && resident
                  ? t('exercises.who_lives_where.openDoor', {
                      number,
                      resident: tokenName(t, resident),
                    })
                  : t('exercises.who_lives_where.door', { number })
              }
              ring={outcome === 'wrong' ? radius.card : null}
              style={squareAt(centre, size, scale)}
            >
              <Burrow
                resident={resident}
                open={open}
                size={size * 0.96 * scale}
              />
              {outcome === 'right' && open && (
                <Pop delayMs={50 * opened.indexOf(door)} style={styles.heart}>
                  <Picture name="red-heart" size={size * 0.3 * scale} />
                </Pop>
              )}
            </Target>
          );
        })}
        {answering && caller && (
          <Pop
            key={caller.door}
            style={[squareAt(CALLER, CALLER_SIZE, scale), styles.caller]}
          >
            <View accessible role="img" aria-label={tokenName(t, caller.token)}>
              <Resident token={caller.token} size={CALLER_SIZE * 0.7 * scale} />
            </View>
          </Pop>
        )}
      </Field>
    </>
  );
}

export const whoLivesWhereScene = defineScene(whoLivesWhere, { Scene });

const styles = StyleSheet.create({
  heart: { position: 'absolute', top: 0, left: 0 },
  caller: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.child,
    backgroundColor: colors.card,
  },
});
