import type { Size } from '@unaga/core';
import { maxBy, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface GridFit {
  columns: number;
  rows: number;
  cell: number;
}

/** The grid with the largest square cells that holds `count` of them; of equals, the one with fewest gaps, then rows. */
export function fitGrid(count: number, area: Size, largestCell = 180): GridFit {
  const fits = range(1, count + 1).map(rows => {
    const columns = Math.ceil(count / rows);
    return {
      columns,
      rows,
      cell: Math.floor(
        Math.min(area.width / columns, area.height / rows, largestCell),
      ),
    };
  });
  return (
    maxBy(
      fits,
      ({ cell, columns, rows }) => cell - (columns * rows - count) / count,
    ) ?? fits[0]
  );
}

/** Lays its children out in centred rows of `columns` cells. */
export function Grid({
  columns,
  cell,
  children,
}: Omit<GridFit, 'rows'> & { children: ReactNode }) {
  // The spare dp keeps pixel rounding from wrapping a row early.
  return (
    <View style={[styles.grid, { width: columns * cell + 1 }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
  },
});
