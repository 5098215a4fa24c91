import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme';

interface Props extends ViewProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1. A larger value draws a full ring. */
  progress: number;
}

/** A circular progress bar around `children`. */
export function ProgressRing({
  size,
  strokeWidth,
  progress,
  children,
  ...rest
}: Props) {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { width: size, height: size }]} {...rest}>
      <Svg width={size} height={size} style={styles.fromTop}>
        <Circle {...circle} stroke={colors.line} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.childDeep}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
