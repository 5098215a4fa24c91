import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, type Locale } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/credentials';
import { FormPage } from '../../components/form/FormPage';
import { useSubmit } from '../../components/form/useSubmit';
import type { WelcomeProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';

export function ForgotPasswordScreen({
  navigation,
  route,
}: WelcomeProps<'ForgotPassword'>) {
  const { t, i18n } = useTranslation();
  const { api } = useRuntime();
  const form = useForm({
    resolver: zodResolver(authApi.forgotPassword.input),
    defaultValues: { ...route.params, locale: i18n.language as Locale },
  });
  const submission = useSubmit(form, async input => {
    await api.send(authApi.forgotPassword, { input });
    navigation.navigate('ResetPassword', input);
  });

  return (
    <FormPage
      title={t('account.forgot.title')}
      picture="key"
      description={t('account.forgot.lead')}
      form={form}
      submission={submission}
      submitLabel={t('account.code.send')}
    >
      <EmailField onSubmitEditing={submission.submit} />
    </FormPage>
  );
}
