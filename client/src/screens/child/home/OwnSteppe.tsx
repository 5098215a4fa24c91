import { type AgeBand, steppeGifts } from '@unaga/core';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from '../../../components/foal/Foal';
import { Picture } from '../../../components/Picture';
import { Steppe } from '../../../components/Steppe';
import { giftPlaces, type Place } from './giftPlaces';

interface Props {
  width: number;
  height: number;
  completedDays: number;
  band: AgeBand;
  pose?: FoalPose;
}

/** The foal among everything that the child's completed days have earned. */
export function OwnSteppe({
  width,
  height,
  completedDays,
  band,
  pose = 'waiting',
}: Props) {
  const teen = band === 'teen';
  const scale = Math.min(width / 390, height / 250);
  const ground = Math.min(height * 0.48, 160 * scale);
  const horizon = height - ground;
  const foal: Place = { across: 0.49, down: 0.88, size: teen ? 104 : 144 };
  const farToNear = sortBy(steppeGifts(completedDays), [
    gift => giftPlaces[gift.picture].down,
  ]);

  const cornerOf = ({ across, down, size }: Place) => ({
    left: across * width - (size * scale) / 2,
    top: horizon + down * (down < 0 ? horizon : ground) - size * scale,
  });

  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Steppe
        width={width}
        height={height}
        horizon={horizon}
        furnished={false}
        mood={teen ? 'dusk' : 'day'}
      />
      {farToNear.map(({ picture }) => (
        <View
          key={picture}
          style={[styles.placed, cornerOf(giftPlaces[picture])]}
        >
          <Picture name={picture} size={giftPlaces[picture].size * scale} />
        </View>
      ))}
      <View style={[styles.placed, cornerOf(foal)]}>
        <Foal pose={pose} size={foal.size * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', pointerEvents: 'none' },
  placed: { position: 'absolute' },
});
