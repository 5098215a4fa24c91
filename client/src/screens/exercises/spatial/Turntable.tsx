import type { Point, Size } from '@unaga/core';
import { seenFrom, type Thing } from '@unaga/core/exercises/spatial/camelView';
import { turned } from '@unaga/core/exercises/spatial/turning';
import { clamp, range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { colors } from '../../../theme';
import { LIFT, SAND, Standing } from './Standing';

// Lengths are in radii of the ground.
const CAMEL = { distance: 1.28, size: 0.62 };
const SPAN = 2 * CAMEL.distance;
const MARGINS = { side: 0.38, top: 0.6, bottom: 0.32 };
/** The side of the ground's and the arrows' drawings, at 100 SVG units per radius. */
const DRAWING_SIZE = 3;

/** Arrowheads along the camel's line of sight. */
const gaze = range(-84, 100, 28)
  .map(y => `M-9 ${y}l9-11 9 11`)
  .join('');

/** `slant` is the ground's depth as a share of its width: a taller room looks down more steeply. */
function cameraFor({ width, height }: Size) {
  const heightAt = (slant: number) =>
    MARGINS.top + SPAN * slant + MARGINS.bottom;
  const widest = width / (SPAN + 2 * MARGINS.side);
  const slant = clamp((height / widest - heightAt(0)) / SPAN, 0.55, 0.9);
  const scale = Math.min(widest, height / heightAt(slant));
  const middle = {
    x: width / scale / 2,
    y: (height / scale + MARGINS.top - MARGINS.bottom) / 2,
  };
  return { slant, scale, middle };
}

interface RiderProps {
  place: Point;
  size: number;
  /** Nearer riders have a larger one. */
  depth: number;
  camera: ReturnType<typeof cameraFor>;
  radians: DerivedValue<number>;
  /** A watcher looks inwards, and sinks on the near side so as to cover nothing. */
  watcher?: boolean;
  children: ReactNode;
}

/** Stands upright on the ground while the ground turns. */
function Rider({
  place: { x, y },
  size,
  depth,
  camera: { slant, scale, middle },
  radians,
  watcher = false,
  children,
}: RiderProps) {
  const riding = useAnimatedStyle(() => {
    const bearing = Math.atan2(y, x) + radians.value;
    const reach = Math.hypot(x, y) * scale;
    const lift = watcher ? (LIFT * (1 - Math.sin(bearing))) / 2 : LIFT;
    return {
      transform: [
        { translateX: reach * Math.cos(bearing) },
        { translateY: reach * Math.sin(bearing) * slant - lift * size * scale },
        { scaleX: watcher && Math.cos(bearing) > 0.01 ? -1 : 1 },
      ],
    };
  });
  const zIndex = Math.round(100 * (depth + 2));
  return (
    <Animated.View style={[squareAt(middle, size, scale), { zIndex }, riding]}>
      {children}
    </Animated.View>
  );
}

interface Props extends Size {
  things: Thing[];
  /** Where the camel stands. */
  side: number;
  /** Turns the ground until the child looks from the camel's side. */
  revealed: boolean;
}

export const Turntable = memo(({ things, side, revealed, ...room }: Props) => {
  const camera = cameraFor(room);
  const { slant, scale, middle } = camera;
  const drawing = {
    width: DRAWING_SIZE * scale,
    height: DRAWING_SIZE * scale,
    viewBox: '-150 -150 300 300',
  };
  // A lone lamb is as large as it can be without hiding a camel behind it.
  const lambSize = side === 180 ? 1.4 * slant : 1.26;
  const size = things.length === 1 ? lambSize : 0.74 - 0.03 * things.length;
  const afterwards = seenFrom(things, { side, mirrored: false });
  const camel = turned({ x: 0, y: CAMEL.distance }, side);

  const progress = useFlourish(revealed, 800);
  const shortWay = side > 180 ? 360 - side : -side;
  const radians = useDerivedValue(
    () => (progress.value * shortWay * Math.PI) / 180,
  );
  // Turning the arrows and then flattening them would skew them, and Android drops a skew.
  const gazing = useAnimatedStyle(() => {
    const bearing = (side * Math.PI) / 180 + radians.value;
    const across = Math.sin(bearing);
    const deep = Math.cos(bearing) * slant;
    return {
      transform: [
        { rotate: `${Math.atan2(across, deep)}rad` },
        { scaleY: Math.hypot(across, deep) },
      ],
    };
  });
  const before = useAnimatedStyle(() => ({
    opacity: progress.value < 0.5 ? 1 : 0,
  }));
  const after = useAnimatedStyle(() => ({
    opacity: progress.value < 0.5 ? 0 : 1,
  }));

  return (
    <View style={room}>
      <Svg {...drawing} style={squareAt(middle, DRAWING_SIZE, scale)}>
        <Ellipse cy={7} rx={108} ry={108 * slant} fill="#B08044" />
        <Ellipse rx={108} ry={108 * slant} fill={SAND} />
      </Svg>
      <Animated.View style={[squareAt(middle, DRAWING_SIZE, scale), gazing]}>
        <Svg {...drawing}>
          <Path
            d={gaze}
            fill="none"
            stroke={colors.parent}
            strokeOpacity={0.8}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      {things.map((thing, place) => (
        <Rider
          key={thing.picture}
          place={thing}
          size={size}
          depth={(revealed ? afterwards[place] : thing).y}
          camera={camera}
          radians={radians}
        >
          <Animated.View style={before}>
            <Standing thing={thing} size={size * scale} />
          </Animated.View>
          {revealed && (
            <Animated.View style={[StyleSheet.absoluteFill, after]}>
              <Standing thing={afterwards[place]} size={size * scale} />
            </Animated.View>
          )}
        </Rider>
      ))}
      <Rider
        place={camel}
        size={CAMEL.size}
        depth={revealed ? 2 : camel.y}
        camera={camera}
        radians={radians}
        watcher
      >
        <Picture name="camel-calf" size={CAMEL.size * scale} />
      </Rider>
    </View>
  );
});
