import { clamp } from 'es-toolkit';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';

const doubled = (value: number) => 2 * value;

function quartered(value: number) {
  'worklet';
  return halved(value) / 2;
}

function halved(value: number) {
  'worklet';
  return value / 2;
}

export const useFaultyStyle = (value: number) =>
  useAnimatedStyle(() => ({
    opacity: clamp(interpolate(quartered(value), [0, 1], [1, 0]), 0, 1),
    width: Math.max(...[value].map(doubled)),
  }));
