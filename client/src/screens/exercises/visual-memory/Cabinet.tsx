import { FIELD } from '@unaga/core';
import { CURTAIN_MS } from '@unaga/core/exercises/visual-memory/whatChanged';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { FieldPanel } from '../../../player/views/FieldPanel';

/** The opening of the cabinet, in field units. */
export const INSIDE = { x: 14, y: 52, width: 276, height: 324 };
export const SHELF_THICKNESS = 10;

const HALF = INSIDE.width / 2;
/** How much of an open curtain still shows. */
const GATHERED = 9;
const GOLD = '#FFD97A';
const lattice =
  'M0 10l16 16-16 16M0 20l6 6-6 6M16 26h14l9-9 18 18 18-18 18 18 18-18 9 9M30 26l9 9 18-18 18 18 18-18 18 18 9-9M39 26h.1M57 26h.1M75 26h.1M93 26h.1M111 26h.1';

/** A painted cabinet, as it stands at the back of a ger. */
export const Cabinet = memo(
  ({ shelves, scale }: { shelves: number; scale: number }) => {
    const boards = (below: number, thickness: number) =>
      range(shelves)
        .map(
          shelf =>
            `M${INSIDE.x} ${INSIDE.y + (shelf * INSIDE.height) / shelves + below}h${INSIDE.width}v${thickness}H${INSIDE.x}z`,
        )
        .join('');

    return (
      <FieldPanel scale={scale}>
        <Rect {...FIELD} rx={24} fill="#B8431F" />
        <Rect {...FIELD} height={FIELD.height - 6} rx={24} fill="#E8703A" />
        {[1, -1].map(side => (
          <Path
            key={side}
            d={lattice}
            transform={`translate(${FIELD.width / 2} 0) scale(${side} 1)`}
            fill="none"
            stroke={GOLD}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Rect {...INSIDE} rx={2} stroke={GOLD} strokeWidth={6} />
        <Rect {...INSIDE} fill="#FFF6E3" />
        <Path d={boards(0, 7)} fill="#F1E0BE" />
        <Path
          d={boards(INSIDE.height / shelves - SHELF_THICKNESS, SHELF_THICKNESS)}
          fill="#C58F5B"
        />
      </FieldPanel>
    );
  },
);

const folds = range(14, HALF - 14, 28)
  .map(x => `M${x} 0h7q5 160 3 ${INSIDE.height}h-13q5-160 3-${INSIDE.height}z`)
  .join('');
const brocade = range(7)
  .flatMap(row =>
    range(2).map(
      column =>
        `M${32 + column * 56 + (row % 2) * 28} ${20 + row * 40}l6 7-6 7-6-7z`,
    ),
  )
  .join('');

interface CurtainProps {
  open: boolean;
  scale: number;
}

function Drape({ open, scale, side }: CurtainProps & { side: number }) {
  const openOffset = side * (HALF - GATHERED) * scale;
  // The curtain sets how long the shelves are seen, so it moves under reduced motion too.
  const openness = useDerivedValue(() =>
    withTiming(Number(open), {
      duration: CURTAIN_MS,
      reduceMotion: ReduceMotion.Never,
    }),
  );
  const drawn = useAnimatedStyle(() => ({
    transform: [{ translateX: openness.value * openOffset }],
  }));

  return (
    <Animated.View style={drawn}>
      <Svg
        width={HALF * scale}
        height={INSIDE.height * scale}
        viewBox={`${side > 0 ? -HALF : 0} 0 ${HALF} ${INSIDE.height}`}
      >
        <G transform={`scale(${-side} 1)`}>
          <Rect width={HALF} height={INSIDE.height} fill="#2F7FD0" />
          <Path d={folds} fill="#2569B3" />
          <Path
            d={`${brocade}M${HALF - 4} 0h3v${INSIDE.height}h-3zM0 ${INSIDE.height - 22}h${HALF}v9H0z`}
            fill={GOLD}
          />
        </G>
      </Svg>
    </Animated.View>
  );
}

export const Curtain = memo(({ open, scale }: CurtainProps) => (
  <View
    style={[styles.curtain, { left: INSIDE.x * scale, top: INSIDE.y * scale }]}
  >
    <Drape open={open} scale={scale} side={-1} />
    <Drape open={open} scale={scale} side={1} />
  </View>
));

const styles = StyleSheet.create({
  curtain: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
