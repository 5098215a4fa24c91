import { FIELD } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createGroundPath, StageBackdrop } from '../parts/StageBackdrop';

/** The red cliffs of the Gobi. */
export const Gorge = memo(() => (
  <StageBackdrop>
    {({ bounds }) => (
      <>
        <Rect
          x={bounds.left}
          y={bounds.top}
          width={bounds.width}
          height={bounds.height}
          rx={24}
          fill="#79BDF0"
        />
        <G
          transform={`translate(${bounds.left} 0) scale(${bounds.width / FIELD.width} 1)`}
        >
          <Path
            d="M0 232l60-8 14-26h46l12 22h50l10-30h44l16 36 52 6v110H0z"
            fill="#F0B58A"
          />
          <Path
            d="M0 158h34l10 40 14 6 8 66 18 70H0zM304 170h-38l-8 36-14 8-6 60-18 66h84z"
            fill="#D9794A"
          />
          <Path
            d="M0 198h44l14 6 1 6H0zM0 258h64l4 14H0zM304 214h-60l-1 12h61zM304 274h-66l-3 12h69z"
            fill="#BF5F36"
          />
        </G>
        <Path d={createGroundPath(bounds, 322, 5)} fill="#F3D9A4" />
        <Path d={createGroundPath(bounds, 412, -8)} fill="#EBCB8D" />
        <Path
          d="M72 366a80 12 0 1 0 160 0a80 12 0 1 0-160 0M18 358q8-16 22 0zM262 350q9-14 20 0zM226 438q14-24 34 0z"
          fill="#DDBA7A"
        />
      </>
    )}
  </StageBackdrop>
));

export const Drum = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.drum}>
    <Circle cx={50} cy={52} r={48} fill="#7D2230" />
    <Circle cx={50} cy={49} r={48} fill="#B8324F" />
    <Circle
      cx={50}
      cy={49}
      r={43.5}
      fill="none"
      stroke="#FFD97A"
      strokeWidth={3.4}
      strokeLinecap="round"
      strokeDasharray="0.1 13.566"
    />
    <Circle cx={50} cy={49} r={39} fill="#FFF8E8" />
  </Svg>
));

const styles = StyleSheet.create({ drum: { position: 'absolute' } });
