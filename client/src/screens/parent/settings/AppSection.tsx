import { useTranslation } from 'react-i18next';
import { LanguageToggle } from '../../../components/LanguageToggle';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';

export function AppSection() {
  const { t } = useTranslation();

  return (
    <ListSection title={t('common.appName')}>
      <ListRow icon="translate" title={t('common.language')}>
        <LanguageToggle />
      </ListRow>
    </ListSection>
  );
}
