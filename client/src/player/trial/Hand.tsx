import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { colors, radius, shadows } from '../../theme';
import { usePlayer } from '../context';

interface Props {
  /** Null sends the hand to its corner. */
  target: string | null;
  views: Map<string, View>;
  travelMs: number;
  /** The hand dips each time this grows. */
  presses: number;
  /** Shows an open palm: the right answer is to touch nothing. */
  holding: boolean;
}

const SIZE = 64;
const FINGERTIP = { x: SIZE * 0.4, y: SIZE * 0.04 };
// The hand is the instruction, so it moves under reduced motion too.
const always = { reduceMotion: ReduceMotion.Never };

export function Hand({ target, views, travelMs, presses, holding }: Props) {
  const { stage } = usePlayer();
  const cornerX = stage.width - SIZE;
  const cornerY = stage.height - SIZE * 1.3;
  const layer = useRef<View>(null);
  const x = useSharedValue(cornerX);
  const y = useSharedValue(cornerY);
  const scale = useSharedValue(1);

  useEffect(() => {
    function moveTo(toX: number, toY: number) {
      x.value = withTiming(toX, { duration: travelMs, ...always });
      y.value = withTiming(toY, { duration: travelMs, ...always });
    }
    const view = target === null ? undefined : views.get(target);
    if (!view) {
      moveTo(cornerX, cornerY);
      return;
    }
    layer.current?.measureInWindow((originX, originY) =>
      // Below the centre, so that the finger does not hide what it points at.
      view.measureInWindow((left, top, width, height) =>
        moveTo(left - originX + width * 0.55, top - originY + height * 0.66),
      ),
    );
  }, [target, presses, views, travelMs, cornerX, cornerY, x, y]);

  useEffect(() => {
    if (presses > 0) {
      scale.value = withSequence(
        ReduceMotion.Never,
        withTiming(0.8, { duration: 70, ...always }),
        withTiming(1, { duration: 140, ...always }),
      );
    }
  }, [presses, scale]);

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.value - FINGERTIP.x },
      { translateY: y.value - FINGERTIP.y },
      { scale: scale.value },
    ],
  }));

  return (
    <View ref={layer} collapsable={false} style={styles.layer}>
      <Animated.View style={[styles.hand, placed]}>
        {holding && <View style={styles.disc} />}
        <View>
          <Picture name={holding ? 'raised-hand' : 'pointer'} size={SIZE} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hand: { position: 'absolute', width: SIZE, height: SIZE },
  disc: {
    position: 'absolute',
    inset: -10,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
