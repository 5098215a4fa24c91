import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { errorText } from '../../i18n/errorText';
import { useAppSelector } from '../../store/hooks';

/** Says why the server closed the profile that was in use. */
export function ClosedNotice() {
  const { t } = useTranslation();
  const because = useAppSelector(state => state.profiles.closedBecause);

  return because ? (
    <Banner icon="information-outline" text={errorText(t, because)} />
  ) : null;
}
