import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useTimeout } from '../hooks/useTimeout';
import type { SpokenLine } from '../i18n';
import { colors, layoutWidths, radius, space } from '../theme';
import { usePlayer } from './context';

const READING_MS_PER_CHARACTER = 110;

interface Props {
  line: SpokenLine;
  /** Called on a touch, or once there has been time to read or hear `line`. */
  onClose(): void;
}

/** Shows a spoken line over the exercise. For ages 3–5 it draws nothing and only times out. */
export function Subtitle({ line, onClose }: Props) {
  const { t } = useTranslation();
  const { band, paused, guideHeight } = usePlayer();
  const text = t(line);
  useTimeout(onClose, paused ? 0 : text.length * READING_MS_PER_CHARACTER);

  if (band === 'little') {
    return null;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.close')}
      onPress={onClose}
      style={styles.overlay}
    >
      <View style={[styles.card, { minHeight: guideHeight }]}>
        <Text variant="strong" color="onDark" style={styles.text}>
          {text}
        </Text>
        <Icon name="close" size={20} color="onDark" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingHorizontal: space.small,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: layoutWidths.regular,
    gap: space.small,
    padding: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
