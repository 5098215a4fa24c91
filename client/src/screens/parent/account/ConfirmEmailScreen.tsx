import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { MailedCodeField } from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { ResendButton } from '../../../components/form/ResendButton';
import { useSubmit } from '../../../components/form/useSubmit';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toasts';
import type { ParentProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { useAccountMutation } from './useAccountMutation';

export function ConfirmEmailScreen({
  navigation,
  route,
}: ParentProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { guardian } = useGuardianProfile();
  const sendMutation = useAccountMutation();
  const form = useForm({
    resolver: zodResolver(accountApi.confirmEmail.input.pick({ code: true })),
    defaultValues: { code: '' },
  });
  const submission = useSubmit(
    form,
    async ({ code }) => {
      await sendMutation(accountApi.confirmEmail, { input: { email, code } });
      showToast(t('account.confirm.done'));
    },
    navigation.goBack,
  );

  async function cancelEmailChange() {
    await sendMutation(accountApi.cancelEmailChange);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormPage
      title={t('account.confirm.title')}
      picture="envelope"
      description={t('account.confirm.lead')}
      subject={email}
      form={form}
      submission={submission}
      submitLabel={t('account.confirm.action')}
      footer={
        <>
          <ResendButton
            onResend={() => sendMutation(accountApi.resendEmailCode)}
          />
          {!guardian.emailConfirmed && (
            <Text variant="caption" color="quiet" centered>
              {t('account.confirm.request', { email })}
            </Text>
          )}
          {guardian.emailConfirmed ? (
            <ActionButton
              tone="plain"
              label={t('account.confirm.keep')}
              onPress={cancelEmailChange}
            />
          ) : (
            <Button
              tone="plain"
              label={t('account.confirm.correct')}
              onPress={() => navigation.replace('ChangeEmail')}
            />
          )}
        </>
      }
    >
      <MailedCodeField onSubmitEditing={submission.submit} />
    </FormPage>
  );
}
