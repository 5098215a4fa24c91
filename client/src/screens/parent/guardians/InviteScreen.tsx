import { zodResolver } from '@hookform/resolvers/zod';
import { fields, guardiansApi, locales, type Locale } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { EmailField } from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import type { ParentProps } from '../../../navigation/routes';
import { useAccountMutation } from '../account/useAccountMutation';

// `email` is entered twice, because the owner of a mistyped address could join the family.
const schema = guardiansApi.invite.input
  .extend({ emailAgain: fields.email })
  .refine(({ email, emailAgain }) => email === emailAgain, {
    path: ['emailAgain'],
    error: 'email_differs',
  });

export function InviteScreen({ navigation }: ParentProps<'Invite'>) {
  const { t, i18n } = useTranslation();
  const sendMutation = useAccountMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      email: '',
      emailAgain: '',
      locale: i18n.language as Locale,
    },
  });
  const submission = useSubmit(form, async ({ email, locale }) => {
    await sendMutation(guardiansApi.invite, { input: { email, locale } });
    navigation.popTo('Guardians');
  });

  return (
    <FormPage
      title={t('guardians.invite.title')}
      picture="ger"
      description={t('guardians.invite.lead')}
      form={form}
      submission={submission}
      submitLabel={t('guardians.invite.send')}
    >
      <EmailField
        label={t('guardians.invite.email')}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('emailAgain')}
      />
      <EmailField
        name="emailAgain"
        label={t('guardians.invite.emailAgain')}
        hint={t('guardians.invite.hint')}
        autoComplete="off"
      />
      <ChoiceField
        name="locale"
        label={t('guardians.invite.language')}
        options={locales.map(value => ({
          value,
          text: t(`progress.settings.languages.${value}`),
        }))}
      />
      <LeaveGuard />
    </FormPage>
  );
}
