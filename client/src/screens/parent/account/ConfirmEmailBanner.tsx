import type { Guardian } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';

export const getUnconfirmedEmail = ({
  email,
  emailConfirmed,
  pendingEmail,
}: Guardian) => pendingEmail ?? (emailConfirmed ? null : email);

/** Rendered until the e-mail address is confirmed. It displays the address so that the guardian can spot a typo. */
export function ConfirmEmailBanner() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const email = getUnconfirmedEmail(useGuardianProfile().guardian);

  return email ? (
    <ListSection>
      <ListRow
        picture="envelope"
        title={t('account.confirm.title')}
        detail={t('account.confirm.request', { email })}
        onPress={() => navigation.navigate('ConfirmEmail', { email })}
      />
    </ListSection>
  ) : null;
}
