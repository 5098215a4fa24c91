import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, familiesApi } from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckField } from '../../components/form/CheckField';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import type { ParentProps } from '../../navigation/routes';
import {
  useAppDispatch,
  useGuardianProfile,
  useRuntime,
} from '../../store/hooks';
import { profiles } from '../../store/profiles';
import { AccountButton } from './AccountButton';

export function FamilySetupScreen({ navigation }: ParentProps<'FamilySetup'>) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { id } = useGuardianProfile();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(familiesApi.create.input),
    defaultValues: { name: '', displayName: '', disclaimerAccepted: false },
  });

  const { submit, busy, fault } = useSubmit(form, async input => {
    await api.sendAs(id, familiesApi.create, { input }).catch(error => {
      // An earlier try may have worked and lost its reply.
      if (detailOf(error).code !== 'family_exists') {
        throw error;
      }
    });
    dispatch(profiles.actions.refreshed(await api.sendAs(id, authApi.profile)));
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'AddChild' }] });
  });

  return (
    <Page
      owner="parent"
      title={t('parent.setup.title')}
      actions={<AccountButton />}
    >
      <FormProvider {...form}>
        <Card>
          <TextField
            name="name"
            label={t('parent.setup.name')}
            hint={t('parent.setup.nameHint')}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <TextField
            name="displayName"
            label={t('parent.setup.displayName')}
            hint={t('parent.setup.displayNameHint')}
            autoCapitalize="words"
          />
        </Card>
        <Card>
          <Banner icon="school-outline" text={t('common.notice')} />
          <CheckField
            name="disclaimerAccepted"
            label={t('parent.setup.accept')}
          />
        </Card>
      </FormProvider>
      {fault && <Banner text={fault} />}
      <Button label={t('parent.setup.create')} busy={busy} onPress={submit} />
    </Page>
  );
}
