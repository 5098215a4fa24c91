import { inks } from '@unaga/core/exercises/figures';
import {
  gerFeatures,
  type Ger,
  type GerFeature,
} from '@unaga/core/exercises/flexibility/anotherWay';
import { chunk, range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { colors } from '../../../theme';
import { Inked, shapePaths } from '../parts/Figure';

const animals = [
  'lamb',
  'yak',
  'camel-calf',
  'marmot',
  'duck',
  'herding-dog',
] as const;
const emblems = [
  'circle',
  'square',
  'triangle',
  'star',
  'heart',
  'moon',
] as const;
const yards = [
  'evergreen-tree',
  'sunflower',
  'well',
  'soccer-ball',
  'fire',
  'mushroom',
] as const;

const ROOF = 'M11 52Q26 32 42 25h16q16 7 31 27z';

const FLAG_COLOR = '#1B529B';

const Door = ({ look }: { look?: number }) => (
  <>
    <Path d="M37 57h26v30H37z" fill="#8A4B26" />
    {look === undefined ? (
      <Path d="M50 57v30M45 72h2M53 72h2" stroke="#DDB07C" strokeWidth={2} />
    ) : (
      <Path
        d={shapePaths[emblems[look]]}
        transform="translate(39 61) scale(.22)"
        fill={colors.card}
      />
    )}
  </>
);

function Flags({ look }: { look: number }) {
  const count = look + 1;
  const left = 50 - count * 6.5;
  return (
    <>
      <Path d="M12 52V5h76v47" fill="none" stroke="#8A6A4A" strokeWidth={1.5} />
      <Path
        d={range(count)
          .map(flag => `M${left + flag * 13 + 1} 5h11l-5.5 14z`)
          .join('')}
        fill={FLAG_COLOR}
      />
    </>
  );
}

export const Homestead = memo(({ ger, size }: { ger: Ger; size: number }) => {
  const { roof = 0, animal = 0, door, yard, flags } = ger;
  const unit = size / 100;
  // With less to show, the animal can be as plain to see as the roof.
  const animalSize = door === undefined ? 52 : 38;

  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Ellipse cx={50} cy={86} rx={48} ry={11} fill={colors.track} />
        {flags !== undefined && <Flags look={flags} />}
        <Path d="M14 52h72v31q-36 9-72 0z" fill="#FFFBF2" />
        <Path d="M14 64h72M14 75h72" stroke="#E6D9BF" strokeWidth={2} />
        <Path d="M41 25a9 5 0 0 1 18 0z" fill="#8A4B26" />
        <Inked outline={ROOF} ink={inks[roof]} />
        <Door look={door} />
      </Svg>
      <View
        style={squareAt(
          { x: animalSize / 2, y: 97 - animalSize / 2 },
          animalSize,
          unit,
        )}
      >
        <Picture name={animals[animal]} size={animalSize * unit} />
      </View>
      {yard !== undefined && (
        <View style={squareAt({ x: 82, y: 78 }, 34, unit)}>
          <Picture name={yards[yard]} size={34 * unit} />
        </View>
      )}
    </View>
  );
});

/** Rows of up to three flags, large enough to count in a badge. */
function createFlagBadgePath(flagCount: number) {
  const rows = chunk(range(flagCount), 3);
  return rows
    .flatMap((row, rowIndex) => {
      const x = 52 - row.length * 16;
      const y = 56 - rows.length * 22 + rowIndex * 44;
      return row.map((_, column) => `M${x + column * 32} ${y}h28l-14 38z`);
    })
    .join('');
}

interface PartProps {
  feature: GerFeature;
  look: number;
  size: number;
}

/** One part of a homestead on its own. */
export const Part = memo(({ feature, look, size }: PartProps) => {
  if (feature === 'animal' || feature === 'yard') {
    const name = (feature === 'animal' ? animals : yards)[look];
    return <Picture name={name} size={size * 0.9} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {feature === 'roof' && (
        <G transform="translate(-10 2) scale(1.2)">
          <Inked outline={ROOF} ink={inks[look]} />
        </G>
      )}
      {feature === 'door' && (
        <G transform="translate(-80 -137) scale(2.6)">
          <Door look={look} />
        </G>
      )}
      {feature === 'flags' && (
        <Path d={createFlagBadgePath(look + 1)} fill={FLAG_COLOR} />
      )}
    </Svg>
  );
});

export function homesteadName(t: TFunction, ger: Ger) {
  const names: Record<GerFeature, (look: number) => string> = {
    roof: look =>
      t('exercises.another_way.roof', { ink: t(`figures.inks.${inks[look]}`) }),
    animal: look => t(`pictures.${animals[look]}`),
    door: look =>
      t('exercises.another_way.door', {
        shape: t(`figures.shapes.${emblems[look]}`),
      }),
    yard: look => t(`pictures.${yards[look]}`),
    flags: look => t('exercises.another_way.flags', { count: look + 1 }),
  };
  return gerFeatures
    .flatMap(feature => {
      const look = ger[feature];
      return look === undefined ? [] : [names[feature](look)];
    })
    .join(', ');
}
