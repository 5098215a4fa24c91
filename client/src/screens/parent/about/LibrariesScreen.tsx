import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import type { ParentProps } from '../../../navigation/routes';

// Keeps the licence texts from being evaluated at start-up.
const LibraryList = lazy(() => import('./LibraryList'));

export function LibrariesScreen({ navigation }: ParentProps<'Libraries'>) {
  const { t } = useTranslation();

  return (
    <Page
      owner="parent"
      layout="regular"
      title={t('about.libraries')}
      onBack={navigation.goBack}
    >
      <Suspense>
        <LibraryList />
      </Suspense>
    </Page>
  );
}
