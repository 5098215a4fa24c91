import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ParentProps } from '../../../navigation/routes';
import { aboutChild } from '../aboutChild';
import { childFields, ChildFields } from './ChildFields';
import { ChildForm } from './ChildForm';

export const EditChildScreen = aboutChild<ParentProps<'EditChild'>>(
  function EditChild({ child }) {
    const { t } = useTranslation();
    const { nickname, birthDate, avatar } = child;
    const form = useForm({
      resolver: zodResolver(childFields),
      defaultValues: { nickname, birthDate, avatar },
    });

    return (
      <ChildForm child={child} title={t('progress.manage.edit')} form={form}>
        {() => <ChildFields />}
      </ChildForm>
    );
  },
);
