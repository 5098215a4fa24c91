import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Foal, type FoalPose } from './foal/Foal';
import { Text } from './Text';

interface Props {
  pose: FoalPose;
  title: string;
  text: string;
}

export function EmptyState({ pose, title, text }: Props) {
  return (
    <View style={styles.content}>
      <View style={styles.mascot}>
        <Foal pose={pose} size={128} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color="quiet" centered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.small },
  mascot: { alignSelf: 'center' },
});
