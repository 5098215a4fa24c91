import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { AppSection } from './AppSection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Page owner="parent" title={t('parent.tabs.settings')}>
      <AppSection />
      <Notice />
    </Page>
  );
}
