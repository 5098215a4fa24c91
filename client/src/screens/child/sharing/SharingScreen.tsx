import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAudio } from '../../../audio/context';
import { useSpokenLine } from '../../../audio/useSpokenLine';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { Fill } from '../../../components/Row';
import { SaveFailedBanner } from '../../../components/SaveFailedBanner';
import { ScenicPage } from '../../../components/ScenicPage';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/context';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import type { ChildProps } from '../../../navigation/routes';
import { useChildProfile } from '../../../store/hooks';
import { colors, space } from '../../../theme';
import { usePractice } from '../usePractice';
import { BigSwitch } from './BigSwitch';
import { Explanation } from './Explanation';
import { SharingScene } from './SharingScene';
import { useSharing, type SharingStatus } from './useSharing';

const warningIcons: Partial<Record<SharingStatus, IconName>> = {
  refused: 'map-marker-off',
  noFix: 'map-marker-question',
  unsent: 'wifi-off',
  offline: 'wifi-off',
  offOwed: 'wifi-off',
};

export function SharingScreen({ navigation }: ChildProps<'Sharing'>) {
  const { t } = useTranslation();
  const audio = useAudio();
  const { locator } = useDevice();
  const { child, muted } = useChildProfile();
  const isTablet = useIsTablet();
  const { band } = usePractice();
  const { on, status, viewers, onlyInFront, flip, askForAlways } = useSharing();
  const line = `location.say.${status}` as const;
  const warningIcon = warningIcons[status];

  useSpokenLine(muted ? null : line, band);
  useVoiceOverAnnouncement(t(`location.status.${status}`));

  return (
    <ScenicPage
      sceneryFraction={isTablet ? 0.48 : 0.31}
      renderScenery={size => (
        <SharingScene
          {...size}
          avatar={child.avatar}
          seen={on}
          dusk={band === 'teen'}
        />
      )}
      bar={
        <>
          <RoundButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <Fill>
            <Text
              role="heading"
              variant="heading"
              centered
              maxFontSizeMultiplier={1.3}
            >
              {t('location.sharing')}
            </Text>
          </Fill>
          <RoundButton
            icon="volume-high"
            label={t('player.sayAgain')}
            onPress={() => audio.say(line, band)}
          />
        </>
      }
    >
      <SaveFailedBanner reader="child" />
      <Card style={[styles.control, warningIcon && styles.warning]}>
        {warningIcon && (
          <View style={styles.warningIcon}>
            <Icon name={warningIcon} />
          </View>
        )}
        <BigSwitch
          label={t('location.switch')}
          on={on}
          height={band === 'little' ? 96 : 68}
          onPress={flip}
        />
        <View role="status" aria-live="polite" style={styles.status}>
          <Text variant="heading" centered>
            {t(`location.status.${status}`)}
          </Text>
          <Text centered>{t(line)}</Text>
        </View>
      </Card>
      {status === 'refused' && (
        <BigKey
          variant="secondary"
          icon="cog"
          label={t('location.openSettings')}
          onPress={() => locator.openSettings()}
        />
      )}
      {onlyInFront && (
        <Card>
          <Text variant="strong">{t('location.always.title')}</Text>
          <Text color="quiet">{t('location.always.disclosure')}</Text>
          <BigKey
            variant="secondary"
            icon="cellphone-marker"
            label={t('location.always.ask')}
            onPress={askForAlways}
          />
        </Card>
      )}
      <Explanation viewers={viewers} />
    </ScenicPage>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: space.gap },
  warning: { backgroundColor: colors.tileYellow },
  status: { alignSelf: 'stretch', alignItems: 'center', gap: space.tiny },
  warningIcon: { position: 'absolute', top: space.gap, right: space.gap },
});
