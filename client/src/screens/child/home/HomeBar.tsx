import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Medallion } from '../../../components/Medallion';
import { ProfileMenu } from '../../../components/ProfileMenu';
import { Fill } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useChildProfile } from '../../../store/hooks';
import { radius, shadows } from '../../../theme';
import { StatPill } from '../StatPill';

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
        <StatPill
          pictures={['fire']}
          value={streak}
          label={t('child.streakLabel', { count: streak })}
        />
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
});
