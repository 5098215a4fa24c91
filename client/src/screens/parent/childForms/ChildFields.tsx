import { childrenApi } from '@unaga/core';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { AvatarField } from '../../../components/form/AvatarField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';

export const childFields = childrenApi.add.input.pick({
  nickname: true,
  birthDate: true,
  avatar: true,
});

export function ChildFields() {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();

  return (
    <Card>
      <TextField
        name="nickname"
        label={t('parent.addChild.nickname')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <DateField
        name="birthDate"
        label={t('parent.addChild.birthDate')}
        hint={t('parent.addChild.birthDateHint')}
      />
      <AvatarField name="avatar" label={t('parent.addChild.avatar')} />
    </Card>
  );
}
