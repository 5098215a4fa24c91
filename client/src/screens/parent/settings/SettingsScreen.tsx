import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { TwoColumns } from '../../../components/TwoColumns';
import { AccountSection } from '../account/AccountSection';
import { DeletionSection } from '../account/DeletionSection';
import { FamilySection } from '../guardians/FamilySection';
import { AppSection } from './AppSection';
import { ChildrenSection } from './ChildrenSection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Page owner="parent" layout="wide" title={t('parent.tabs.settings')}>
      <TwoColumns
        first={
          <>
            <ChildrenSection />
            <FamilySection />
          </>
        }
        second={
          <>
            <AccountSection />
            <AppSection />
            <DeletionSection />
          </>
        }
      />
      <Notice />
    </Page>
  );
}
