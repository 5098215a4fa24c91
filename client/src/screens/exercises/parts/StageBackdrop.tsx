import { FIELD, type Size } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { moods, type Palette } from '../../../components/scenery/moods';
import { usePlayer } from '../../../player/context';
import { fieldScale, UNDER_HOME_BAR } from '../../../player/views/Field';

/** The stage in field units. The origin is the top-left corner of the centred field. */
export interface StageBounds extends Size {
  left: number;
  top: number;
  right: number;
  /** Includes the area under the home indicator. */
  bottom: number;
}

export interface BackdropCanvas {
  bounds: StageBounds;
  palette: Palette;
  /** dp per field unit. */
  scale: number;
}

/** Cooler and paler greens, to match the teen band's violet tint. */
const teenPalette: Palette = {
  ...moods.day,
  farHill: '#D3EBE2',
  hill: '#BCE0D2',
  tuft: '#78B8A2',
};

interface Props {
  /** Returns SVG elements in field units. */
  children(canvas: BackdropCanvas): ReactNode;
}

/** A drawing that fills the stage at any aspect ratio and stays aligned with a sibling `Field`. */
export function StageBackdrop({ children }: Props) {
  const { stage, band } = usePlayer();
  const scale = fieldScale(stage);
  const left = (FIELD.width - stage.width / scale) / 2;
  const top = (FIELD.height - stage.height / scale) / 2;
  // The native Svg rounds its size down, which would leave a gap at the edge.
  const svgWidth = Math.ceil(stage.width);
  const svgHeight = Math.ceil(stage.height) + UNDER_HOME_BAR;
  const width = svgWidth / scale;
  const height = svgHeight / scale;
  const right = left + width;
  const bottom = top + height;

  return (
    <Svg
      aria-hidden
      width={svgWidth}
      height={svgHeight}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={styles.backdrop}
    >
      {children({
        bounds: { left, top, right, bottom, width, height },
        palette: band === 'teen' ? teenPalette : moods.day,
        scale,
      })}
    </Svg>
  );
}

/** The full-width area below `y`. Its upper edge is one wave, `amplitude` above and below `y`. */
export function createGroundPath(
  { left, width, bottom }: StageBounds,
  y: number,
  amplitude = 0,
) {
  return `M${left} ${y}q${width / 4} ${-2 * amplitude} ${width / 2} 0t${width / 2} 0V${bottom}H${left}z`;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
});
