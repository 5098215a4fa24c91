import { StyleSheet } from 'react-native';
import { Pop } from '../../components/Pop';
import { Text } from '../../components/Text';
import { colors, radius } from '../../theme';

export function UnreadBadge({ figure }: { figure: string }) {
  return (
    <Pop key={figure} style={styles.badge}>
      <Text
        variant="strong"
        color="onDark"
        centered
        maxFontSizeMultiplier={1.3}
      >
        {figure}
      </Text>
    </Pop>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.parent,
  },
});
