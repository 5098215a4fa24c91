import { StyleSheet } from 'react-native';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { colors, radius, space } from '../theme';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  /** Left out for an error. With one, the banner only informs. */
  icon?: IconName;
}

export function Banner({ text, icon }: Props) {
  const color = icon ? 'text' : 'error';
  useVoiceOverAnnouncement(text);

  return (
    <AdaptiveRow
      role={icon ? 'status' : 'alert'}
      aria-live="polite"
      leading={<Icon name={icon ?? 'alert-circle-outline'} color={color} />}
      style={[styles.banner, !icon && styles.error]}
    >
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.gap,
    borderRadius: radius.small,
    backgroundColor: colors.tileYellow,
  },
  text: { fontSize: 14, lineHeight: 19 },
  error: { backgroundColor: colors.errorTint },
});
