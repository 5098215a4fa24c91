import type { PictureName, Size } from '@unaga/core';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { useTimeout } from '../../../hooks/useTimeout';
import { colors } from '../../../theme';

const WRAPPED_MS = 900;
const TOTAL_MS = 3400;

interface Props extends Size {
  picture: PictureName;
}

/** Unwraps the day's gift in front of the steppe, then disappears. */
export function GiftReveal({ width, height, picture }: Props) {
  const [isWrapped, setIsWrapped] = useState(true);
  const [isVisible, setIsVisible] = useState(true);
  const size = Math.min(height * 0.76, width * 0.64);
  const shownPicture = isWrapped ? 'wrapped-gift' : picture;
  useTimeout(() => setIsWrapped(false), WRAPPED_MS);
  useTimeout(() => setIsVisible(false), TOTAL_MS);

  if (!isVisible) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.reveal, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        {range(0, 360, 30).map(angle => (
          <Path
            key={angle}
            d="M-11-38L0-50l11 12z"
            transform={`rotate(${angle})`}
            fill={colors.sun}
          />
        ))}
        <Circle r={41} fill={colors.tileYellow} />
      </Svg>
      <Pop key={shownPicture}>
        <Picture name={shownPicture} size={size * 0.6} />
      </Pop>
    </View>
  );
}

const styles = StyleSheet.create({
  reveal: {
    position: 'absolute',
    bottom: '2%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
