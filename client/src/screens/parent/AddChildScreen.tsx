import { zodResolver } from '@hookform/resolvers/zod';
import {
  avatars,
  childrenApi,
  fields,
  utcOffsetOf,
  type Locale,
} from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AvatarField } from '../../components/form/AvatarField';
import { DateField } from '../../components/form/DateField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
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

const schema = childrenApi.add.input
  .pick({ nickname: true, birthDate: true, avatar: true, pin: true })
  .extend({ pinAgain: z.string().trim() })
  .refine(({ pin, pinAgain }) => pin === pinAgain, {
    path: ['pinAgain'],
    error: 'pin_differs',
  });

const pinInput = {
  secret: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: fields.PIN_LENGTH,
} as const;

export function AddChildScreen({ navigation }: ParentProps<'AddChild'>) {
  const { t, i18n } = useTranslation();
  const { api } = useRuntime();
  const { id } = useGuardianProfile();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      nickname: '',
      birthDate: '',
      avatar: avatars[0],
      pin: '',
      pinAgain: '',
    },
  });

  const { submit, busy, fault } = useSubmit(
    form,
    async ({ nickname, birthDate, avatar, pin }) => {
      const { code } = await api.sendAs(id, childrenApi.add, {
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
      navigation.replace('ShareCode', { child: { nickname, avatar, code } });
    },
  );

  return (
    <Page
      owner="parent"
      title={t('parent.addChild.title')}
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <Card>
          <TextField
            name="nickname"
            label={t('parent.addChild.nickname')}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('birthDate')}
          />
          <DateField
            name="birthDate"
            label={t('parent.addChild.birthDate')}
            hint={t('parent.addChild.birthDateHint')}
          />
          <AvatarField name="avatar" label={t('parent.addChild.avatar')} />
        </Card>
        <Card>
          <TextField
            name="pin"
            label={t('parent.addChild.pin')}
            hint={t('parent.addChild.pinHint')}
            {...pinInput}
          />
          <TextField
            name="pinAgain"
            label={t('parent.addChild.pinAgain')}
            onSubmitEditing={submit}
            {...pinInput}
          />
        </Card>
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
