import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Medallion } from '../../../components/Medallion';
import { Picture } from '../../../components/Picture';
import { ProfileMenu } from '../../../components/ProfileMenu';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useChildProfile } from '../../../store/hooks';
import { colors, radius, shadows, space } from '../../../theme';

export function HomeBar({ streak }: { streak: number }) {
  const { t } = useTranslation();
  const { child } = useChildProfile();
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('child.home.menu')}
        onPress={() => setMenuOpen(true)}
        style={({ pressed }) => [styles.raised, pressed && styles.pressed]}
      >
        <Medallion picture={child.avatar} size={52} fill="card" />
      </Pressable>
      <Fill>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {t('child.home.hello')}
        </Text>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {child.nickname}
        </Text>
      </Fill>
      {streak > 0 && (
        <Row
          accessible
          role="img"
          aria-label={t('child.streakLabel', { count: streak })}
          gap="tiny"
          style={[styles.raised, styles.streak]}
        >
          <Picture name="fire" size={24} />
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {streak}
          </Text>
        </Row>
      )}
      {menuOpen && (
        <ProfileMenu
          profileId={child.id}
          title={child.nickname}
          signOutWarning={t('child.home.signOutWarning')}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  raised: { borderRadius: radius.round, boxShadow: shadows.card },
  pressed: { transform: [{ scale: 0.94 }] },
  streak: {
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    backgroundColor: colors.card,
  },
});
