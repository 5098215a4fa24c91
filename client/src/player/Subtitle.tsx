import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useTimeout } from '../hooks/useTimeout';
import type { SpokenLine } from '../i18n';
import { colors, layoutWidths, radius, space } from '../theme';
import { usePlayer } from './context';

const READING_MS_PER_CHARACTER = 110;
const MIN_HEIGHT_FOR_LARGE_TEXT = 84;

interface Props {
  line: SpokenLine;
  /** Called on a tap on the card, or once there has been time to read or hear `line`. */
  onClose(): void;
}

/** Shows a spoken line over the guide, clear of the stage. For ages 3–5 it draws nothing and only times out. */
export function Subtitle({ line, onClose }: Props) {
  const { t } = useTranslation();
  const { band, paused, guideHeight } = usePlayer();
  const text = t(line);
  useTimeout(onClose, paused ? 0 : text.length * READING_MS_PER_CHARACTER);

  if (band === 'little') {
    return null;
  }
  return (
    <View style={[styles.strip, { height: guideHeight }]}>
      <Pressable
        role="button"
        accessibilityHint={t('common.close')}
        onPress={onClose}
        style={[styles.card, { minHeight: guideHeight }]}
      >
        <Text
          variant={guideHeight < MIN_HEIGHT_FOR_LARGE_TEXT ? 'label' : 'strong'}
          color="onDark"
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </Text>
        <Icon name="close" size={20} color="onDark" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layoutWidths.regular,
  },
  // Anchored at the bottom, so that a long line grows away from the targets.
  card: {
    position: 'absolute',
    left: space.tiny,
    right: space.tiny,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    paddingVertical: space.tiny,
    paddingLeft: space.gap,
    paddingRight: space.small,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
