import type { Photo } from '@unaga/core/exercises/visual-memory/seenIt';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { colors } from '../../../theme';
import { oval } from '../parts/paths';

const SKY = 'M0 0h100v100H0z';
const GROUND = 'M0 70q25-8 50-2t50-2v34H0z';

const specks = (r: number) =>
  [
    [10, 12],
    [30, 20],
    [48, 9],
    [62, 27],
    [92, 42],
    [8, 36],
    [76, 48],
  ]
    .map(([x, y]) => oval(x, y, r))
    .join('');
const fir = (x: number, top: number) =>
  `M${x} ${top}l11 22h-5l10 20h-6l11 26h-42l11-26h-6l10-20h-5z`;

/** Each backdrop's layers from back to front, as fill and outline in a box of 100 × 100. */
const backdrops: Record<Photo['place'], [string, string][]> = {
  steppe: [
    ['#BFE6FF', SKY],
    ['#FFC933', oval(80, 20, 12)],
    ['#8FD694', GROUND],
  ],
  desert: [
    ['#FFF1BF', SKY],
    ['#EBA94F', 'M0 46q22-28 46-4 30-34 54-6v64H0z'],
    ['#F9DC96', GROUND],
  ],
  snow: [
    ['#9DB4D6', SKY],
    ['#F1F7FF', GROUND + specks(3.4) + oval(82, 16, 3.4)],
  ],
  night: [
    ['#39478F', SKY],
    ['#FFE98A', `${specks(1.6)}M82 7a13 13 0 1 0 11 21a12 12 0 0 1-11-21z`],
    ['#7C8FD0', GROUND],
  ],
  lake: [
    ['#E3F6FF', SKY],
    ['#38A9E8', 'M0 24q8-8 17 0t17 0 17 0 17 0 17 0 17 0v76H0z'],
    ['#BFE6FF', 'M66 38h24v3H66zM76 50h18v3H76zM5 40h16v3H5z'],
    ['#F3E6C8', 'M0 80q50-10 100 0v20H0z'],
  ],
  forest: [
    ['#E4F5D4', SKY],
    ['#6DBE85', fir(14, 4) + fir(50, 8) + fir(86, 3)],
    ['#BBD97A', GROUND],
  ],
  sunset: [
    ['#FFB0C4', SKY],
    ['#FF7043', oval(72, 34, 20)],
    ['#B792DB', 'M0 52l22-22 32 26 24-12 22 12v44H0z'],
    ['#DCC6F0', GROUND],
  ],
  ger: [
    ['#FBF3E2', SKY],
    [
      '#DDB07C',
      range(-75, 100, 25)
        .map(x => `M${x} 0h4l75 75h-4zM${x + 75} 0h4l-75 75h-4z`)
        .join(''),
    ],
    ['#EE9A82', 'M0 68h100v32H0z'],
  ],
};

const ANIMAL = { x: 33, y: 61 };
const TOY = { x: 80, y: 76 };

/** Fills a square of `size`, its white border included. */
export const PhotoPrint = memo(
  ({ photo, size }: { photo: Photo; size: number }) => {
    const border = size * 0.04;
    const scale = (size - 2 * border) / 100;

    return (
      <View style={[styles.paper, { padding: border, borderRadius: border }]}>
        <View>
          <Svg width={100 * scale} height={100 * scale} viewBox="0 0 100 100">
            {backdrops[photo.place].map(([fill, outline]) => (
              <Path key={fill} d={outline} fill={fill} />
            ))}
          </Svg>
          <View style={squareAt(ANIMAL, 60, scale)}>
            <Picture name={photo.animal} size={60 * scale} />
          </View>
          <View style={squareAt(TOY, 38, scale)}>
            <Picture name={photo.toy} size={38 * scale} />
          </View>
        </View>
      </View>
    );
  },
);

export const photoName = (t: TFunction, { animal, toy, place }: Photo) =>
  t('exercises.seen_it.photo', {
    animal: t(`pictures.${animal}`),
    toy: t(`pictures.${toy}`),
    place: t(`exercises.seen_it.places.${place}`),
  });

const styles = StyleSheet.create({ paper: { backgroundColor: colors.card } });
