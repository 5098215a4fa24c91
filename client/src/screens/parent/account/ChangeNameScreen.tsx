import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../../components/form/FormPage';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { TextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import type { ParentProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { useAccountMutation } from './useAccountMutation';

export function ChangeNameScreen({ navigation }: ParentProps<'ChangeName'>) {
  const { t } = useTranslation();
  const { guardian } = useGuardianProfile();
  const sendMutation = useAccountMutation();
  const form = useForm({
    resolver: zodResolver(accountApi.change.input),
    defaultValues: { displayName: guardian.displayName ?? '' },
  });
  const submission = useSubmit(
    form,
    async input => {
      await sendMutation(accountApi.change, { input });
    },
    navigation.goBack,
  );

  return (
    <FormPage
      title={t('account.nameTitle')}
      picture="smiling-face-with-smiling-eyes"
      description={t('parent.setup.displayNameHint')}
      form={form}
      submission={submission}
      submitLabel={t('account.save')}
    >
      <TextField
        name="displayName"
        label={t('parent.setup.displayName')}
        autoCapitalize="words"
        onSubmitEditing={submission.submit}
      />
      <LeaveGuard />
    </FormPage>
  );
}
