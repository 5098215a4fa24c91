import {
  MEADOW_RADIUS,
  type TreasureMap,
} from '@unaga/core/exercises/spatial/treasureMap';
import { turned } from '@unaga/core/exercises/spatial/turning';
import { range } from 'es-toolkit';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { colors } from '../../../theme';
import { lineThrough } from '../parts/paths';

/** In the meadow's units. */
export const PAPER_RADIUS = MEADOW_RADIUS + 12;

/** Sets a landmark off from the hiding places, on the map as in the meadow. */
export const LANDMARK_GROUND = '#5FB56E';

const tears = range(36).map(tear =>
  turned({ x: 0, y: PAPER_RADIUS - 2 - (tear % 3) * 2.5 }, tear * 10),
);
const tornEdge = `${lineThrough(tears)}z`;

interface Props {
  question: TreasureMap;
  radius: number;
  /** Swings it round to lie as the meadow does. */
  aligned: boolean;
}

export const PaperMap = memo(({ question, radius, aligned }: Props) => {
  const { spots, landmarks, size, turn, answer } = question;
  const scale = radius / PAPER_RADIUS;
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
        {landmarks.map(({ x, y, picture }) => (
          <Circle
            key={picture}
            cx={x}
            cy={y}
            r={size * 0.56}
            fill={LANDMARK_GROUND}
          />
        ))}
        <Circle
          cx={spots[answer].x}
          cy={spots[answer].y}
          r={size * 0.42 + 8}
          fill={colors.card}
          stroke={colors.parent}
          strokeWidth={9}
        />
      </Svg>
      {[...spots, ...landmarks].map(({ x, y, picture }, place) => {
        const drawn = place < spots.length ? size * 0.76 : size * 0.95;
        const centre = { x: x + PAPER_RADIUS, y: y + PAPER_RADIUS };
        return (
          <Animated.View
            key={place}
            style={[squareAt(centre, drawn, scale), upright]}
          >
            <Picture name={picture} size={drawn * scale} />
          </Animated.View>
        );
      })}
    </Animated.View>
  );
});
