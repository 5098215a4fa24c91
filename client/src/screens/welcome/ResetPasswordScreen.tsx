import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MailedCodeField,
  PasswordField,
} from '../../components/form/credentials';
import { FormPage } from '../../components/form/FormPage';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { ResendButton } from '../../components/form/ResendButton';
import { useSubmit } from '../../components/form/useSubmit';
import { useDevice } from '../../device/context';
import type { WelcomeProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';

export function ResetPasswordScreen({
  route: { params },
}: WelcomeProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { api, signIn } = useRuntime();
  const device = useDevice();
  const form = useForm({
    resolver: zodResolver(
      authApi.resetPassword.input.pick({ code: true, password: true }),
    ),
    defaultValues: { code: '', password: '' },
  });
  const submission = useSubmit(form, async values => {
    const input = { ...values, email: params.email, deviceName: device.name };
    await signIn(await api.send(authApi.resetPassword, { input }));
  });

  return (
    <FormPage
      title={t('account.forgot.title')}
      picture="envelope"
      description={t('account.forgot.sent')}
      subject={params.email}
      form={form}
      submission={submission}
      submitLabel={t('account.forgot.save')}
      footer={
        <ResendButton
          onResend={() => api.send(authApi.forgotPassword, { input: params })}
        />
      }
    >
      <MailedCodeField onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        isNew
        label={t('account.password.new')}
        onSubmitEditing={submission.submit}
      />
      <LeaveGuard />
    </FormPage>
  );
}
