import type { PictureName, Point } from '@unaga/core';
import { cellPoint } from '@unaga/core/exercises/cells';
import type { Maze } from '@unaga/core/exercises/planning/maze';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { colors, radius, shadows } from '../../../theme';
import { lineThrough } from '../parts/paths';

/** A maze's cell, in field units. */
export const CELL = 100;

export function cellCentre(cell: number, columns: number): Point {
  const { x, y } = cellPoint(cell, columns);
  return { x: (x + 0.5) * CELL, y: (y + 0.5) * CELL };
}

const obstacles: PictureName[] = ['rock', 'evergreen-tree'];

/** Sandy paths through tall grass, with a rock or a tree at each dead end. */
export const MazeMeadow = memo(
  ({ maze, scale }: { maze: Maze; scale: number }) => {
    const { columns, rows, paths, home } = maze;
    const sand = paths
      .flatMap((joined, cell) =>
        joined
          .filter(other => other > cell)
          .map(other =>
            lineThrough([
              cellCentre(cell, columns),
              cellCentre(other, columns),
            ]),
          ),
      )
      .join('');
    const corners = (wanted: number) =>
      range(1, rows).flatMap(y =>
        range(1, columns)
          .filter(x => (x + y) % 2 === wanted)
          .map(x => `M${x * CELL} ${y * CELL}`),
      );

    return (
      <View style={styles.meadow}>
        <Svg
          width={columns * CELL * scale}
          height={rows * CELL * scale}
          viewBox={`0 0 ${columns * CELL} ${rows * CELL}`}
        >
          <G fill="none" strokeLinecap="round">
            <Path d={sand} stroke="#418F50" strokeWidth={56} />
            <Path d={sand} stroke="#F7E7C0" strokeWidth={47} />
            <Path
              d={corners(1)
                .map(at => `${at}m0 7v-15m-5 15l-5-11m15 11l5-11`)
                .join('')}
              stroke="#418F50"
              strokeWidth={3.5}
            />
            <Path
              d={corners(0)
                .map(at => `${at}m-5 0h10m-5-5v10`)
                .join('')}
              stroke={colors.tileGreen}
              strokeWidth={7}
            />
            <Path
              d={corners(0)
                .map(at => `${at}h.1`)
                .join('')}
              stroke={colors.amber}
              strokeWidth={6}
            />
          </G>
        </Svg>
        {paths.map(
          (joined, cell) =>
            joined.length === 1 &&
            cell !== home && (
              <View
                key={cell}
                style={squareAt(cellCentre(cell, columns), 62, scale)}
              >
                <Picture
                  name={obstacles[cell % obstacles.length]}
                  size={62 * scale}
                />
              </View>
            ),
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  meadow: {
    position: 'absolute',
    borderRadius: radius.card,
    backgroundColor: '#58AC66',
    boxShadow: shadows.card,
  },
});
