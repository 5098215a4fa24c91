import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { AppSection } from './AppSection';
import { ChildrenSection } from './ChildrenSection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Page owner="parent" title={t('parent.tabs.settings')}>
      <ChildrenSection />
      <AppSection />
      <Notice />
    </Page>
  );
}
