import { useTranslation } from 'react-i18next';
import { LanguageToggle } from '../../../components/LanguageToggle';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();

  return (
    <ListSection title={t('common.appName')}>
      <ListRow icon="translate" title={t('common.language')}>
        <LanguageToggle />
      </ListRow>
      <ListRow
        icon="stairs"
        title={t('progress.levels.title')}
        onPress={() => navigation.navigate('AboutLevels')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListSection>
  );
}
