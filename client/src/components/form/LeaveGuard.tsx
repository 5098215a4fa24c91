import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

/** Asks before going back would lose what was typed in the surrounding form. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useBackInterceptor(isDirty && !isSubmitting && !isSubmitSuccessful, setHeld);

  return (
    held && (
      <Dialog title={t('common.leaveQuestion')} onClose={() => setHeld(null)}>
        <Text>{t('common.leaveWarning')}</Text>
        <Button label={t('common.keepTyping')} onPress={() => setHeld(null)} />
        <Button
          tone="plain"
          label={t('common.leave')}
          onPress={() => navigation.dispatch(held)}
        />
      </Dialog>
    )
  );
}
