import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { showToast } from '../../../components/Toasts';
import type { ParentProps } from '../../../navigation/routes';
import { useAccountMutation } from './useAccountMutation';

export function ChangePasswordScreen({
  navigation,
}: ParentProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const sendMutation = useAccountMutation();
  const form = useForm({
    resolver: zodResolver(accountApi.changePassword.input),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useSubmit(
    form,
    async input => {
      await sendMutation(accountApi.changePassword, { input });
      showToast(t('account.password.done'));
    },
    navigation.goBack,
  );

  return (
    <FormPage
      title={t('account.password.title')}
      picture="key"
      description={t('account.password.lead')}
      form={form}
      submission={submission}
      submitLabel={t('account.save')}
    >
      <PasswordField
        label={t('account.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        name="newPassword"
        label={t('account.password.new')}
        onSubmitEditing={submission.submit}
      />
      <LeaveGuard />
    </FormPage>
  );
}
