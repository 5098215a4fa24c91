import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import type { ParentProps } from '../../../navigation/routes';
import { AppSection } from '../settings/AppSection';
import { AccountSection } from './AccountSection';
import { DeletionSection } from './DeletionSection';

/** The subset of Settings for a guardian who has no family. */
export function AccountScreen({ navigation }: ParentProps<'Account'>) {
  const { t } = useTranslation();

  return (
    <Page
      owner="parent"
      title={t('parent.tabs.settings')}
      onBack={navigation.goBack}
    >
      <AccountSection />
      <AppSection />
      <DeletionSection />
    </Page>
  );
}
