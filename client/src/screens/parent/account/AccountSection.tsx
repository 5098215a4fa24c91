import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { SignOutDialog } from '../../../components/SignOutDialog';
import { useParentNavigation } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { getUnconfirmedEmail } from './ConfirmEmailBanner';
import { getSignOutWarningKey } from './signOutWarning';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { id, guardian } = useGuardianProfile();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const email = getUnconfirmedEmail(guardian);

  return (
    <ListSection title={t('parent.account')}>
      {guardian.displayName !== null && (
        <ListRow
          icon="account-outline"
          title={t('parent.setup.displayName')}
          detail={guardian.displayName}
          onPress={() => navigation.navigate('ChangeName')}
        />
      )}
      <ListRow
        icon="email-outline"
        title={t('welcome.email')}
        detail={
          email ? t('account.email.unconfirmed', { email }) : guardian.email
        }
        onPress={() =>
          email
            ? navigation.navigate('ConfirmEmail', { email })
            : navigation.navigate('ChangeEmail')
        }
      />
      <ListRow
        icon="key-outline"
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon="logout"
        title={t('common.signOut')}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <SignOutDialog
          profileId={id}
          warning={t(getSignOutWarningKey(guardian))}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </ListSection>
  );
}
