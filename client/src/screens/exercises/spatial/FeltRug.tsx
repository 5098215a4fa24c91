import type { Size } from '@unaga/core';
import {
  feltRug,
  type FeltRug,
  type Tile,
} from '@unaga/core/exercises/spatial/feltRug';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Key } from '../../../player/views/Key';
import { useFlourish } from '../../../player/views/motion';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { lattice } from '../parts/paths';
import { LooseTile, Rug, RUG_MARGIN } from './Rug';

const LATH_GAP = 56;

/** The lattice wall of a ger. */
const Lattice = memo(({ width, height }: Size) => (
  <Svg width={width} height={height} style={styles.layer}>
    <Path
      d={lattice({ width, height }, LATH_GAP)}
      stroke="#E3CBA0"
      strokeWidth={6}
      strokeLinecap="square"
    />
  </Svg>
));

/** The model's box as a multiple of its size, so that its turned tassels and corners stay clear of the copy. */
function getModelClearance(turn: number) {
  if (turn === 0) {
    return 1;
  }
  return turn % 90 === 0 ? 1.1 : 1.24;
}

/** Hangs the model beside the copy or above it, whichever draws them larger. */
function hang({ columns, design, turn }: FeltRug, wall: Size) {
  const rows = design.length / columns;
  const margin = columns * RUG_MARGIN;
  const modelRoom = getModelClearance(turn);
  const tileSizeWith = (across: number, down: number) =>
    Math.min(
      (wall.width - space.small) / (across * (columns + 2 * margin)),
      (wall.height - space.side) / (down * (rows + 2 * margin)),
    );
  const beside = tileSizeWith(modelRoom + 1, modelRoom);
  const above = tileSizeWith(modelRoom, modelRoom + 1);
  const tileSize = Math.floor(Math.max(beside, above));
  return {
    rows,
    margin,
    tileSize,
    flexDirection: beside > above ? 'row' : 'column',
    cornerRoom: ((modelRoom - 1) / 2) * (columns + 2 * margin) * tileSize,
  } as const;
}

function Scene({ question, taps, outcome, stage, band }: SceneProps<FeltRug>) {
  const { t } = useTranslation();
  const { columns, design, given, tiles, seams, turn } = question;
  // On a short stage the rugs hang side by side, which leaves more room for the keys.
  const tray = useTray(
    tiles.length,
    stage.height < 1.5 * stage.width ? 0.44 : 0.29,
  );
  const { rows, margin, tileSize, flexDirection, cornerRoom } = hang(
    question,
    tray.above,
  );
  const rug = { columns, rows, tileSize };
  const laid = [...design.slice(0, given), ...(taps as Tile[])];
  const cursor = laid.length - (outcome === 'wrong' ? 1 : 0);
  const nameOf = (tile: Tile) => t(`exercises.felt_rug.tiles.${tile}`);
  const cubSize = columns * tileSize * 0.42;

  const righted = useFlourish(isExplained(outcome), 700);
  const lying = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${turn * (1 - righted.value)}deg` },
      // It draws back while it swings, so that its corners clear the copy.
      { scale: turn === 0 ? 1 : 1 - 0.2 * Math.sin(righted.value * Math.PI) },
    ],
  }));

  return (
    <TrayLayout
      tray={tray}
      keys={tiles.map(tile => (
        <Key key={tile} id={tile} label={nameOf(tile)} size={tray.cell}>
          <LooseTile tile={tile} size={tray.cell * 0.6} />
        </Key>
      ))}
    >
      <View style={[styles.wall, tray.above, { flexDirection }]}>
        <Lattice {...tray.above} />
        <Animated.View
          accessible
          role="img"
          aria-label={t('exercises.felt_rug.model', {
            tiles: design.map(nameOf).join(', '),
          })}
          style={[{ margin: cornerRoom }, lying]}
        >
          <Rug {...rug} tiles={design} seams={seams} />
        </Animated.View>
        <View>
          <Rug {...rug} tiles={laid} seams={seams || cursor < design.length} />
          {cursor < design.length && (
            <View
              style={[
                styles.cursor,
                outcome !== 'wrong' && styles.waiting,
                squareAt(
                  {
                    x: margin + (cursor % columns) + 0.5,
                    y: margin + Math.floor(cursor / columns) + 0.5,
                  },
                  1.08,
                  tileSize,
                ),
              ]}
            >
              {outcome !== 'wrong' && (
                <Picture name="sewing-needle" size={tileSize * 0.66} />
              )}
            </View>
          )}
          {outcome === 'right' && band !== 'teen' && (
            <Pop style={styles.cub}>
              <Picture name="snow-leopard" size={cubSize} />
            </Pop>
          )}
        </View>
      </View>
    </TrayLayout>
  );
}

export const feltRugScene = defineScene(feltRug, {
  Scene,
  lines: ({ turn }) =>
    turn > 0
      ? {
          prompt: 'exercises.felt_rug.say.turnedPrompt',
          lesson: 'exercises.felt_rug.say.turnedLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  wall: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.header,
    backgroundColor: '#EEDDBB',
  },
  cursor: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: space.tiny,
    borderColor: colors.amber,
  },
  waiting: { borderColor: colors.sun, backgroundColor: '#DCE3EC' },
  cub: { position: 'absolute', right: 0, bottom: 0 },
});
