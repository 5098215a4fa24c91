import {
  missingTile,
  type MissingTile,
  type Tile,
} from '@unaga/core/exercises/logic/missingTile';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Grid } from '../../../player/views/Grid';
import { useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { figureName } from '../parts/Figure';
import { GerBackdrop } from '../parts/GerBackdrop';
import { isExplained } from '../parts/outcomes';
import { Chest, paint, RIM } from './Chest';
import { OptionTray } from './OptionTray';
import { FeatureTag, TileFace } from './TileFace';

const SEAM = 2;
const MAX_BOARD_SIZE = 600;
const KEY_MARGINS = 17;

const markNames = [
  'top',
  'topRight',
  'right',
  'bottomRight',
  'bottom',
  'bottomLeft',
  'left',
  'topLeft',
] as const;

/** What stands before the second and the third tile of a row, to spell out the edge's rule. */
const edgeSigns = {
  turn: ['autorenew', 'autorenew'],
  join: ['plus', 'equal'],
  cancel: ['plus-minus', 'equal'],
} as const;

function tileName(t: TFunction, tile: Tile) {
  const figures = t('exercises.missing_tile.tile', {
    figure: figureName(t, tile),
    number: tile.count,
  });
  const marks = tile.marks.map(mark =>
    t(`exercises.missing_tile.marks.${markNames[mark]}`),
  );
  return [figures, ...marks].join(', ');
}

interface ReasonProps {
  question: MissingTile;
  tile: Tile;
  place: number;
  cell: number;
}

/** Joins a tile to its row by the edge's sign, or else tags it with what it shares with the answer. */
function Reason({ question, tile, place, cell }: ReasonProps) {
  const { side, options, answer, ruled, edge } = question;
  const column = place % side;
  const shared = ruled.filter(
    feature => tile[feature] === options[answer][feature],
  );

  if (edge) {
    const size = cell * 0.25;
    return (
      column > 0 && (
        <Pop style={[styles.sign, squareAt({ x: 0, y: cell / 2 }, size, 1)]}>
          <Icon name={edgeSigns[edge][column - 1]} size={size * 0.85} />
        </Pop>
      )
    );
  }
  if (ruled.length > 0 && shared.length === 0) {
    return <View style={[styles.tile, styles.dimmed]} />;
  }
  return (
    <Pop delayMs={30 * place} style={styles.tags}>
      {shared.map(feature => (
        <FeatureTag
          key={feature}
          tile={tile}
          feature={feature}
          size={cell * 0.3}
        />
      ))}
    </Pop>
  );
}

function Scene({ question, taps, outcome }: SceneProps<MissingTile>) {
  const { t } = useTranslation();
  const { side, tiles, options } = question;
  const tray = useTray(options.length, options.length > 3 ? 0.41 : 0.26);
  const cell = Math.floor(
    Math.min(
      tray.above.height - 2 * RIM,
      tray.above.width - 2 * space.large,
      MAX_BOARD_SIZE,
    ) / side,
  );
  const height = cell * side + 2 * RIM;
  const chest = { width: Math.min(tray.above.width, height * 1.35), height };
  const square = { width: cell, height: cell };
  const chosen = taps.length > 0 ? options[Number(taps[0])] : null;
  const explained = isExplained(outcome);

  const faceOf = (tile: Tile) => (
    <View
      accessible
      role="img"
      aria-label={tileName(t, tile)}
      style={styles.tile}
    >
      <TileFace tile={tile} size={cell - 2 * SEAM} />
    </View>
  );
  const reasonOn = (tile: Tile, place: number) =>
    explained && (
      <Reason question={question} tile={tile} place={place} cell={cell} />
    );

  return (
    <>
      <GerBackdrop floorTop={tray.above.height / 2 + height * 0.35} />
      <OptionTray
        tray={tray}
        options={options}
        getLabel={tile => tileName(t, tile)}
        renderOption={tile => (
          <TileFace tile={tile} size={tray.cell - KEY_MARGINS} />
        )}
      >
        <View style={[styles.chest, chest]}>
          <Chest {...chest} headroom={(tray.above.height - height) / 2} />
          <Grid columns={side} cell={cell}>
            {tiles.map((tile, place) => (
              <View key={place} style={square}>
                {faceOf(tile)}
                {reasonOn(tile, place)}
              </View>
            ))}
            <View style={square}>
              {chosen ? (
                <>
                  <Pop key={taps[0]} style={square}>
                    {faceOf(chosen)}
                  </Pop>
                  {reasonOn(chosen, tiles.length)}
                </>
              ) : (
                <View style={styles.hole} />
              )}
            </View>
          </Grid>
        </View>
      </OptionTray>
    </>
  );
}

export const missingTileScene = defineScene(missingTile, {
  Scene,
  lines: ({ edge }) =>
    edge
      ? {
          prompt: 'exercises.missing_tile.say.prompt',
          lesson: `exercises.missing_tile.say.${edge}Lesson`,
        }
      : undefined,
});

const styles = StyleSheet.create({
  chest: { justifyContent: 'center' },
  tile: {
    position: 'absolute',
    inset: SEAM,
    borderRadius: space.small,
    backgroundColor: paint.tile,
  },
  hole: {
    position: 'absolute',
    inset: SEAM,
    borderRadius: space.small,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.sun,
    backgroundColor: paint.shade,
  },
  dimmed: { opacity: 0.75 },
  tags: {
    position: 'absolute',
    top: -space.tiny,
    left: 0,
    flexDirection: 'row',
  },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sun,
  },
});
