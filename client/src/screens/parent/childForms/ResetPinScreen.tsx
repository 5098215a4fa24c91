import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';
import { aboutChild } from '../aboutChild';
import { ChildForm } from './ChildForm';
import { pinFields, PinFields } from './PinFields';

const newPin = pinFields.transform(({ pin }) => ({ pin }));

export const ResetPinScreen = aboutChild<ParentProps<'ResetPin'>>(
  function ResetPin({ child }) {
    const { t } = useTranslation();
    const form = useForm({
      resolver: zodResolver(newPin),
      defaultValues: { pin: '', pinAgain: '' },
    });

    return (
      <ChildForm
        child={child}
        title={t('progress.manage.resetPin')}
        form={form}
      >
        {submit => (
          <>
            <Text>{t('progress.manage.resetPinLine')}</Text>
            <PinFields onSubmit={submit} />
          </>
        )}
      </ChildForm>
    );
  },
);
