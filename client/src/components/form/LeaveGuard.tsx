import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

const goingBack = ['GO_BACK', 'POP'];

/** Asks before going back would lose what was typed in the surrounding form. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    goingBack.includes(action.type)
      ? setHeld(action)
      : navigation.dispatch(action),
  );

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
