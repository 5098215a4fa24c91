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
import {
  Field,
  fieldScale,
  squareAt,
  UNDER_HOME_BAR,
} from '../../../player/views/Field';
import { fitGrid, Grid } from '../../../player/views/Grid';
import { Key } from '../../../player/views/Key';
import { colors, radius, space } from '../../../theme';
import { Tally } from '../parts/Tally';
import { Ground, GuestPicture, pitches, Walker } from './Camp';

/** In field units, just below the gers. */
const MIN_TRAY_TOP = 188;
const MIN_COLUMNS = 3;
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
  band,
}: SceneProps<WhoIsInTheGer>) {
  const { t } = useTranslation();
  const { gers, walks, asked, inside, options, walkMs } = question;
  const scale = fieldScale(stage);
  const camp = pitches[gers];
  const home = camp[asked];
  const answering = phase === ANSWER;
  const walk = walks.find((_, turn) => walkPhase(turn) === phase);
  const keyArea = {
    width: stage.width - 2 * space.small,
    height:
      stage.height / 2 +
      (FIELD.height / 2 - MIN_TRAY_TOP) * scale -
      2 * space.small,
  };
  const { columns, rows, cell } = fitGrid(
    options.length,
    keyArea,
    keyArea.width / MIN_COLUMNS,
  );
  const trayHeight =
    Math.min(rows * cell + space.inset, keyArea.height) + 2 * space.small;

  /** Why a guest is or is not an answer, once that may show. */
  function signOf(guest: Guest) {
    if (inside.includes(guest)) {
      return taps.includes(guest) ? 'check-bold' : null;
    }
    const hasLeft = walks.some(one => one.guest === guest && one.ger === asked);
    return outcome !== null && hasLeft ? 'exit-run' : null;
  }

  return (
    <>
      <Ground gers={gers} />
      <Field scale={scale}>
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
        {outcome === 'right' &&
          band !== 'teen' &&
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
        )}
      </Field>
      {answering && (
        <View style={[styles.tray, { height: trayHeight + UNDER_HOME_BAR }]}>
          <Grid columns={columns} cell={cell}>
            {options.map(guest => {
              const sign = signOf(guest);
              return (
                <Key
                  key={guest}
                  id={guest}
                  label={t(`pictures.${guest}`)}
                  size={cell}
                >
                  <View
                    style={
                      outcome !== null &&
                      !inside.includes(guest) &&
                      styles.faded
                    }
                  >
                    <GuestPicture guest={guest} size={cell * 0.7} />
                  </View>
                  {sign && (
                    <Pop
                      style={[
                        styles.sign,
                        sign === 'check-bold' && styles.found,
                      ]}
                    >
                      <Icon name={sign} size={cell * 0.22} color="onDark" />
                    </Pop>
                  )}
                </Key>
              );
            })}
          </Grid>
        </View>
      )}
    </>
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
  faded: { opacity: 0.35 },
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -UNDER_HOME_BAR,
    paddingBottom: UNDER_HOME_BAR,
    justifyContent: 'center',
    borderTopLeftRadius: radius.tray,
    borderTopRightRadius: radius.tray,
    backgroundColor: colors.card,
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
