import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  PasswordField,
} from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import type { ParentProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { useAccountMutation } from './useAccountMutation';

export function ChangeEmailScreen({ navigation }: ParentProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useGuardianProfile().guardian;
  const sendMutation = useAccountMutation();
  const form = useForm({
    resolver: zodResolver(accountApi.changeEmail.input),
    // Prefill an unconfirmed address, which usually needs only a typo corrected.
    defaultValues: { email: emailConfirmed ? '' : email, password: '' },
  });
  const submission = useSubmit(form, async input => {
    await sendMutation(accountApi.changeEmail, { input });
    navigation.replace('ConfirmEmail', { email: input.email });
  });

  return (
    <FormPage
      title={t('account.email.title')}
      picture="envelope"
      description={t('account.email.lead')}
      subject={email}
      form={form}
      submission={submission}
      submitLabel={t('account.code.send')}
    >
      <EmailField
        label={t('account.email.new')}
        hint={t('account.email.hint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField onSubmitEditing={submission.submit} />
      <LeaveGuard />
    </FormPage>
  );
}
