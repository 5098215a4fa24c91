import { ANSWER, type Size } from '@unaga/core';
import {
  headings,
  middleFish,
  type Heading,
  type Shoal,
} from '@unaga/core/exercises/attention/middleFish';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Key } from '../../../player/views/Key';
import { useFlourish } from '../../../player/views/motion';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';

// Each is a place across the lake and a number of bends.
const weeds = [
  [0.07, 3],
  [0.12, 2],
  [0.62, 1],
  [0.87, 2],
  [0.93, 3],
];
const pebbles = [0.22, 0.27, 0.5, 0.76];

const Lake = memo(({ width, height }: Size) => {
  const bend = height * 0.055;
  const stalk = ([x, bends]: number[]) =>
    `M${x * width} ${height * 0.96}q${bend / 2} ${-bend / 2} 0 ${-bend}${`t0 ${-bend}`.repeat(bends)}`;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 0v${bend}q${width / 12} ${bend} ${width / 6} 0${`t${width / 6} 0`.repeat(5)}V0z`}
        fill="#4DA3D1"
      />
      <Path
        d={weeds.map(stalk).join('')}
        fill="none"
        stroke="#3FAE8C"
        strokeWidth={bend * 0.45}
        strokeLinecap="round"
      />
      <Path
        d={`M0 ${height * 0.92}q${width / 4} ${-bend} ${width / 2} 0t${width / 2} 0V${height}H0z`}
        fill="#E3CF9F"
      />
      <Path
        d={pebbles
          .map(x => `M${x * width} ${height * 0.96}h${bend / 3}`)
          .join('')}
        stroke="#B9A578"
        strokeWidth={bend * 0.5}
        strokeLinecap="round"
      />
    </Svg>
  );
});

function Fish({ heading, size }: { heading: Heading; size: number }) {
  return (
    <View style={heading === 'left' && styles.mirrored}>
      <Picture name="carp" size={size} />
    </View>
  );
}

function Scene({ question, phase, outcome }: SceneProps<Shoal>) {
  const { t } = useTranslation();
  const { middle, others, neighbours, neighbourSize, drift } = question;
  const tray = useTray(headings.length, 0.32);
  const { width, height } = tray.above;
  // Wide enough for a thumb on each side.
  const keyWidth = Math.floor(width * 0.47);
  const explained = isExplained(outcome);

  const rowWidth = width * (drift.x === 0 ? 0.94 : 0.8);
  const hasBubble = neighbourSize < 1;
  // In fish widths, with room for the bubble.
  const middleWidth = hasBubble ? 1.16 : 1;
  const size = Math.min(
    rowWidth / (middleWidth + 2 * neighbours * neighbourSize),
    height * 0.4,
  );
  const pitch = (rowWidth - size * middleWidth) / (2 * neighbours);
  const centre = {
    x: width / 2 + drift.x * (width - rowWidth) * 0.45,
    y: height * (0.46 + drift.y * 0.26),
  };

  const swum = useFlourish(explained, 350);
  const dart = size * (middle === 'left' ? -0.4 : 0.4);
  const darting = useAnimatedStyle(() => ({
    transform: [{ translateX: dart * swum.value }],
  }));

  return (
    <TrayLayout
      tray={{ ...tray, cell: keyWidth }}
      keys={headings.map(heading => (
        <Key
          key={heading}
          id={heading}
          label={t(`exercises.middle_fish.${heading}`)}
          size={keyWidth}
          height={tray.cell}
        >
          <Fish heading={heading} size={tray.cell * 0.42} />
          <Icon
            name={`arrow-${heading}-bold`}
            size={tray.cell * 0.38}
            color="childDeep"
          />
        </Key>
      ))}
    >
      <View style={[styles.lake, tray.above]}>
        <Lake {...tray.above} />
        {hasBubble && (
          <View style={[squareAt(centre, size * 1.08, 1), styles.bubble]} />
        )}
        <View
          style={[StyleSheet.absoluteFill, phase !== ANSWER && styles.unseen]}
        >
          {range(neighbours).flatMap(rank =>
            [-1, 1].map(side => (
              <View
                key={side * (rank + 1)}
                style={[
                  squareAt(
                    {
                      x:
                        centre.x +
                        side *
                          ((size * middleWidth) / 2 + (rank + 0.5) * pitch),
                      y: centre.y,
                    },
                    size * neighbourSize,
                    1,
                  ),
                  explained && styles.faded,
                ]}
              >
                <Fish heading={others} size={size * neighbourSize} />
              </View>
            )),
          )}
          <Animated.View style={[squareAt(centre, size, 1), darting]}>
            <Fish heading={middle} size={size} />
            {explained && (
              <View style={[styles.wake, { top: size * 0.85 }]}>
                <Icon
                  name={`arrow-${middle}-bold`}
                  size={Math.max(size * 0.5, 32)}
                  color="onDark"
                />
              </View>
            )}
          </Animated.View>
        </View>
      </View>
    </TrayLayout>
  );
}

export const middleFishScene = defineScene(middleFish, { Scene });

const styles = StyleSheet.create({
  lake: {
    overflow: 'hidden',
    borderRadius: radius.header,
    backgroundColor: '#1D6A9B',
  },
  bubble: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.water,
    backgroundColor: '#2F82B3',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  unseen: { opacity: 0 },
  faded: { opacity: 0.15 },
  wake: { position: 'absolute', alignSelf: 'center' },
});
