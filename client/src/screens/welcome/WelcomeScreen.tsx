import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoalOnSteppe } from '../../components/FoalOnSteppe';
import { LanguageToggle } from '../../components/LanguageToggle';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { Fill } from '../../components/Row';
import { ScenicPage } from '../../components/ScenicPage';
import { Text } from '../../components/Text';
import type { WelcomeProps } from '../../navigation/routes';
import { ClosedNotice } from './ClosedNotice';
import { RoleCard } from './RoleCard';

export function WelcomeScreen({ navigation }: WelcomeProps<'Welcome'>) {
  const { t } = useTranslation();
  const fromPicker = useNavigationState(
    ({ routes }) => routes[0].name === 'Picker',
  );

  return (
    <ScenicPage
      renderScenery={size => <FoalOnSteppe {...size} pose="waiting" />}
      bar={
        <>
          {fromPicker && (
            <RoundButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Fill />
          <LanguageToggle />
        </>
      }
    >
      <View style={styles.name}>
        <Text role="heading" variant="display" color="parent" centered>
          {t('common.appName')}
        </Text>
        <Text color="quiet" centered>
          {t('welcome.tagline')}
        </Text>
      </View>
      {!fromPicker && <ClosedNotice />}
      <RoleCard
        owner="parent"
        picture="ger"
        title={t('welcome.parent')}
        line={t('welcome.parentLine')}
        onPress={() => navigation.navigate('ParentSignIn')}
      />
      <RoleCard
        owner="child"
        picture="kite"
        title={t('welcome.child')}
        line={t('welcome.childLine')}
        onPress={() => navigation.navigate('ChildCode')}
      />
      <Notice />
    </ScenicPage>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 'auto' } });
