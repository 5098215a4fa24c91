import type { Point } from '@unaga/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pop } from '../../../components/Pop';
import { colors, radius, shadows } from '../../../theme';

interface Props {
  count: number;
  /** Its centre and its greatest width, in field units. */
  at: Point;
  width: number;
  scale: number;
  /** What fills a slot, drawn `side` dp wide, or false while it is empty. */
  children(slot: number, side: number): ReactNode;
}

const HEIGHT = 48;
const PADDING = 5;
const LARGEST_SLOT = 42;

/** A slot for each thing to find, so that a child sees how many are left without counting. */
export function Tally({ count, at, width, scale, children }: Props) {
  const pitch = Math.min(LARGEST_SLOT, (width - 2 * PADDING) / count);
  const fitted = count * pitch + 2 * PADDING;
  const side = pitch * 0.92 * scale;

  return (
    <View
      style={[
        styles.tally,
        {
          left: (at.x - fitted / 2) * scale,
          top: (at.y - HEIGHT / 2) * scale,
          width: fitted * scale,
          height: HEIGHT * scale,
          paddingHorizontal: PADDING * scale,
        },
      ]}
    >
      {range(count).map(slot => {
        const found = children(slot, side);
        return (
          <View key={slot} style={styles.slot}>
            {found ? (
              <Pop>{found}</Pop>
            ) : (
              <View
                style={[
                  styles.empty,
                  { width: side * 0.86, height: side * 0.86 },
                ]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    position: 'absolute',
    flexDirection: 'row',
    borderRadius: radius.small,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  empty: {
    borderRadius: radius.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: '#A9835E',
    backgroundColor: colors.tileYellow,
  },
});
