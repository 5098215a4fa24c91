import type { Portrait } from '@unaga/core/exercises/emotion-recognition/faces';
import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { cast } from './cast';
import { Bust, calm, FaceCanvas, wholeFace } from './Face';
import { Head } from './Head';
import { Strokes } from './Strokes';

/** Stills this close in strength fade into one another as a movement. */
const STRENGTH_STEP = 0.1;

interface StillProps {
  elapsed: SharedValue<number>;
  fromMs: number;
  toMs: number;
  children: ReactNode;
}

function Still({ elapsed, fromMs, toMs, children }: StillProps) {
  const appearing = useAnimatedStyle(() => ({
    opacity: interpolate(
      elapsed.value,
      [fromMs, toMs],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, appearing]}>
      {children}
    </Animated.View>
  );
}

interface Props extends Portrait {
  size: number;
  elapsed: SharedValue<number>;
  growMs: number;
}

function Stills({ person, feeling, strength, size, elapsed, growMs }: Props) {
  const count = Math.ceil(strength / STRENGTH_STEP);
  return (
    <View>
      <FaceCanvas size={size}>
        <Bust person={person} />
        <Head person={person} {...wholeFace(calm)} />
      </FaceCanvas>
      {range(count).map(step => (
        <Still
          key={step}
          elapsed={elapsed}
          fromMs={(growMs * step) / count}
          toMs={(growMs * (step + 1)) / count}
        >
          <FaceCanvas size={size}>
            <Head
              person={person}
              {...wholeFace({
                feeling,
                strength: (strength * (step + 1)) / count,
              })}
            />
          </FaceCanvas>
        </Still>
      ))}
      <View style={StyleSheet.absoluteFill}>
        <FaceCanvas size={size}>
          <Strokes of={cast[person].inFront} />
        </FaceCanvas>
      </View>
    </View>
  );
}

/** A calm face on which a feeling grows. Only opacities change, so nothing is redrawn while it moves. */
export const GrowingFace = memo(Stills);
