import { FIELD, type Point } from '@unaga/core';
import type {
  Guest,
  Walk,
} from '@unaga/core/exercises/working-memory/whoIsInTheGer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Flower, Tuft } from '../../../components/scenery/parts';
import { usePlayer } from '../../../player/context';
import { squareAt } from '../../../player/views/Field';
import { useTaskClock } from '../../../player/views/motion';
import { MeadowGround } from '../parts/Meadow';
import { StageBackdrop } from '../parts/StageBackdrop';

/** Where a ger stands, and how large it is. */
interface Pitch extends Point {
  size: number;
}

/** By the number of gers. */
export const pitches: Record<number, Pitch[]> = {
  1: [{ x: 152, y: 100, size: 200 }],
  2: [
    { x: 78, y: 120, size: 148 },
    { x: 226, y: 120, size: 148 },
  ],
};

/** Every guest stops here for a moment, to be seen. */
const HALT = { x: FIELD.width / 2, y: 282 };
const GUEST_SIZE = 124;
const ROAD_Y = 332;
const plants = [
  { Plant: Tuft, x: 34, y: 250 },
  { Plant: Flower, x: 62, y: 282 },
  { Plant: Tuft, x: 262, y: 288 },
  { Plant: Flower, x: 274, y: 236 },
];
const facingLeft: Guest[] = ['cow', 'duck', 'hedgehog', 'horse', 'turtle'];

/** The doorway of the ger's picture. */
const doorOf = ({ x, y, size }: Pitch) => ({
  x,
  y: y + size * 0.242,
  width: size * 0.21,
  height: size * 0.27,
});

export const Ground = memo(({ gers }: { gers: number }) => {
  const doorPaths = pitches[gers]
    .map(({ x }) => `M${x} 160C${x} 250 ${HALT.x} 230 ${HALT.x} ${ROAD_Y}`)
    .join('');

  return (
    <StageBackdrop>
      {({ bounds, palette }) => (
        <>
          <MeadowGround bounds={bounds} palette={palette} />
          {pitches[gers].map(({ x, y, size }) => (
            <Ellipse
              key={x}
              cx={x}
              cy={y + size * 0.33}
              rx={size * 0.56}
              ry={size * 0.13}
              fill={palette.grass}
            />
          ))}
          <Path
            d={`M${bounds.left} ${ROAD_Y}H${bounds.right}${doorPaths}`}
            fill="none"
            stroke="#EFDDB5"
            strokeWidth={46}
          />
          {plants.map(({ Plant, x, y }) => (
            <Plant key={x} x={x} y={y} scale={1.4} palette={palette} />
          ))}
        </>
      )}
    </StageBackdrop>
  );
});

/** Faces the way the guests walk. */
export function GuestPicture({ guest, size }: { guest: Guest; size: number }) {
  return (
    <View style={facingLeft.includes(guest) && styles.mirrored}>
      <Picture name={guest} size={size} />
    </View>
  );
}

interface WalkerProps {
  walk: Walk;
  pitch: Pitch;
  ms: number;
  scale: number;
}

/** Comes from the left and goes in at the door, or comes out and leaves to the right. */
export function Walker({
  walk: { guest, ger, enters },
  pitch,
  ms,
  scale,
}: WalkerProps) {
  const { t } = useTranslation();
  const { stage } = usePlayer();
  const door = doorOf(pitch);
  const offscreenDistance = (stage.width / scale + GUEST_SIZE) / 2;
  const roadEnd = HALT.x + (enters ? -offscreenDistance : offscreenDistance);
  const elapsed = useTaskClock('running', ms);
  // From 0 at the road's end to 1 inside, whichever way the guest is going.
  const inward = useDerivedValue(() =>
    enters ? elapsed.value / ms : 1 - elapsed.value / ms,
  );

  const walking = useAnimatedStyle(() => {
    const between = (onRoad: number, halted: number, atDoor: number) =>
      interpolate(
        inward.value,
        [0, 0.24, 0.5, 0.84],
        [onRoad, halted, halted, atDoor],
        'clamp',
      );
    const strides = between(0, 2, 5);
    return {
      opacity: interpolate(inward.value, [0.86, 0.94], [1, 0], 'clamp'),
      transform: [
        { translateX: between(roadEnd, HALT.x, door.x) * scale },
        {
          translateY:
            (between(HALT.y, HALT.y, door.y) -
              6 * Math.abs(Math.sin(Math.PI * strides))) *
            scale,
        },
        { scale: between(1, 1, door.width / GUEST_SIZE) },
      ],
    };
  });
  const opening = useAnimatedStyle(() => ({
    opacity: interpolate(
      inward.value,
      [0.5, 0.6, 0.94, 1],
      [0, 1, 1, 0],
      'clamp',
    ),
  }));

  return (
    <>
      <Animated.View
        style={[
          styles.doorway,
          {
            left: (door.x - door.width / 2) * scale,
            top: (door.y - door.height / 2) * scale,
            width: door.width * scale,
            height: door.height * scale,
          },
          opening,
        ]}
      />
      <Animated.View
        accessible
        role="img"
        aria-label={t(
          `exercises.who_is_in_the_ger.${enters ? 'enters' : 'leaves'}`,
          {
            animal: t(`pictures.${guest}`),
            number: ger + 1,
          },
        )}
        style={[squareAt({ x: 0, y: 0 }, GUEST_SIZE, scale), walking]}
      >
        <GuestPicture guest={guest} size={GUEST_SIZE * scale} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  doorway: { position: 'absolute', backgroundColor: '#FFE9A0' },
});
