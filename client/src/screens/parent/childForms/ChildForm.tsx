import type { Child, ChildChanges } from '@unaga/core';
import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Page } from '../../../components/Page';
import { showToast } from '../../../components/Toasts';
import { useParentNavigation } from '../../../navigation/routes';
import { useChildActions } from '../useChildren';

interface Props<Typed extends FieldValues> {
  child: Child;
  title: string;
  form: UseFormReturn<Typed, unknown, ChildChanges>;
  children(submit: () => void): ReactNode;
}

/** A page that saves changes to a child, then closes. */
export function ChildForm<Typed extends FieldValues>({
  child,
  title,
  form,
  children,
}: Props<Typed>) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { change } = useChildActions(child.id);
  const { dirtyFields } = form.formState;

  const { submit, busy, fault } = useSubmit(
    form,
    async values => {
      // An untouched field must not undo what another guardian has changed meanwhile.
      await change(pickBy(values, (_, name) => name in dirtyFields));
      showToast(t('progress.saved'));
    },
    navigation.goBack,
  );

  return (
    <Page
      owner="parent"
      kicker={child.nickname}
      title={title}
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        {children(submit)}
        <LeaveGuard />
      </FormProvider>
      {fault && <Banner text={fault} />}
      <Button label={t('progress.save')} busy={busy} onPress={submit} />
    </Page>
  );
}
