import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectSaveFailed } from '../store/storageStatus';
import { Banner } from './Banner';

/** Visible until everything that failed to save has been written. */
export function SaveFailedBanner({ reader }: { reader: 'child' | 'parent' }) {
  const { t } = useTranslation();
  const saveFailed = useAppSelector(selectSaveFailed);
  return saveFailed && <Banner text={t(`common.saveFailed.${reader}`)} />;
}
