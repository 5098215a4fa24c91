import type { Portrait } from '@unaga/core/exercises/emotion-recognition/faces';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Key } from '../../../player/views/Key';
import { Face } from './face/Face';

/** The gap around a key and its edges. */
const KEY_RIM = 18;

interface Props extends Portrait {
  size: number;
  /** Pale while it is time to watch. */
  waiting?: boolean;
}

/** An answer key, named by the feeling that its face shows. */
export function FaceKey({ size, waiting = false, ...portrait }: Props) {
  const { t } = useTranslation();
  const { feeling } = portrait;
  return (
    <Key id={feeling} label={t(`exercises.feelings.${feeling}`)} size={size}>
      <View style={[styles.seat, waiting && styles.waiting]}>
        <Face {...portrait} size={size - KEY_RIM} />
      </View>
    </Key>
  );
}

const styles = StyleSheet.create({
  seat: { marginTop: 'auto' },
  waiting: { opacity: 0.3 },
});
