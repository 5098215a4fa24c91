import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { useColumnMargin } from '../../../components/Column';
import type { FoalPose } from '../../../components/foal/Foal';
import { FoalOnSteppe } from '../../../components/FoalOnSteppe';
import { Text } from '../../../components/Text';
import { MAX_CONTENT_WIDTH, radius, space } from '../../../theme';

interface Props {
  pose: FoalPose;
  title: string;
  text: string;
}

/** Takes the map's place when there is none to draw, or nobody to put on it. */
export function NoMap({ pose, title, text }: Props) {
  const { width, height } = useSafeAreaFrame();
  const margin = useColumnMargin();

  return (
    <Card style={styles.card}>
      <View style={styles.scene}>
        <FoalOnSteppe
          width={Math.min(width, MAX_CONTENT_WIDTH) - 2 * margin}
          height={Math.max(height * 0.28, 180)}
          pose={pose}
        />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text color="quiet" centered>
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  scene: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  words: { gap: space.tiny, padding: space.inset },
});
