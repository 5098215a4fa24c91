import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../theme';

interface Props {
  picture: PictureName;
  label: string;
  fill: keyof typeof colors;
  /** Sits in the upper corner. */
  badge?: ReactNode;
  /** What the badge says, for screen readers. */
  badgeLabel?: string;
  onPress(): void;
}

export function HomeTile({
  picture,
  label,
  fill,
  badge,
  badgeLabel,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={badgeLabel ? `${label}, ${badgeLabel}` : label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors[fill] },
        pressed && styles.pressed,
      ]}
    >
      <Picture name={picture} size={52} />
      <Text variant="strong" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View style={styles.badge}>{badge}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 108,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingVertical: space.gap,
    borderRadius: radius.card,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  badge: { position: 'absolute', top: space.small, right: space.small },
});
