import type { Token } from '@unaga/core/exercises/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { squareAt } from '../../../player/views/Field';
import { colors } from '../../../theme';
import { Hinged } from './Hinged';
import { TokenPicture, toMiddleOf } from './TokenPicture';

/** An animal, or a figure that is given a face. */
export const Resident = memo(
  ({ token, size }: { token: Token; size: number }) => (
    <View>
      <TokenPicture token={token} size={size} />
      {typeof token !== 'string' && (
        <Svg
          width={size}
          height={size}
          viewBox="0 0 100 100"
          style={styles.layer}
        >
          <G transform={toMiddleOf(token.shape)}>
            <Ellipse rx={17} ry={14} fill={colors.card} />
            <Path
              d="M-7-5v2M7-5v2M-5 4q5 5 10 0"
              fill="none"
              stroke={colors.text}
              strokeWidth={3.6}
              strokeLinecap="round"
            />
          </G>
        </Svg>
      )}
    </View>
  ),
);

const DOORWAY = 'M10 92V48a40 40 0 0 1 80 0v44z';

interface Props {
  resident?: Token;
  open: boolean;
  size: number;
}

/** A round door in the hillside, and the lit room behind it. */
export const Burrow = memo(({ resident, open, size }: Props) => {
  const scale = size / 100;

  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M3 94V48a47 47 0 0 1 94 0v46z" fill="#8A5A33" />
        <Path d={DOORWAY} fill="#FFF3CF" />
        <Path d="M10 80h80v12H10z" fill="#F0D79B" />
        <Path
          d="M4 95h92"
          stroke="#C3CEDA"
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
      {resident && (
        <View style={squareAt({ x: 50, y: 57 }, 64, scale)}>
          <Resident token={resident} size={64 * scale} />
        </View>
      )}
      <Hinged
        open={open}
        edge={0.09}
        style={squareAt({ x: 50, y: 50 }, 84, scale)}
      >
        <Svg width={84 * scale} height={84 * scale} viewBox="8 8 84 84">
          <Path d={DOORWAY} fill="#E8863F" />
          <Path
            d="M30 14v78M50 8v84M70 14v78"
            stroke="#C96A2B"
            strokeWidth={2}
          />
          <Path
            d="M12 42h16M12 74h16"
            stroke="#6B4423"
            strokeWidth={4.5}
            strokeLinecap="round"
          />
          <Circle cx={78} cy={59} r={5} fill={colors.sun} />
        </Svg>
      </Hinged>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
