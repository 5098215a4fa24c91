import { type AgeBand, steppeGifts } from '@unaga/core';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { FoalPose } from '../../../components/foal/Foal';
import { TappableFoal } from '../../../components/foal/TappableFoal';
import { Picture } from '../../../components/Picture';
import { moods } from '../../../components/scenery/moods';
import { Tuft } from '../../../components/scenery/parts';
import { CLEAR_TOP, Steppe } from '../../../components/Steppe';
import { Footing } from './Footing';
import { foalPlace, giftPlaces, type Place } from './giftPlaces';

/** Keeps the first day's steppe from looking bare. */
const tufts = [
  { across: 0.03, down: 0.6 },
  { across: 0.205, down: 0.97 },
  { across: 0.64, down: 0.66 },
  { across: 0.95, down: 0.56 },
];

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
  const mood = band === 'teen' ? 'dusk' : 'day';
  // Until there are gifts to fit across its width, a tall scene is drawn larger.
  const sceneWidth = completedDays === 0 ? 260 : 390;
  const scale = Math.min(width / sceneWidth, height / 250);
  const ground = Math.min(height * 0.48, 160 * scale);
  const horizon = height - ground;
  const foal = foalPlace(band);
  const farToNear = sortBy(
    steppeGifts(completedDays).map(({ picture }) => ({
      picture,
      ...giftPlaces[picture],
    })),
    ['down'],
  );

  const footOf = ({ across, down }: Pick<Place, 'across' | 'down'>) => ({
    x: across * width,
    y: horizon + down * (down < 0 ? horizon : ground),
  });
  const cornerOf = (place: Place) => {
    const { x, y } = footOf(place);
    return {
      left: x - (place.size * scale) / 2,
      top: Math.max(y - place.size * scale, CLEAR_TOP),
    };
  };

  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Steppe
        width={width}
        height={height}
        horizon={horizon}
        furnished={false}
        mood={mood}
      />
      <Svg width={width} height={height} style={styles.placed}>
        {tufts.map(tuft => (
          <Tuft
            key={tuft.across}
            {...footOf(tuft)}
            scale={scale * 0.7}
            palette={moods[mood]}
          />
        ))}
        {[foal, ...farToNear].map(
          (place, index) =>
            place.footing && (
              <Footing
                key={index}
                kind={place.footing}
                {...footOf(place)}
                size={place.size * scale}
                palette={moods[mood]}
              />
            ),
        )}
      </Svg>
      {farToNear.map(gift => (
        <View
          key={gift.picture}
          style={[
            styles.placed,
            cornerOf(gift),
            gift.mirrored && styles.mirrored,
          ]}
        >
          <Picture name={gift.picture} size={gift.size * scale} />
        </View>
      ))}
      <View style={[styles.placed, cornerOf(foal)]}>
        <TappableFoal pose={pose} size={foal.size * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  placed: { position: 'absolute' },
});
