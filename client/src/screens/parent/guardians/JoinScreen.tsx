import { zodResolver } from '@hookform/resolvers/zod';
import { guardiansApi } from '@unaga/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { MailedCodeField } from '../../../components/form/credentials';
import { FormPage } from '../../../components/form/FormPage';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import type { ParentProps } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { NewGuardianFields } from './NewGuardianFields';
import { useEnterFamily } from './useEnterFamily';

export function JoinScreen({ navigation }: ParentProps<'Join'>) {
  const { t } = useTranslation();
  const { guardian } = useGuardianProfile();
  const joinFamily = useEnterFamily(guardiansApi.join);
  const form = useForm({
    resolver: zodResolver(guardiansApi.join.input),
    defaultValues: { code: '', displayName: '', disclaimerAccepted: false },
  });
  const submission = useSubmit(form, async input => {
    await joinFamily(input);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  });

  return (
    <FormPage
      title={t('guardians.join.title')}
      picture="ger"
      description={t('guardians.join.lead')}
      subject={guardian.email}
      form={form}
      submission={submission}
      submitLabel={t('guardians.join.action')}
      footer={
        <Button
          tone="plain"
          label={t('guardians.join.otherAddress')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      }
    >
      <MailedCodeField
        label={t('guardians.join.code')}
        hint={t('guardians.join.hint')}
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <NewGuardianFields />
      <LeaveGuard />
    </FormPage>
  );
}
