import { ANSWER, FIELD } from '@unaga/core';
import {
  walkPhase,
  whoIsInTheGer,
  type Guest,
  type WhoIsInTheGer,
} from '@unaga/core/exercises/working-memory/whoIsInTheGer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { fitGrid, Grid } from '../../../player/views/Grid';
import { Key } from '../../../player/views/Key';
import { colors, radius } from '../../../theme';
import { Tally } from '../parts/Tally';
import { TurnSign } from '../parts/TurnSign';
import { Ground, GuestPicture, pitches, Walker } from './Camp';

const SIGN = { x: 28, y: 28 };
const LINE_UP = { width: FIELD.width - 8, height: 196 };
/** Puffs from the stove's pipe, as shares of the ger's size from its centre. */
const smoke = [
  { x: 0.09, y: -0.41, size: 0.1 },
  { x: 0.19, y: -0.43, size: 0.14 },
];

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<WhoIsInTheGer>) {
  const { t } = useTranslation();
  const { gers, walks, asked, inside, options, walkMs } = question;
  const scale = fieldScale(stage);
  const camp = pitches[gers];
  const home = camp[asked];
  const answering = phase === ANSWER;
  const walk = walks.find((_, turn) => walkPhase(turn) === phase);
  const { columns, cell } = fitGrid(options.length, LINE_UP);
  const side = cell * scale;

  /** Why a guest is or is not an answer, once that may show. */
  function signOf(guest: Guest) {
    if (inside.includes(guest)) {
      return taps.includes(guest) ? 'check-bold' : null;
    }
    const hasLeft = walks.some(one => one.guest === guest && one.ger === asked);
    return outcome !== null && hasLeft ? 'exit-run' : null;
  }

  return (
    <Field scale={scale}>
      <View style={styles.panel}>
        <Ground gers={gers} scale={scale} />
        {camp.map((pitch, ger) => (
          <View
            key={ger}
            style={[
              squareAt(pitch, pitch.size, scale),
              answering && ger !== asked && styles.faded,
            ]}
          >
            <Picture name="ger" size={pitch.size * scale} />
          </View>
        ))}
        {walk && (
          <Walker
            key={phase}
            walk={walk}
            pitch={camp[walk.ger]}
            ms={walkMs}
            scale={scale}
          />
        )}
      </View>
      <TurnSign answering={answering} at={SIGN} scale={scale} />
      {outcome === 'right' &&
        smoke.map(({ x, y, size }, puff) => (
          <Pop
            key={puff}
            delayMs={140 * puff}
            style={squareAt(
              { x: home.x + x * home.size, y: home.y + y * home.size },
              size * home.size,
              scale,
            )}
          >
            <Picture name="red-heart" size={size * home.size * scale} />
          </Pop>
        ))}
      {answering && (
        <>
          <Tally
            count={inside.length}
            at={{ x: home.x, y: home.y + home.size * 0.2 }}
            width={home.size * 0.86}
            scale={scale}
          >
            {(slot, size) =>
              taps.includes(inside[slot]) && (
                <GuestPicture guest={inside[slot]} size={size} />
              )
            }
          </Tally>
          <View
            style={[
              styles.lineUp,
              {
                height: (LINE_UP.height + 8) * scale,
              },
            ]}
          >
            <Grid columns={columns} cell={side}>
              {options.map(guest => {
                const sign = signOf(guest);
                return (
                  <Key
                    key={guest}
                    id={guest}
                    label={t(`pictures.${guest}`)}
                    size={side}
                  >
                    <View
                      style={
                        outcome !== null &&
                        !inside.includes(guest) &&
                        styles.faded
                      }
                    >
                      <GuestPicture guest={guest} size={side * 0.7} />
                    </View>
                    {sign && (
                      <Pop
                        style={[
                          styles.sign,
                          sign === 'check-bold' && styles.found,
                        ]}
                      >
                        <Icon name={sign} size={side * 0.22} color="onDark" />
                      </Pop>
                    )}
                  </Key>
                );
              })}
            </Grid>
          </View>
        </>
      )}
    </Field>
  );
}

export const whoIsInTheGerScene = defineScene(whoIsInTheGer, {
  Scene,
  lines: ({ gers }) =>
    gers > 1
      ? {
          prompt: 'exercises.who_is_in_the_ger.say.twoGersPrompt',
          lesson: 'exercises.who_is_in_the_ger.say.twoGersLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.header,
    overflow: 'hidden',
  },
  faded: { opacity: 0.35 },
  lineUp: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: radius.header,
    backgroundColor: '#F6EBD3',
  },
  sign: {
    position: 'absolute',
    top: -4,
    left: -4,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  found: { backgroundColor: colors.right },
});
