import { zodResolver } from '@hookform/resolvers/zod';
import { avatars, childrenApi, utcOffsetOf, type Locale } from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { useDevice } from '../../device/context';
import type { ParentProps } from '../../navigation/routes';
import { familyData } from '../../store/familyData';
import {
  useAppDispatch,
  useGuardianProfile,
  useRuntime,
} from '../../store/hooks';
import { childFields, ChildFields } from './childForms/ChildFields';
import { pinFields, PinFields } from './childForms/PinFields';
import { useChildren } from './useChildren';

const schema = childFields.and(pinFields);

export function AddChildScreen({ navigation }: ParentProps<'AddChild'>) {
  const { t, i18n } = useTranslation();
  const { api } = useRuntime();
  const { id } = useGuardianProfile();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  // A child who cannot read finds their profile by its avatar.
  const siblingAvatars = useChildren().data?.children.map(
    ({ avatar }) => avatar,
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      nickname: '',
      birthDate: '',
      avatar:
        avatars.find(avatar => !siblingAvatars?.includes(avatar)) ?? avatars[0],
      pin: '',
      pinAgain: '',
    },
  });

  const { submit, busy, fault } = useSubmit(
    form,
    async ({ nickname, birthDate, avatar, pin }) => {
      const child = await api.sendAs(id, childrenApi.add, {
        input: {
          nickname,
          birthDate,
          avatar,
          pin,
          locale: i18n.language as Locale,
          utcOffsetMin: utcOffsetOf(clock.now()),
        },
      });
      dispatch(familyData.util.invalidateTags(['children']));
      navigation.replace('ShareCode', { child });
    },
  );

  return (
    <Page
      owner="parent"
      title={t('parent.addChild.title')}
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <ChildFields />
        <PinFields onSubmit={submit} />
        <LeaveGuard />
      </FormProvider>
      {fault && <Banner text={fault} />}
      <Button label={t('parent.addChild.save')} busy={busy} onPress={submit} />
      <Button
        tone="plain"
        label={t('parent.addChild.later')}
        onPress={navigation.goBack}
      />
    </Page>
  );
}
