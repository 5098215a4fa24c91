import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileMenu } from '../../components/ProfileMenu';
import { RoundButton } from '../../components/RoundButton';
import { useGuardianProfile } from '../../store/hooks';
import { getSignOutWarningKey } from './account/signOutWarning';

export function AccountButton() {
  const { t } = useTranslation();
  const { id, guardian } = useGuardianProfile();
  const [open, setOpen] = useState(false);

  return (
    <>
      <RoundButton
        icon="account"
        label={t('parent.account')}
        fill="parentDeep"
        color="onDark"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ProfileMenu
          profileId={id}
          title={guardian.displayName ?? guardian.email}
          signOutWarning={t(getSignOutWarningKey(guardian))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
