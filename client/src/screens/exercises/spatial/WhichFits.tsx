import type { Point } from '@unaga/core';
import {
  outlineOf,
  type Polyomino,
} from '@unaga/core/exercises/spatial/polyominoes';
import {
  whichFits,
  type WhichFits,
} from '@unaga/core/exercises/spatial/whichFits';
import { memo, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Key } from '../../../player/views/Key';
import { useFlourish } from '../../../player/views/motion';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, space } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { lineThrough } from '../parts/paths';
import { Bridge, DECK_WIDTH_SHARE } from './Bridge';

interface CutProps {
  cells: Polyomino;
  /** How many squares lie between the middle and the rim of the drawing. */
  reach: number;
  size: number;
}

const CUT_BOX = '-50 -50 100 100';

function pathOf(cells: Polyomino, reach: number) {
  const corners = outlineOf(cells).map(({ x, y }) => ({
    x: (x * 48) / reach,
    y: (y * 48) / reach,
  }));
  return `${lineThrough(corners)}z`;
}

const Piece = memo(
  ({ cells, reach, size, turn }: CutProps & { turn: number }) => (
    <Svg width={size} height={size} viewBox={CUT_BOX}>
      <Path
        d={pathOf(cells, reach)}
        transform={`rotate(${turn})`}
        fill="#F5A843"
        stroke="#84532F"
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  ),
);

/** The river shows through it, shaded along the upper edges by the planks. */
const Hole = memo(({ cells, reach, size }: CutProps) => {
  const id = useId();
  const path = pathOf(cells, reach);
  return (
    <Svg width={size} height={size} viewBox={CUT_BOX}>
      <Defs>
        <ClipPath id={id}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path d={path} fill="#5BAEDB" />
      <G clipPath={`url(#${id})`}>
        <Path d={path} transform="translate(3 5)" fill={colors.water} />
      </G>
      <Path
        d={path}
        fill="none"
        stroke="#5A3620"
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const reachOf = (corners: Point[]) =>
  Math.max(...corners.map(({ x, y }) => Math.hypot(x, y)));

function Scene({ question, taps, outcome, stage }: SceneProps<WhichFits>) {
  const { t } = useTranslation();
  const { pieces, answer } = question;
  const mended = isExplained(outcome);
  // In a test the chosen piece fades on its way to the bridge, so it does not show whether it fits.
  const isCarried = mended || outcome === 'noted';
  const carriedIndex = outcome === 'noted' ? Number(taps[0]) : answer;
  const { cells, turn } = pieces[carriedIndex];
  const tray = useTray(pieces.length, pieces.length > 3 ? 0.52 : 0.3);
  const { above, cell, columns } = tray;
  const reach = useMemo(
    () => reachOf(pieces.flatMap(piece => outlineOf(piece.cells))),
    [pieces],
  );

  const pieceSize = cell - 18;
  const holeSize = Math.min(
    above.height * 0.64,
    above.width * 0.46,
    pieceSize * 1.9,
  );
  const deckWidth = above.width * DECK_WIDTH_SHARE;
  const lambSize = Math.min((deckWidth - holeSize) / 2, holeSize * 0.6);
  const lambStart = (deckWidth + holeSize) / 4;
  const hole = { x: stage.width / 2, y: above.height / 2 + space.small };
  const toKey = {
    x: ((carriedIndex % columns) - (columns - 1) / 2) * cell,
    y: hole.y + space.gap + (Math.floor(carriedIndex / columns) + 0.5) * cell,
  };

  const travel = useFlourish(isCarried, mended ? 140 : 500);
  const progress = useFlourish(mended, 1150);
  // The piece arrives as it lay and only then turns, so the child sees the turn that was needed.
  const fitting = useAnimatedStyle(() => {
    const away = 1 - travel.value;
    const askew = interpolate(progress.value, [0.12, 0.7], [1, 0], 'clamp');
    return {
      opacity: mended ? 1 : interpolate(away, [0.2, 0.5], [0, 1], 'clamp'),
      transform: [
        { translateX: toKey.x * away },
        { translateY: toKey.y * away },
        { scale: 1 + away * (pieceSize / holeSize - 1) },
        { rotate: `${turn * askew}deg` },
      ],
    };
  });
  const crossing = useAnimatedStyle(() => {
    const gone = interpolate(progress.value, [0.7, 1], [0, 1], 'clamp');
    const hop = Math.abs(Math.sin(gone * 2 * Math.PI));
    return {
      transform: [
        { translateX: lambStart * (2 * gone - 1) },
        { translateY: -0.25 * lambSize * hop },
      ],
    };
  });

  return (
    <>
      <TrayLayout
        tray={tray}
        keys={pieces.map((piece, place) => (
          <Key
            key={place}
            id={place}
            label={t('exercises.which_fits.piece', { number: place + 1 })}
            size={cell}
          >
            <View style={isCarried && place === carriedIndex && styles.taken}>
              <Piece {...piece} reach={reach} size={pieceSize} />
            </View>
          </Key>
        ))}
      >
        <Bridge
          {...above}
          deck={Math.min(above.height * 0.72, holeSize * 1.2)}
        />
        <View accessible role="img" aria-label={t('exercises.which_fits.hole')}>
          <Hole cells={pieces[answer].cells} reach={reach} size={holeSize} />
        </View>
      </TrayLayout>
      {isCarried && (
        <Animated.View style={[squareAt(hole, holeSize, 1), fitting]}>
          <Piece cells={cells} turn={0} reach={reach} size={holeSize} />
        </Animated.View>
      )}
      <Animated.View style={[squareAt(hole, lambSize, 1), crossing]}>
        <Picture name="lamb" size={lambSize} />
      </Animated.View>
    </>
  );
}

export const whichFitsScene = defineScene(whichFits, {
  Scene,
  lines: ({ mirrors }) =>
    mirrors > 0
      ? {
          prompt: 'exercises.which_fits.say.mirrorPrompt',
          lesson: 'exercises.which_fits.say.lesson',
        }
      : undefined,
});

const styles = StyleSheet.create({ taken: { opacity: 0.35 } });
