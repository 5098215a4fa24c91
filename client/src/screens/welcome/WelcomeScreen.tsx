import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FoalOnSteppe } from '../../components/FoalOnSteppe';
import { LanguageToggle } from '../../components/LanguageToggle';
import { Notice } from '../../components/Notice';
import { Fill } from '../../components/Row';
import { ScenicPage } from '../../components/ScenicPage';
import { Text } from '../../components/Text';
import { errorText } from '../../i18n/errorText';
import type { WelcomeProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { RoleCard } from './RoleCard';

export function WelcomeScreen({ navigation }: WelcomeProps<'Welcome'>) {
  const { t } = useTranslation();
  const closedBecause = useAppSelector(state => state.profiles.closedBecause);

  return (
    <ScenicPage
      contentHeight={384}
      renderScenery={size => <FoalOnSteppe {...size} pose="waiting" />}
      bar={
        <>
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
      {closedBecause && (
        <Banner icon="information-outline" text={errorText(t, closedBecause)} />
      )}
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
