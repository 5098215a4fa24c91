import { inks } from '@unaga/core/exercises/figures';
import type {
  Favourite,
  Treat,
} from '@unaga/core/exercises/flexibility/treats';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { colors } from '../../../theme';
import { figureName, Inked, shapePaths } from '../parts/Figure';
import { PlainShape } from '../parts/PlainShape';
import { Cluster, Daub, Dots } from './features';

const foods = ['carrot', 'red-apple', 'grapes', 'banana'] as const;
const biscuits = ['moon', 'triangle', 'star', 'diamond'] as const;
const plates = [
  {
    name: 'round',
    d: 'M4 50a46 46 0 1 0 92 0a46 46 0 1 0-92 0z',
    fill: colors.card,
    stroke: '#9DB7D5',
  },
  {
    name: 'square',
    d: 'M9 9h82v82H9z',
    fill: '#F6DDAE',
    stroke: '#A06A3B',
  },
  {
    name: 'leaf',
    d: 'M7 93V48Q7 7 48 7h45v45q0 41-41 41z',
    fill: '#E2F6D5',
    stroke: '#4F9E55',
  },
  {
    name: 'flower',
    d: 'M50 11a16 16 0 0 1 28 11 16 16 0 0 1 11 28 16 16 0 0 1-11 28 16 16 0 0 1-28 11 16 16 0 0 1-28-11 16 16 0 0 1-11-28 16 16 0 0 1 11-28 16 16 0 0 1 28-11z',
    fill: colors.parentTint,
    stroke: '#D9679B',
  },
] as const;

function Plate({ look }: { look: number }) {
  const { d, fill, stroke } = plates[look];
  return (
    <Path
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}

export const Dish = memo(({ treat, size }: { treat: Treat; size: number }) => {
  const { food, ink = 0, shape = 0, count = 0, plate = 0 } = treat;
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Plate look={plate} />
        {food === undefined && (
          <G transform="translate(15 14) scale(.7)">
            <Cluster count={count + 1}>
              <Inked outline={shapePaths[biscuits[shape]]} ink={inks[ink]} />
            </Cluster>
          </G>
        )}
      </Svg>
      {food !== undefined && (
        <View style={styles.food}>
          <Picture name={foods[food]} size={size * 0.62} />
        </View>
      )}
    </View>
  );
});

/** The one feature that the yak cares about, with nothing of the others. */
export const Wish = memo(
  ({ feature, look, size }: Favourite & { size: number }) =>
    feature === 'food' ? (
      <Picture name={foods[look]} size={size} />
    ) : (
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {feature === 'ink' && <Daub ink={inks[look]} />}
        {feature === 'shape' && <PlainShape shape={biscuits[look]} />}
        {feature === 'count' && <Dots count={look + 1} />}
        {feature === 'plate' && <Plate look={look} />}
      </Svg>
    ),
);

export function treatName(
  t: TFunction,
  { food, ink = 0, shape = 0, count = 0, plate = 0 }: Treat,
) {
  return food === undefined
    ? t('exercises.secret_favourite.dish', {
        figure: figureName(t, { ink: inks[ink], shape: biscuits[shape] }),
        number: count + 1,
        plate: t(`exercises.secret_favourite.plates.${plates[plate].name}`),
      })
    : t(`pictures.${foods[food]}`);
}

const styles = StyleSheet.create({
  food: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
