import type { Point } from '@unaga/core';
import {
  MEADOW_RADIUS,
  type TreasureMap,
} from '@unaga/core/exercises/spatial/treasureMap';
import { turned } from '@unaga/core/exercises/spatial/turning';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { colors, radius as radii } from '../../../theme';
import { lineThrough } from '../parts/paths';

/** In the meadow's units. */
export const PAPER_RADIUS = MEADOW_RADIUS + 12;

/** Sets a landmark off from the hiding places, on the map as in the meadow. */
export const LANDMARK_GROUND = '#5FB56E';

/** In the meadow's units. The map is about half the meadow's size, so signs drawn to scale would be hard to read. */
const MIN_SIGN_SIZE = { spot: 47, landmark: 56 };

const tears = range(36).map(tear =>
  turned({ x: 0, y: PAPER_RADIUS - 2 - (tear % 3) * 2.5 }, tear * 10),
);
const tornEdge = `${lineThrough(tears)}z`;

const toPaperPoint = ({ x, y }: Point) => ({
  x: x + PAPER_RADIUS,
  y: y + PAPER_RADIUS,
});

interface Props {
  question: TreasureMap;
  radius: number;
  /** Swings it round to lie as the meadow does. */
  aligned: boolean;
}

export const PaperMap = memo(({ question, radius, aligned }: Props) => {
  const { spots, landmarks, size, turn, answer } = question;
  const scale = radius / PAPER_RADIUS;
  const spotSize = Math.max(size * 0.76, MIN_SIGN_SIZE.spot);
  const landmarkSize = Math.max(size * 0.95, MIN_SIGN_SIZE.landmark);
  const markSize = spotSize * 1.4;
  const swing = useFlourish(aligned, 650);
  const lying = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turn * (1 - swing.value)}deg` }],
  }));
  // The signs stay upright, so that only the landmarks tell how the map lies.
  const upright = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turn * (swing.value - 1)}deg` }],
  }));

  return (
    <Animated.View style={lying}>
      <Svg
        width={2 * radius}
        height={2 * radius}
        viewBox={`${-PAPER_RADIUS} ${-PAPER_RADIUS} ${2 * PAPER_RADIUS} ${2 * PAPER_RADIUS}`}
      >
        <Path
          d={tornEdge}
          fill="#FFF6DF"
          stroke="#A06A3B"
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Circle
          r={MEADOW_RADIUS - 3}
          fill="none"
          stroke="#DCC08C"
          strokeWidth={2.5}
          strokeDasharray={[8, 7]}
        />
        <Circle
          cx={spots[answer].x}
          cy={spots[answer].y}
          r={markSize / 2}
          fill={colors.card}
        />
        {landmarks.map(({ x, y, picture }) => (
          <Circle
            key={picture}
            cx={x}
            cy={y}
            r={landmarkSize / 2}
            fill={LANDMARK_GROUND}
          />
        ))}
      </Svg>
      {[...spots, ...landmarks].map(({ x, y, picture }, place) => {
        const drawn = place < spots.length ? spotSize : landmarkSize;
        return (
          <Animated.View
            key={place}
            style={[squareAt(toPaperPoint({ x, y }), drawn, scale), upright]}
          >
            <Picture name={picture} size={drawn * scale} />
          </Animated.View>
        );
      })}
      <View
        style={[
          styles.mark,
          squareAt(toPaperPoint(spots[answer]), markSize, scale),
          { borderWidth: markSize * 0.11 * scale },
        ]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  mark: { borderRadius: radii.round, borderColor: colors.parent },
});
