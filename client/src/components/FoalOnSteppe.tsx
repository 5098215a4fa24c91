import type { Size } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from './foal/Foal';
import { Picture } from './Picture';
import { Steppe } from './Steppe';

interface Props extends Size {
  pose: FoalPose;
  dusk?: boolean;
}

export function FoalOnSteppe({ width, height, pose, dusk = false }: Props) {
  const size = Math.min(height * (dusk ? 0.46 : 0.6), width * 0.52);

  return (
    <>
      <Steppe width={width} height={height} mood={dusk ? 'dusk' : 'day'} />
      <View
        style={[
          styles.standing,
          { left: width / 2 - size * 0.92, bottom: height * 0.06 },
        ]}
      >
        <Picture name="lamb" size={size * 0.34} />
        <Foal pose={pose} size={size} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  standing: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
});
