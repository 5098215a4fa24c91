import { zodResolver } from '@hookform/resolvers/zod';
import { sharedDeviceApi, type Guardian } from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/credentials';
import { useSubmit } from '../../components/form/useSubmit';
import { Medallion } from '../../components/Medallion';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useRuntime } from '../../store/hooks';

interface Props {
  guardian: Guardian;
  onBack(): void;
  onForgotPassword(): void;
}

export function GuardianUnlock({ guardian, onBack, onForgotPassword }: Props) {
  const { t } = useTranslation();
  const { switching } = useRuntime();
  const form = useForm({
    resolver: zodResolver(sharedDeviceApi.checkPassword.input),
    defaultValues: { password: '' },
  });
  const { submit, busy, fault } = useSubmit(form, ({ password }) =>
    switching.openWithPassword(guardian.id, password),
  );

  return (
    <Page
      owner="parent"
      kicker={guardian.displayName ?? guardian.email}
      title={t('profiles.passwordTitle')}
      onBack={onBack}
    >
      <FormProvider {...form}>
        <Card>
          <AdaptiveRow
            leading={<Medallion picture="ger" size={56} fill="parentTint" />}
          >
            <Text color="quiet">{t('profiles.passwordLead')}</Text>
          </AdaptiveRow>
          <PasswordField
            autoFocus
            // A password that the phone fills in would let the child through.
            autoComplete="off"
            importantForAutofill="no"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          {fault && <Banner text={fault} />}
          <Button label={t('profiles.open')} busy={busy} onPress={submit} />
        </Card>
      </FormProvider>
      <Button
        tone="plain"
        label={t('account.forgot.link')}
        onPress={onForgotPassword}
      />
    </Page>
  );
}
