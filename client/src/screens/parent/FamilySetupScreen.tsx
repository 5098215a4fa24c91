import { zodResolver } from '@hookform/resolvers/zod';
import { familiesApi } from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Page } from '../../components/Page';
import type { ParentProps } from '../../navigation/routes';
import { AccountButton } from './AccountButton';
import { NewGuardianFields } from './guardians/NewGuardianFields';
import { useEnterFamily } from './guardians/useEnterFamily';

export function FamilySetupScreen({ navigation }: ParentProps<'FamilySetup'>) {
  const { t } = useTranslation();
  const createFamily = useEnterFamily(familiesApi.create);
  const form = useForm({
    resolver: zodResolver(familiesApi.create.input),
    defaultValues: { name: '', displayName: '', disclaimerAccepted: false },
  });

  const { submit, busy, fault } = useSubmit(form, async input => {
    await createFamily(input);
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'AddChild' }] });
  });

  return (
    <Page
      owner="parent"
      title={t('parent.setup.title')}
      actions={<AccountButton />}
    >
      <ListSection>
        <ListRow
          picture="envelope"
          title={t('guardians.join.title')}
          detail={t('guardians.join.offer')}
          onPress={() => navigation.navigate('Join')}
        />
      </ListSection>
      <FormProvider {...form}>
        <Card>
          <TextField
            name="name"
            label={t('parent.setup.name')}
            hint={t('parent.setup.nameHint')}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <NewGuardianFields />
        </Card>
      </FormProvider>
      {fault && <Banner text={fault} />}
      <Button label={t('parent.setup.create')} busy={busy} onPress={submit} />
      <Button
        tone="plain"
        icon="cog-outline"
        label={t('parent.tabs.settings')}
        onPress={() => navigation.navigate('Account')}
      />
    </Page>
  );
}
