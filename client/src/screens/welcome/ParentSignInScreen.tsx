import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, type Locale } from '@unaga/core';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField, PasswordField } from '../../components/form/credentials';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/context';
import type { WelcomeProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';

const typed = { email: true, password: true } as const;
const schemas = {
  signUp: authApi.signUp.input.pick(typed),
  signIn: authApi.signIn.input.pick(typed),
};
const modes = ['signUp', 'signIn'] as const;

export function ParentSignInScreen({
  navigation,
}: WelcomeProps<'ParentSignIn'>) {
  const { t, i18n } = useTranslation();
  const { api, signIn } = useRuntime();
  const device = useDevice();
  const [mode, setMode] = useState<(typeof modes)[number]>('signUp');
  const form = useForm({
    resolver: zodResolver(schemas[mode]),
    defaultValues: { email: '', password: '' },
  });

  const { submit, busy, fault } = useSubmit(form, async values => {
    const input = {
      ...values,
      deviceName: device.name,
      locale: i18n.language as Locale,
    };
    await signIn(await api.send(authApi[mode], { input }));
  });

  return (
    <Page
      owner="parent"
      title={t('welcome.parentTitle')}
      onBack={navigation.goBack}
    >
      <Segments
        label={t('welcome.parentTitle')}
        options={modes.map(value => ({
          value,
          text: t(`welcome.${value}.tab`),
        }))}
        chosen={mode}
        onChoose={chosen => {
          form.clearErrors();
          setMode(chosen);
        }}
      />
      <FormProvider {...form}>
        <Card>
          <Text color="quiet">{t(`welcome.${mode}.lead`)}</Text>
          <EmailField
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            isNew={mode === 'signUp'}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          {fault && <Banner text={fault} />}
          <Button
            label={t(`welcome.${mode}.action`)}
            busy={busy}
            onPress={submit}
          />
        </Card>
      </FormProvider>
      {mode === 'signIn' ? (
        <Button
          tone="plain"
          label={t('account.forgot.link')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      ) : (
        <Button
          tone="plain"
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
      <Notice />
    </Page>
  );
}
