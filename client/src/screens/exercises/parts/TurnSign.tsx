import type { Point } from '@unaga/core';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pop } from '../../../components/Pop';
import { squareAt } from '../../../player/views/Field';
import { colors, radius } from '../../../theme';

interface Props {
  answering: boolean;
  /** Its centre, in field units. */
  at: Point;
  scale: number;
}

const SIZE = 42;

/** An eye while it is time to watch, and a finger once it is time to tap. */
export function TurnSign({ answering, at, scale }: Props) {
  return (
    <Pop
      key={String(answering)}
      style={[
        squareAt(at, SIZE, scale),
        styles.sign,
        answering && styles.answering,
      ]}
    >
      <Icon name={answering ? 'gesture-tap' : 'eye'} size={26 * scale} />
    </Pop>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.sun,
    pointerEvents: 'none',
  },
  answering: { backgroundColor: colors.child },
});
