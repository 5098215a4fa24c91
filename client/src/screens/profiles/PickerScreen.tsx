import { sortBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSpokenLine } from '../../audio/useSpokenLine';
import { Button } from '../../components/Button';
import { FoalOnSteppe } from '../../components/FoalOnSteppe';
import { LanguageToggle } from '../../components/LanguageToggle';
import { Fill } from '../../components/Row';
import { ScenicPage } from '../../components/ScenicPage';
import { Text } from '../../components/Text';
import type { WelcomeProps } from '../../navigation/routes';
import { useAppSelector, useRuntime } from '../../store/hooks';
import { selectHeldProfiles } from '../../store/profiles';
import { MAX_CONTENT_WIDTH, space } from '../../theme';
import { ClosedNotice } from '../welcome/ClosedNotice';
import { ProfileTile } from './ProfileTile';

const MIN_COLUMN_WIDTH = 170;

export function PickerScreen({ navigation }: WelcomeProps<'Picker'>) {
  const { t } = useTranslation();
  const { switching, catchUp } = useRuntime();
  const held = useAppSelector(selectHeldProfiles);
  const askedId = useAppSelector(state => state.profiles.askedId);
  const width = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const columns = Math.max(Math.floor(width / MIN_COLUMN_WIDTH), 2);
  const tileWidth = Math.floor(
    (width - 2 * space.side - (columns - 1) * space.gap) / columns,
  );
  useSpokenLine(askedId ? null : 'profiles.say.pick');

  // No socket is open here to say that someone has been removed.
  useEffect(catchUp, [catchUp]);
  useEffect(() => {
    if (askedId) {
      navigation.navigate('Unlock');
    }
  }, [askedId, navigation]);

  return (
    <ScenicPage
      renderScenery={size => <FoalOnSteppe {...size} pose="waiting" />}
      bar={
        <>
          <Fill />
          <LanguageToggle />
        </>
      }
    >
      <Text role="heading" variant="title" centered>
        {t('profiles.pickTitle')}
      </Text>
      <ClosedNotice />
      <View style={styles.tiles}>
        {sortBy(held, ['kind']).map(profile => (
          <ProfileTile
            key={profile.id}
            profile={profile}
            width={tileWidth}
            onPress={() => switching.askFor(profile.id)}
          />
        ))}
      </View>
      <View style={styles.foot}>
        <Button
          tone="plain"
          icon="account-plus"
          label={t('profiles.add')}
          onPress={() => navigation.navigate('Welcome')}
        />
      </View>
    </ScenicPage>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.gap,
  },
  foot: { marginTop: 'auto' },
});
