import { clamp, range } from 'es-toolkit';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Picture } from './Picture';
import { moods, type SteppeMood } from './scenery/moods';
import {
  Cloud,
  Flower,
  MountainRange,
  RANGE,
  Sun,
  SUN_RADIUS,
  Tuft,
} from './scenery/parts';

/** Buttons sit this far down, so only sky is drawn there. */
export const CLEAR_TOP = 70;

/** Shares of the width, and of the depth of the grass. */
const plants = [
  { Plant: Tuft, across: 0.08, down: 0.3 },
  { Plant: Flower, across: 0.14, down: 0.62 },
  { Plant: Tuft, across: 0.24, down: 0.84 },
  { Plant: Tuft, across: 0.7, down: 0.42 },
  { Plant: Flower, across: 0.78, down: 0.8 },
  { Plant: Tuft, across: 0.88, down: 0.68 },
  { Plant: Flower, across: 0.94, down: 0.3 },
];

/** Fractions of the width, and of the sky's height. */
const clouds = [
  { across: 0.17, down: 0.46, size: 0.9 },
  { across: 0.62, down: 0.28, size: 0.65 },
];

interface Props {
  width: number;
  height: number;
  /** The y at which the hills begin. */
  horizon?: number;
  /** Adds a sun, a distant ger and plants. */
  furnished?: boolean;
  mood?: SteppeMood;
}

function Backdrop({
  width,
  height,
  horizon = height * 0.6,
  furnished = true,
  mood = 'day',
}: Props) {
  const skyId = useId();
  const palette = moods[mood];
  const scale = clamp(Math.min(width / 390, height / 260), 0.6, 1.7);
  const headroom = Math.max(horizon - CLEAR_TOP, 0);
  const hillDepth = clamp((height - horizon) * 0.42, 0, 50 * scale);
  const meadow = horizon + hillDepth;

  // Under a low sky the mountains shrink, and then sink behind the hills.
  const rangeScale = clamp(headroom / RANGE.height, 0.6 * scale, scale);
  const rangeFoot = Math.max(horizon, CLEAR_TOP + RANGE.height * rangeScale);
  const rangeWidth = RANGE.width * rangeScale;
  const sunY = Math.max(horizon - 100 * scale, CLEAR_TOP + SUN_RADIUS * scale);
  const getCloudY = (down: number) =>
    Math.max(horizon * down, CLEAR_TOP + 18 * scale);
  const ridgeY = rangeFoot - RANGE.height * rangeScale;
  const visibleClouds = clouds.filter(({ down }) => getCloudY(down) < ridgeY);
  const gerSize = 54 * scale;

  const at = (across: number, down: number) =>
    `${across * width} ${horizon + down * hillDepth}`;
  const toBottom = `V${height}H0z`;

  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.35} stopColor={palette.sky} />
            <Stop offset={0.85} stopColor={palette.glow} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={meadow} fill={`url(#${skyId})`} />
        {furnished && (
          <Sun x={width * 0.78} y={sunY} scale={scale} palette={palette} />
        )}
        {visibleClouds.map(({ across, down, size }) => (
          <Cloud
            key={across}
            x={width * across}
            y={getCloudY(down)}
            scale={scale * size}
            palette={palette}
          />
        ))}
        {range(Math.ceil(width / rangeWidth)).map(index => (
          <MountainRange
            key={index}
            x={index * rangeWidth}
            y={rangeFoot}
            scale={rangeScale}
            palette={palette}
          />
        ))}
        <Path
          d={`M${at(0, 0.4)}C${at(0.4, 0.7)} ${at(0.55, 0)} ${at(0.8, 0)}Q${at(0.9, 0)} ${at(1, 0.14)}${toBottom}`}
          fill={palette.farHill}
        />
        <Path
          d={`M${at(0, 0.16)}Q${at(0.1, 0)} ${at(0.2, 0)}C${at(0.45, 0)} ${at(0.6, 0.75)} ${at(1, 0.45)}${toBottom}`}
          fill={palette.hill}
        />
        <Path
          d={`M${at(0, 1)}C${at(0.3, 0.5)} ${at(0.6, 1.05)} ${at(1, 0.95)}${toBottom}`}
          fill={palette.grass}
        />
        {furnished &&
          plants.map(({ Plant, across, down }) => (
            <Plant
              key={across}
              x={across * width}
              y={meadow + down * (height - meadow)}
              scale={scale * (0.7 + down * 0.4)}
              palette={palette}
            />
          ))}
      </Svg>
      {furnished && (
        <View
          style={[
            styles.ger,
            {
              left: width * 0.85 - gerSize / 2,
              top: Math.max(horizon + hillDepth * 0.85 - gerSize, CLEAR_TOP),
            },
          ]}
        >
          <Picture name="ger" size={gerSize} />
        </View>
      )}
    </View>
  );
}

/** Sky, mountains, hills and grass, filling its box at any proportions. */
export const Steppe = memo(Backdrop);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  ger: { position: 'absolute' },
});
