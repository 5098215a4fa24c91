import { FIELD, type Point, type Size } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** How far a ground runs on below the stage, to reach under the home indicator. */
export const UNDER_HOME_BAR = 80;

/** How many dp one unit of a field measures when the field fills the stage. */
export const fieldScale = (stage: Size, field = FIELD) =>
  Math.min(
    (stage.width - 2 * space.small) / field.width,
    (stage.height - 2 * space.small) / field.height,
  );

/** The style of a square centred on a point, both in field units. */
export const squareAt = ({ x, y }: Point, size: number, scale: number) =>
  ({
    position: 'absolute',
    left: (x - size / 2) * scale,
    top: (y - size / 2) * scale,
    width: size * scale,
    height: size * scale,
  }) as const;

interface Props {
  scale: number;
  field?: Size;
  children: ReactNode;
}

/** A box in the middle of the stage, for things that are placed freely. */
export function Field({ scale, field = FIELD, children }: Props) {
  return (
    <View style={styles.stage}>
      <View
        style={{ width: field.width * scale, height: field.height * scale }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
