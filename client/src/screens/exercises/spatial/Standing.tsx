import type { PictureName } from '@unaga/core';
import type { Thing } from '@unaga/core/exercises/spatial/camelView';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';

const lambPoses = ['front', 'left', 'back', 'right'] as const;
const lambPictures = {
  front: 'lamb-front',
  left: 'lamb',
  back: 'lamb-back',
  right: 'lamb',
} satisfies Record<string, PictureName>;

export const lambPoseOf = ({ facing }: Thing) => lambPoses[facing / 90];

/** How far above its foot a picture's middle is, as a share of its size. */
export const LIFT = 0.38;
/** The ground that things stand on. */
export const SAND = '#D9AE68';

/** A thing as it looks to the viewer. */
export function Standing({ thing, size }: { thing: Thing; size: number }) {
  if (thing.picture !== 'lamb') {
    return <Picture name={thing.picture} size={size} />;
  }
  const pose = lambPoseOf(thing);
  return (
    <View style={pose === 'left' && styles.flipped}>
      <Picture name={lambPictures[pose]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
