import { ANSWER, type Size } from '@unaga/core';
import {
  makeAFace,
  placedPieces,
  type MakeAFace,
} from '@unaga/core/exercises/emotion-recognition/makeAFace';
import { clamp, keyBy, omit } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { TrayLayout } from '../../../player/views/TrayLayout';
import { colors, MIN_TOUCH, radius, space } from '../../../theme';
import { GerInterior } from '../parts/GerInterior';
import { StageBackdrop } from '../parts/StageBackdrop';
import { cast } from './face/cast';
import { calm, MixedFace, wholeFace } from './face/Face';
import { FeltPiece, Gaps } from './FeltPiece';

const FRAME = 6;
const FLOOR_SHARE = 0.16;
const ROOF_SHARE = 0.28;

/** `floorTop` is in dp from the top of the stage. */
const Room = memo(({ floorTop }: { floorTop: number }) => (
  <StageBackdrop>
    {({ bounds, scale }) => (
      <GerInterior
        bounds={bounds}
        wallY={bounds.top + (floorTop * ROOF_SHARE) / scale}
        floorY={bounds.top + floorTop / scale}
      />
    )}
  </StageBackdrop>
));

/** A row of keys for each missing part. Up to six keys are square, for small hands. */
function trayFor({ rows }: MakeAFace, stage: Size) {
  const columns = rows[0].length;
  const width = stage.width - 2 * space.small;
  const hasFewKeys = rows.length * columns <= 6;
  const minKeySize = hasFewKeys ? 96 : MIN_TOUCH;
  // The side padding keeps the keys clear of the tray's round corners, unless they need the width.
  const cell = Math.floor(
    clamp(
      (width - space.side) / columns,
      minKeySize,
      Math.min(width / columns, 130),
    ),
  );
  const keyHeight = clamp(
    stage.height * (hasFewKeys ? 0.2 : 0.13),
    minKeySize,
    cell,
  );
  const height =
    stage.height - rows.length * keyHeight - 2 * (space.gap + space.small);
  return {
    columns,
    rows: rows.length,
    cell,
    keyHeight,
    above: { width, height },
  };
}

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<MakeAFace>) {
  const { t } = useTranslation();
  const { friend, sitter, model, rows, lookMs } = question;
  const tray = trayFor(question, stage);
  const roomHeight = tray.above.height + 2 * space.small;
  const floorHeight = roomHeight * FLOOR_SHARE;
  const floorTop = roomHeight - floorHeight;
  const size = Math.min(
    tray.above.width * 0.47,
    floorTop - 2 * FRAME - space.inset,
  );

  const placed = keyBy(placedPieces(question, taps), ({ part }) => part);
  const missing = rows
    .map(([{ part }]) => part)
    .filter(part => !(part in placed));
  const alive = missing.length === 0 && outcome !== 'wrong';
  const hiding = lookMs !== null && phase !== 'look' && outcome === null;
  const { skin } = cast[sitter];

  const woken = useFlourish(alive, 600);
  const rocking = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${interpolate(woken.value, [0, 0.3, 0.7, 1], [0, -5, 4, 0])}deg`,
      },
    ],
  }));

  return (
    <>
      <Room floorTop={floorTop} />
      <TrayLayout
        tray={tray}
        keys={rows.flat().map(piece => (
          <Target
            key={piece.id}
            id={piece.id}
            label={t(
              `exercises.make_a_face.${piece.strength < 1 ? 'slightMouth' : piece.part}`,
              {
                feeling: t(`exercises.feelings.${piece.feeling}`),
              },
            )}
            ring={radius.small + 2}
            style={{ width: tray.cell, height: tray.keyHeight }}
          >
            <View
              style={[
                styles.piece,
                { backgroundColor: skin.fill, borderColor: skin.shade },
                (phase !== ANSWER ||
                  (piece.part in placed && placed[piece.part] !== piece)) &&
                  styles.resting,
              ]}
            >
              <FeltPiece
                person={sitter}
                piece={piece}
                width={tray.cell - 8}
                height={tray.keyHeight * 0.6}
              />
            </View>
          </Target>
        ))}
      >
        <View style={[styles.pair, { bottom: floorHeight }]}>
          <View
            accessible
            role="img"
            aria-label={
              hiding
                ? t('exercises.make_a_face.hiding')
                : t(`exercises.feelings.${model.eyes.feeling}`)
            }
          >
            <MixedFace
              person={friend}
              size={size}
              {...(hiding ? { cover: 'book' } : model)}
            />
          </View>
          <Animated.View style={[styles.frame, rocking]}>
            <MixedFace
              person={sitter}
              size={size}
              {...(alive ? model : omit(wholeFace(calm), missing))}
              {...placed}
            />
            <View style={StyleSheet.absoluteFill}>
              <Gaps person={sitter} parts={missing} size={size} />
            </View>
            {alive && (
              <Pop style={styles.sparkles}>
                <Picture name="sparkles" size={size * 0.3} />
              </Pop>
            )}
          </Animated.View>
        </View>
      </TrayLayout>
    </>
  );
}

export const makeAFaceScene = defineScene(makeAFace, {
  Scene,
  lines: ({ model, lookMs }) =>
    lookMs === null
      ? undefined
      : {
          prompt: 'exercises.make_a_face.say.fromMemory',
          lesson: `exercises.make_a_face.say.${model}Lesson`,
        },
});

const styles = StyleSheet.create({
  pair: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  frame: {
    borderWidth: FRAME,
    borderRadius: radius.small,
    borderColor: '#A9784C',
    backgroundColor: colors.childTint,
  },
  sparkles: { position: 'absolute', top: '-6%', left: '-14%' },
  piece: {
    position: 'absolute',
    inset: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderBottomWidth: 5,
  },
  resting: { opacity: 0.25 },
});
