import { Pressable, StyleSheet } from 'react-native';
import { usePlayer } from '../context';
import { FoalGuide } from './FoalGuide';
import { TextGuide } from './TextGuide';
import type { GuideProps } from './types';

/** Says whose turn it is and what to do: by the foal alone, by the foal and a line, or by a line alone. */
export function Guide(props: GuideProps) {
  const { band } = usePlayer();

  if (band !== 'teen') {
    return <FoalGuide {...props} />;
  }
  if (props.turn !== 'demonstration') {
    return <TextGuide {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={props.onSkip}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <TextGuide {...props} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
