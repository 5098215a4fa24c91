import { leastTouchSize, type Size } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { usePlayer } from '../context';
import { useTrialControls } from '../trial/context';
import { UNDER_HOME_BAR } from './Field';
import { fitGrid, Grid, type GridFit } from './Grid';

interface Tray extends GridFit {
  /** The room left above the tray, margins taken off. */
  above: Size;
}

const PADDING = space.gap;

/** Sizes a tray of `count` keys. It takes about `share` of the stage's height, or more where a level needs larger keys. */
export function useTray(count: number, share = 0.36): Tray {
  const { stage } = usePlayer();
  const { level } = useTrialControls();
  const width =
    stage.width - 2 * space.small - (stage.width > 340 ? space.side : 0);
  const least = leastTouchSize(level, count);
  const leastHeight = Math.ceil(count / Math.floor(width / least)) * least;
  const fit = fitGrid(
    count,
    {
      width,
      height: Math.max(leastHeight, stage.height * share - 2 * PADDING),
    },
    150,
  );

  return {
    ...fit,
    above: {
      width: stage.width - 2 * space.small,
      height:
        stage.height - fit.rows * fit.cell - 2 * PADDING - 2 * space.small,
    },
  };
}

interface Props {
  tray: Tray;
  keys: ReactNode;
  children: ReactNode;
}

/** The question above, and a white tray of answers below. */
export function TrayLayout({ tray, keys, children }: Props) {
  return (
    <>
      <View style={styles.above}>{children}</View>
      {/* Unflattened, or on a phone a raised key would cover what flies over the tray. */}
      <View collapsable={false} style={styles.tray}>
        <Grid columns={tray.columns} cell={tray.cell}>
          {keys}
        </Grid>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tray: {
    paddingTop: PADDING,
    paddingBottom: PADDING + UNDER_HOME_BAR,
    marginBottom: -UNDER_HOME_BAR,
    borderTopLeftRadius: radius.tray,
    borderTopRightRadius: radius.tray,
    backgroundColor: colors.card,
  },
});
