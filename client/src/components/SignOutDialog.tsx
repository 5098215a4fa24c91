import { useTranslation } from 'react-i18next';
import { useRuntime } from '../store/hooks';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  profileId: string;
  /** Names the credentials that the next sign-in requires. */
  warning: string;
  onClose(): void;
}

export function SignOutDialog({ profileId, warning, onClose }: Props) {
  const { t } = useTranslation();
  const { signOut } = useRuntime();

  return (
    <ConfirmDialog
      isDestructive
      title={t('common.signOutQuestion')}
      text={warning}
      confirmLabel={t('common.signOut')}
      cancelLabel={t('common.staySignedIn')}
      onConfirm={() => signOut(profileId)}
      onClose={onClose}
    />
  );
}
