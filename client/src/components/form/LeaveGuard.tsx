import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before going back would lose what was typed in the surrounding form. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  useBackInterceptor(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    setBlockedAction,
  );

  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title={t('common.leaveQuestion')}
        text={t('common.leaveWarning')}
        confirmLabel={t('common.leave')}
        cancelLabel={t('common.keepTyping')}
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
