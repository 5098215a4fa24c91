import { zodResolver } from '@hookform/resolvers/zod';
import { withPassword, type PictureName } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { PasswordField } from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { useSubmit } from '../../../components/form/useSubmit';

interface Props {
  operation: 'deleteAccount' | 'deleteFamily' | 'transferOwnership';
  picture: PictureName;
  subject?: string;
  warning: string;
  onConfirm(input: { password: string }): Promise<void>;
  onSuccess?(): void;
}

/** Confirms an irreversible `operation` with the password. The Enter key deliberately does not submit. */
export function PasswordConfirmation({
  operation,
  picture,
  subject,
  warning,
  onConfirm,
  onSuccess,
}: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(withPassword),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, onConfirm, onSuccess);

  return (
    <FormPage
      title={t(`account.${operation}.title`)}
      picture={picture}
      description={t(`account.${operation}.lead`)}
      subject={subject}
      isDestructive={operation !== 'transferOwnership'}
      form={form}
      submission={submission}
      submitLabel={t(`account.${operation}.action`)}
    >
      <Banner icon="alert-outline" text={warning} />
      <PasswordField />
    </FormPage>
  );
}
