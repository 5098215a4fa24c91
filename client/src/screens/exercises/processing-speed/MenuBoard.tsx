import type { Menu } from '@unaga/core/exercises/processing-speed/feedingKey';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { colors, radius, space } from '../../../theme';

// Longer than any sky; the panel cuts off the rest.
const ROPE_LENGTH = 400;

interface Props {
  menu: Menu;
  columns: number;
  /** The width of one pair; it is twice as high. */
  cell: number;
  /** The pair that explains the answer. */
  lit: number | null;
}

export const MenuBoard = memo(({ menu, columns, cell, lit }: Props) => {
  const { t } = useTranslation();
  const half = { width: cell * 0.94, height: cell * 1.04 };

  return (
    <View
      style={[
        styles.board,
        { width: columns * cell + 2 * space.tiny, columnGap: cell * 0.06 },
      ]}
    >
      <View style={styles.ropes} />
      {menu.map(({ animal, food }, pair) => (
        <View
          key={animal}
          accessible
          role="img"
          aria-label={t('exercises.feeding_key.pair', {
            animal: t(`pictures.${animal}`),
            food: t(`pictures.${food}`),
          })}
          style={[styles.pair, pair === lit && styles.lit]}
        >
          <View style={[styles.half, pair !== lit && styles.animal, half]}>
            <Picture name={animal} size={cell * 0.86} />
          </View>
          <View style={[styles.half, half]}>
            <Picture name={food} size={cell * 0.8} />
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  board: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.gap,
    padding: space.tiny,
    borderRadius: radius.small,
    backgroundColor: '#A06A3B',
  },
  ropes: {
    position: 'absolute',
    left: '18%',
    right: '18%',
    top: -ROPE_LENGTH,
    height: ROPE_LENGTH,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: '#C58F5B',
  },
  pair: { borderRadius: space.small, backgroundColor: colors.card },
  lit: {
    zIndex: 1,
    backgroundColor: colors.tileYellow,
    boxShadow: `0 0 0 4px ${colors.right}`,
    transform: [{ scale: 1.06 }],
  },
  half: { alignItems: 'center', justifyContent: 'center' },
  animal: {
    borderTopLeftRadius: space.small,
    borderTopRightRadius: space.small,
    backgroundColor: colors.tileBlue,
  },
});
