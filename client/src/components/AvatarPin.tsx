import type { PictureName } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../theme';
import { Picture } from './Picture';

interface Props {
  avatar: PictureName;
  width: number;
  grey?: boolean;
}

/** A map pin with a child's picture in it. */
export function AvatarPin({ avatar, width, grey = false }: Props) {
  const size = { width, height: width * 1.25 };

  return (
    <View style={size}>
      <Svg {...size} viewBox="0 0 48 60">
        <Path
          d="M24 58C16 48 2 40 2 24a22 22 0 0 1 44 0c0 16-14 24-22 34z"
          fill={grey ? colors.fieldEdge : colors.parent}
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={24}
          cy={24}
          r={17}
          fill={grey ? colors.line : colors.card}
        />
      </Svg>
      <View
        style={[styles.face, { width, height: width }, grey && styles.faded]}
      >
        <Picture name={avatar} size={width * 0.54} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.5 },
});
