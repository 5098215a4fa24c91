import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Medallion } from '../../components/Medallion';
import { Text } from '../../components/Text';
import type { HeldProfile } from '../../store/profiles';
import { colors, radius, space } from '../../theme';

interface Props {
  profile: HeldProfile;
  width: number;
  onPress(): void;
}

/** A key that is mostly picture, so that a child who cannot read finds their own. */
export function ProfileTile({ profile, width, onPress }: Props) {
  const { t } = useTranslation();
  const isChild = profile.kind === 'child';
  const name = isChild
    ? profile.child.nickname
    : (profile.guardian.displayName ?? t('profiles.parent'));

  return (
    <Pressable
      role="button"
      aria-label={isChild ? name : t('profiles.needsPassword', { name })}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { width },
        !isChild && styles.guardian,
        pressed && styles.pressed,
      ]}
    >
      <Medallion
        picture={isChild ? profile.child.avatar : 'ger'}
        size={Math.round(width * 0.64)}
        fill={isChild ? 'tileYellow' : 'parentTint'}
      />
      <Text variant="strong" centered maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
      {!isChild && (
        <View style={styles.lock}>
          <Icon name="lock" size={18} color="onDark" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.tiny,
    padding: space.small,
    paddingTop: space.gap,
    borderRadius: radius.header,
    borderWidth: 2,
    borderBottomWidth: 7,
    borderColor: colors.keyEdge,
    backgroundColor: colors.card,
  },
  guardian: { borderColor: colors.line },
  pressed: { opacity: 0.9, transform: [{ translateY: 3 }, { scale: 0.985 }] },
  lock: {
    position: 'absolute',
    top: space.gap,
    right: space.gap,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.parent,
  },
});
